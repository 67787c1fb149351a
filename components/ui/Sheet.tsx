import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** The main actions. They stay above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content scrolls. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();

  return (
    <Overlay title={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <View style={[styles.frame, { paddingTop: insets.top + SPACING.lg }]}>
        <View style={[styles.sheet, { paddingBottom: keyboardInset }]}>
          <View style={styles.header}>
            <AppText
              variant="section"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    backgroundColor: colors.card,
    boxShadow: colors.dialogShadow,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    padding: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.row, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
}));
