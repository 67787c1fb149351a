import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import type { ToastContent } from '@/stores/toasts';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { HEADER_HEIGHT } from './Screen';
import { TONE_ICONS } from './toneIcons';

function ToastCard({
  props: content,
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // The library keeps the last toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const { message, tone, action } = content;

  // Not `accessible`, which would hide the action from screen readers.
  return (
    <Pressable
      accessible={false}
      onPress={() => hide()}
      style={[styles.toast, { borderLeftColor: colors[tone].accent }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} color={colors[tone].accent} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = { app: (parameters) => <ToastCard {...parameters} /> };

/** Toasts appear below the header, clear of the back button, the main actions and the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.row,
    paddingHorizontal: SPACING.row,
    borderLeftWidth: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: colors.dialogShadow,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '45%', paddingHorizontal: SPACING.xs },
}));
