import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useContainer } from '@/hooks/record/useContainer';

import { ContainerRow } from '../containers/ContainerRow';
import { AppText } from '../ui/AppText';

interface PreviousContainerProps {
  containerId: string;
  onOpenRecord: (containerId: string) => void;
}

/** Keeps the last number in view: a double tap on Save also dismisses the saved state. */
export function PreviousContainer({
  containerId,
  onOpenRecord,
}: PreviousContainerProps): ReactNode {
  const { t } = useTranslation();
  const container = useContainer(containerId).data?.container;
  if (!container || container.deleted) return null;
  return (
    <View style={styles.section}>
      <AppText variant="label" tone="muted">
        {t('capture.saved.previous')}
      </AppText>
      <ContainerRow container={container} onPress={() => onOpenRecord(containerId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
