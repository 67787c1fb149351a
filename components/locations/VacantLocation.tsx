import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** A site or shelf whose last container has left while its screen was open. */
export function VacantLocation({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="library-outline"
      tone="neutral"
      title={t('storeroom.locations.vacantTitle')}
      message={t('storeroom.locations.vacantMessage')}
    >
      <Button label={t('storeroom.locations.backToList')} onPress={onBack} />
    </EmptyState>
  );
}
