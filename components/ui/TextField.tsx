import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown beside the label, for example a `Badge`. */
  labelAccessory?: ReactNode;
  /** Shown inside the field at its right, for example an `IconButton`. */
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  /** Marks a value that has just been suggested. */
  isHighlighted?: boolean;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, labelAccessory, trailing, error, hint, isHighlighted, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const footnote = error || hint;
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      <View
        style={[
          styles.box,
          isHighlighted && styles.highlightedBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={footnote}
          autoCorrect={false}
          placeholderTextColor={colors.secondaryText}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.style]}
        />
        {trailing}
      </View>
      {footnote ? (
        <AppText
          variant="caption"
          tone={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  labelRow: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlightedBox: { backgroundColor: colors.primary.tint },
  focusedBox: { borderColor: colors.primary.accent },
  invalidBox: { borderColor: colors.error.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.row,
    paddingVertical: 10,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
