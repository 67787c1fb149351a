import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface StepButton {
  icon: IconName;
  label: string;
}

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shown instead of `value`. */
  valueText?: string;
  /** Replace the minus and plus buttons' icons and screen-reader labels. */
  decreaseButton?: StepButton;
  increaseButton?: StepButton;
  onChange: (value: number) => void;
}

/** Has the label and the height of a `TextField`, so that the two can share a row. */
export function Stepper(props: StepperProps): ReactNode {
  const { label, value, min, max, step = 1, valueText = String(value), onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useColors().primary.text;
  const {
    decreaseButton = { icon: 'remove', label: t('labels.stepper.decrease', { label }) },
    increaseButton = { icon: 'add', label: t('labels.stepper.increase', { label }) },
  } = props;
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueText : null);

  function changeValue(difference: number): void {
    setHasChanged(true);
    onChange(value + difference);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.box}>
        <IconButton
          {...decreaseButton}
          color={color}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <AppText variant="rowTitle" style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          {...increaseButton}
          color={color}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  label: { lineHeight: 22 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, textAlign: 'center' },
}));
