import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface FirstRunStateProps {
  onCapture: () => void;
  onImport: () => void;
}

export function FirstRunState({ onCapture, onImport }: FirstRunStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('search.firstRun')}
      message={t('search.firstRunMessage')}
    >
      <Button label={t('search.captureFirst')} icon="camera" isLarge onPress={onCapture} />
      <Button label={t('search.importLedger')} variant="text" onPress={onImport} />
    </EmptyState>
  );
}
