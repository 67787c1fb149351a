import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} titleVariant="wordmark">
      <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message}>
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
