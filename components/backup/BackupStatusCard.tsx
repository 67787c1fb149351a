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
    <View accessible style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} isRound />
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="secondary" tone="muted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.row,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: SPACING.xs },
}));
