import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface StepHeaderProps {
  titles: readonly string[];
  currentIndex: number;
  /** Makes the steps tappable. */
  onSelect?: (stepIndex: number) => void;
}

export function StepHeader({ titles, currentIndex, onSelect }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.header}>
      {titles.map((title, stepIndex) => (
        <Pressable
          key={title}
          role="tab"
          aria-label={t('common.stepOf', { step: stepIndex + 1, stepCount: titles.length, title })}
          aria-selected={stepIndex === currentIndex}
          disabled={!onSelect}
          onPress={() => onSelect?.(stepIndex)}
          style={({ pressed }) => [styles.step, pressed && styles.pressed]}
        >
          <View style={[styles.bar, stepIndex <= currentIndex && styles.reachedBar]} />
          <AppText
            variant={stepIndex === currentIndex ? 'label' : 'secondary'}
            tone={stepIndex === currentIndex ? 'primary' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {stepIndex + 1} {title}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  step: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  pressed: { opacity: 0.6 },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary.accent },
}));
