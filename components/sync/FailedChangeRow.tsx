import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { EntityType } from '@/domain/sync/entities';
import { isTransportFailure } from '@/domain/sync/syncFailure';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import { formatTitle } from '@/locales/formatMessages';
import type { FailedChange } from '@/services/sync/failedChanges';

const ENTITY_ICONS: Record<EntityType, IconName> = {
  container: 'cube-outline',
  inventoryLine: 'list-outline',
  printedLabelRange: 'pricetags-outline',
};

interface FailedChangeRowProps {
  change: FailedChange;
  onOpenContainer: (containerId: string) => void;
}

export function FailedChangeRow({ change, onOpenContainer }: FailedChangeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const { containerId, reason, firstLabelNo, lastLabelNo } = change;

  return (
    <ListRow
      icon={ENTITY_ICONS[change.entityType]}
      tone="warning"
      onPress={containerId === null ? undefined : () => onOpenContainer(containerId)}
    >
      {containerId !== null && (
        <AppText variant="rowTitle" numberOfLines={2}>
          <AppText variant="number" tone="primary">
            {change.labelNo}
          </AppText>{' '}
          {formatTitle(change.title ?? '', t)}
        </AppText>
      )}
      {firstLabelNo !== null && (
        <AppText variant="rowTitle">
          {t('sync.failed.labelRange', { firstLabelNo, lastLabelNo })}
        </AppText>
      )}
      {change.lineText !== null && (
        <AppText variant="secondary" numberOfLines={2}>
          {t('sync.failed.line', { text: change.lineText })}
        </AppText>
      )}
      <AppText variant="secondary" tone="warning">
        {isTransportFailure(reason) ? t(`sync.failures.${reason}`) : t(`sync.rejections.${reason}`)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatDateTime(change.createdAt)}
      </AppText>
    </ListRow>
  );
}
