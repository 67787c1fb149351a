import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CAMERA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface CameraMessageProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Takes the place of the preview when the camera cannot run. */
export function CameraMessage({
  title,
  message,
  actionLabel,
  onAction,
}: CameraMessageProps): ReactNode {
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      <Icon name="camera-outline" size={32} color={CAMERA_COLORS.secondaryText} />
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.row,
  },
  title: { color: CAMERA_COLORS.text, textAlign: 'center' },
  message: {
    maxWidth: 300,
    marginBottom: SPACING.sm,
    color: CAMERA_COLORS.secondaryText,
    textAlign: 'center',
  },
});
