import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface MenuRowProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  subtitle?: string;
  value?: string;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
  onPress?: () => void;
}

/** A row of Settings or of a sheet. Put rows in a `MenuGroup`. */
export function MenuRow({
  title,
  icon,
  tone,
  subtitle,
  value,
  isChecked,
  onPress,
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOption = isChecked !== undefined;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} isRound />}
      <View style={styles.lines}>
        <AppText tone={tone === 'error' ? 'error' : 'default'} style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="secondary" tone="muted" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isChecked && <Icon name="checkmark-circle" size={22} color={colors.primary.accent} />}
      {isChecked === false && <Icon name="ellipse-outline" size={22} />}
      {onPress && !isOption && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.row,
    paddingHorizontal: SPACING.row,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.pressed },
  lines: { flex: 1 },
  title: { fontWeight: '500' },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
