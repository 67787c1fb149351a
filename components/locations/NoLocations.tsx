import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoLocations({ onCapture }: { onCapture: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="business-outline"
      title={t('storeroom.locations.emptyTitle')}
      message={t('storeroom.locations.emptyMessage')}
    >
      <Button icon="camera-outline" label={t('storeroom.locations.capture')} onPress={onCapture} />
    </EmptyState>
  );
}
