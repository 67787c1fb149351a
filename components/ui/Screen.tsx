import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title: string;
  titleVariant?: 'title' | 'wordmark' | 'largeNumber';
  /** Shows the back button. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** The main actions. They stay above the tab bar and the keyboard. */
  footer?: ReactNode;
}

export const HEADER_HEIGHT = 56;
const COMPACT_TITLE_LENGTH = 10;

/** The frame of every screen. Its child is a `ScreenScroll`, a `CardList` or an `EmptyState`. */
export function Screen({
  title,
  titleVariant = 'title',
  onBack,
  headerActions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // Android is edge to edge, so on both platforms the window does not shrink for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, onBack && styles.headerWithBackButton]}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <AppText
          role="heading"
          variant={titleVariant}
          tone={titleVariant === 'wordmark' ? 'primary' : 'default'}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[styles.title, title.length > COMPACT_TITLE_LENGTH && styles.compactTitle]}
        >
          {title}
        </AppText>
        {headerActions}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen's padding. */
export function ScreenScroll({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <FormScrollView contentContainerStyle={styles.scrollContent}>{children}</FormScrollView>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  headerWithBackButton: { paddingLeft: SPACING.xs },
  title: { flex: 1 },
  compactTitle: { fontSize: 20 },
  body: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  scrollContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
