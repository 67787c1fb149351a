import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Container } from '@/domain/containers/container';
import { useContainer } from '@/hooks/record/useContainer';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ContainerRow } from '../containers/ContainerRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Screen } from '../ui/Screen';

interface SavedViewProps {
  savedContainer: Container;
  onNext: () => void;
  onOpenRecord: (containerId: string) => void;
}

export function SavedView({ savedContainer, onNext, onOpenRecord }: SavedViewProps): ReactNode {
  const { t } = useTranslation();
  // A read that ends after Save can still fill in the heading.
  const container = useContainer(savedContainer.id).data?.container ?? savedContainer;
  const isUndecided = container.status === 'undecided';
  useAnnouncement(t('capture.saved.toast', { labelNo: savedContainer.labelNo }));
  useEffect(() => {
    if (container.deleted) onNext();
  }, [container.deleted, onNext]);

  return (
    <Screen
      title={t('common.tabs.capture')}
      footer={<Button isLarge icon="add" label={t('capture.saved.next')} onPress={onNext} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.centered}>
          <IconTile
            isRound
            size={56}
            icon={isUndecided ? 'flag' : 'checkmark'}
            tone={isUndecided ? 'warning' : 'success'}
          />
          <AppText variant="section" role="heading" style={styles.text}>
            {t(isUndecided ? 'capture.saved.undecidedTitle' : 'capture.saved.title')}
          </AppText>
        </View>
        <View style={styles.centered}>
          <View style={styles.label}>
            <AppText
              variant="largeNumber"
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.labelNo}
            >
              {container.labelNo}
            </AppText>
          </View>
          <AppText variant="secondary" tone="muted" style={styles.text}>
            {t('capture.saved.instruction')}
          </AppText>
        </View>
        <ContainerRow container={container} onPress={() => onOpenRecord(container.id)} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.md },
  centered: { alignItems: 'center', gap: SPACING.sm },
  text: { textAlign: 'center' },
  label: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: PAPER_COLORS.outline,
    backgroundColor: PAPER_COLORS.paper,
  },
  labelNo: { fontSize: 42, lineHeight: 52, color: PAPER_COLORS.ink },
});
