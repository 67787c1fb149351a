import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CAMERA_COLORS } from '@/constants/colors';
import { BAR_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { HEADER_HEIGHT } from '../ui/Screen';

interface DarkOverlayProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  headerActions?: ReactNode;
}

/** A near-black full screen for the camera or a photo. Its content uses the dark theme. */
export function DarkOverlay({
  title,
  onClose,
  headerActions,
  children,
}: DarkOverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay title={title} onClose={onClose}>
      <ThemeContext value="dark">
        <StatusBar style="light" />
        <SafeAreaView style={styles.screen}>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <AppText
              variant="section"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {headerActions}
          </View>
          {children}
        </SafeAreaView>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
