import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { getSyncState, getUnsentCount } from '@/domain/sync/syncStatus';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { SYNC_STATE_STYLES } from './syncStateStyles';

const MAX_SHOWN_COUNT = 99;

/** An icon with the number of unsent changes. Renders nothing while no server is set. */
export function SyncIndicator({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useSyncStatus();
  if (status.serverUrl === null) return null;

  const state = getSyncState(status);
  const { icon, tone } = SYNC_STATE_STYLES[state];
  const unsentCount = getUnsentCount(status);
  const stateLabel = t('sync.indicatorLabel', { state: t(`sync.states.${state}`) });
  const countLabel = t('sync.changeCount', { count: unsentCount });

  return (
    <Pressable
      role="button"
      aria-label={unsentCount > 0 ? `${stateLabel}, ${countLabel}` : stateLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, { backgroundColor: colors[tone].tint }]}>
        <Icon name={icon} size={18} color={colors[tone].text} />
        {unsentCount > 0 && (
          <AppText variant="badge" tone={tone} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {unsentCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unsentCount}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.chip,
  },
  pressed: { opacity: 0.5 },
});
