import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands in for a query's content while it loads, or after it has failed. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.errors.loadFailedTitle')}
      message={t('common.errors.loadFailed')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1, padding: SPACING.xl },
});
