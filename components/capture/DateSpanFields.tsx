import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { type DetailTexts, parseDateTexts } from '@/domain/capture/detailFields';
import { useEraDate } from '@/hooks/capture/useEraDate';
import { formatValidationMessage } from '@/locales/formatMessages';

import { TextField } from '../ui/TextField';

type DateTexts = DetailTexts['dateSpan'];

interface DateSpanFieldsProps {
  texts: DateTexts;
  onChange: (texts: DateTexts) => void;
  badge: ReactNode;
  isHighlighted: boolean;
  /** Otherwise an error is shown only after its input has lost focus. */
  showsErrors: boolean;
  autoFocus?: boolean;
}

export function DateSpanFields(props: DateSpanFieldsProps): ReactNode {
  const { texts, onChange, badge, isHighlighted, showsErrors, autoFocus } = props;
  const { t } = useTranslation();
  const formatEraDate = useEraDate();
  const endInputRef = useRef<TextInput>(null);
  const [focusedField, setFocusedField] = useState<keyof DateTexts | null>(null);
  const { values, errors } = parseDateTexts(texts);

  function formatHint(field: keyof DateTexts): string | undefined {
    const date = values[field];
    if (!date) return undefined;
    return [date === texts[field] ? '' : date, formatEraDate(date)].filter(Boolean).join('\n');
  }

  function renderField(field: keyof DateTexts): ReactNode {
    const isStart = field === 'yearFrom';
    const error = showsErrors || focusedField === null ? errors[field] : undefined;
    return (
      <View style={styles.field}>
        <TextField
          ref={isStart ? undefined : endInputRef}
          autoFocus={autoFocus && isStart}
          label={t(`common.fields.${field}`)}
          labelAccessory={isStart && badge}
          placeholder={t('capture.details.datePlaceholder')}
          value={texts[field]}
          isHighlighted={isHighlighted && texts[field] !== ''}
          hint={formatHint(field)}
          error={error && formatValidationMessage(error, t)}
          returnKeyType={isStart ? 'next' : 'done'}
          submitBehavior={isStart ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={isStart ? () => endInputRef.current?.focus() : undefined}
          onChangeText={(text) => onChange({ ...texts, [field]: text })}
          onFocus={() => setFocusedField(field)}
          onBlur={() => setFocusedField(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderField('yearFrom')}
      {renderField('yearTo')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
