import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

export interface BackupStatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function BackupStatusCard({ icon, tone, title, detail }: BackupStatusCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <AppText variant="section" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText variant="secondary" tone="muted" style={styles.text}>
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { textAlign: 'center' },
  title: { marginTop: SPACING.xs },
}));
