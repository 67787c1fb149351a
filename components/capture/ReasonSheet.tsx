import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UNDECIDED_REASONS, type UndecidedReason } from '@/domain/containers/container';

import { REASON_ICONS } from '../containers/reasonIcons';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

interface ReasonSheetProps {
  onSave: (reason: UndecidedReason) => void;
  onClose: () => void;
}

export function ReasonSheet({ onSave, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<UndecidedReason | null>(null);

  function saveReason(): void {
    if (!selectedReason) return;
    onClose();
    onSave(selectedReason);
  }

  return (
    <Sheet
      title={t('capture.reason.title')}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={t('common.save')}
          isDisabled={!selectedReason}
          onPress={saveReason}
        />
      }
    >
      <AppText variant="secondary" tone="muted">
        {t('capture.reason.message')}
      </AppText>
      <MenuGroup>
        {UNDECIDED_REASONS.map((reason) => (
          <MenuRow
            key={reason}
            icon={REASON_ICONS[reason]}
            tone="warning"
            title={t(`common.reasons.${reason}`)}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
