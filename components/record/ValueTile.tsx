import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';

export interface ValueTileProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  value: string;
  /** Replaces an empty `value`. */
  placeholder?: string;
  detail?: string;
  tone?: Tone;
  isManual?: boolean;
  isHighlighted?: boolean;
  onPress?: () => void;
}

/** One field of a record, with `children` under it. Two share a row when both values fit. */
export function ValueTile(props: ValueTileProps): ReactNode {
  const { icon, label, value, detail, tone, isManual, isHighlighted, onPress, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const valueText = value || (props.placeholder ?? t('record.notSet'));
  const captionTone = isHighlighted ? 'primary' : 'muted';

  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Pressable
        role={onPress && 'button'}
        aria-label={`${label}: ${valueText}`}
        accessibilityHint={[detail, isManual && t('common.manual')].filter(Boolean).join(', ')}
        disabled={!onPress}
        onPress={() => onPress?.()}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <View style={styles.labelRow}>
          <Icon name={icon} size={16} color={tone && colors[tone].text} />
          <AppText variant="caption" tone={captionTone} style={styles.label}>
            {label}
          </AppText>
          {isManual && (
            <View style={styles.badge}>
              <Badge label={t('common.manual')} />
            </View>
          )}
        </View>
        <AppText variant={value ? 'rowTitle' : 'body'} tone={value ? tone : 'muted'}>
          {valueText}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone={captionTone}>
            {detail}
          </AppText>
        ) : null}
      </Pressable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, minWidth: '49.7%', maxWidth: '100%', backgroundColor: colors.card },
  content: { flexGrow: 1, gap: 2, paddingHorizontal: SPACING.row, paddingVertical: SPACING.sm },
  highlighted: { backgroundColor: colors.primary.tint },
  pressed: { backgroundColor: colors.pressed },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  // The badge overlaps the padding, so that the values of tiles in one row stay level.
  badge: { marginLeft: 'auto', marginVertical: -SPACING.xs },
}));
