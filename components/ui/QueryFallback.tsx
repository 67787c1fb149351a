import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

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
      <View accessible aria-label={t('common.loading')} style={styles.spinner}>
        <ActivityIndicator color={colors.primary.accent} />
      </View>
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
  spinner: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
