import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './toneIcons';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted message inside a screen. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { tint, text } = useColors()[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      aria-live={tone === 'error' ? 'off' : 'polite'}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
      <AppText variant="secondary" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="label" tone={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.row,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.5 },
});
