import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import {
  type DetailEdits,
  type DetailTextField,
  type DetailTexts,
  parseDetailEdits,
} from '@/domain/capture/detailFields';
import type { PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import { SUGGESTED_FIELDS, type SuggestedField } from '@/domain/containers/container';
import { formatValidationMessage } from '@/locales/formatMessages';

import { Badge } from '../ui/Badge';
import { TextField } from '../ui/TextField';
import { CandidateChips } from './CandidateChips';
import { DateSpanFields } from './DateSpanFields';

export interface DetailFieldsProps {
  fields?: readonly SuggestedField[];
  /** What each field shows until it is edited. It may change at any time without loss of input. */
  baseTexts: DetailTexts;
  edits: DetailEdits;
  /** Receives only the field that changed. */
  onEdit: (edits: DetailEdits) => void;
  candidates: PhotoSuggestions['candidates'];
  /** Fields that were manual before these edits. */
  manualFields?: readonly SuggestedField[];
  /** Fields whose `baseTexts` have just been suggested. */
  suggestedFields: readonly SuggestedField[];
  showsErrors: boolean;
  autoFocus?: boolean;
  /** Called for the return key of a text field. */
  onSubmit?: () => void;
}

/** The inputs of the fields that recognition can fill. */
export function DetailFields(props: DetailFieldsProps): ReactNode {
  const { fields = SUGGESTED_FIELDS, edits, onEdit, manualFields, showsErrors, autoFocus } = props;
  const { t } = useTranslation();
  const texts = { ...props.baseTexts, ...edits };
  const { errors } = parseDetailEdits(edits);

  const isSuggested = (field: SuggestedField): boolean =>
    !(field in edits) && props.suggestedFields.includes(field);

  function renderBadge(field: SuggestedField): ReactNode {
    if (field in edits || manualFields?.includes(field))
      return <Badge label={t('common.manual')} />;
    return isSuggested(field) && <Badge tone="primary" label={t('capture.details.suggested')} />;
  }

  function renderTextField(field: DetailTextField): ReactNode {
    const error = errors[field];
    return (
      <View key={field} style={styles.textField}>
        <TextField
          autoFocus={autoFocus}
          label={t(`common.fields.${field}`)}
          labelAccessory={renderBadge(field)}
          value={texts[field]}
          isHighlighted={isSuggested(field)}
          error={error && formatValidationMessage(error, t)}
          returnKeyType="done"
          onChangeText={(text) => onEdit({ [field]: text })}
          onSubmitEditing={() => props.onSubmit?.()}
        />
        <CandidateChips
          field={field}
          candidates={props.candidates[field]}
          currentText={texts[field]}
          onSelect={(value) => onEdit({ [field]: value })}
        />
      </View>
    );
  }

  return (
    <View style={styles.fields}>
      {fields.map((field) =>
        field === 'dateSpan' ? (
          <DateSpanFields
            key={field}
            autoFocus={autoFocus}
            texts={texts.dateSpan}
            badge={renderBadge(field)}
            isHighlighted={isSuggested(field)}
            showsErrors={showsErrors}
            onChange={(dateSpan) => onEdit({ dateSpan })}
          />
        ) : (
          renderTextField(field)
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.row },
  textField: { gap: SPACING.xs },
});
