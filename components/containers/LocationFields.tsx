import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ContainerLocation } from '@/domain/containers/container';
import { useFieldValues, useShelves } from '@/hooks/useFieldValues';

import { FormTextField } from '../ui/FormTextField';
import { KnownValueChips } from './KnownValueChips';

interface LocationFieldsProps {
  /** A form whose resolver is `locationSchema`. */
  form: UseFormReturn<ContainerLocation>;
  /** Called for the return key of the last field. */
  onSubmit?: () => void;
  positionHint?: string;
}

export function LocationFields({ form, onSubmit, positionHint }: LocationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const [site, shelf] = useWatch({ control, name: ['site', 'shelf'] });
  const knownValuesByField = {
    site: useFieldValues('site').data,
    shelf: useShelves(site.trim()).data,
  };

  const renderChipField = (
    name: 'site' | 'shelf',
    nextName: keyof ContainerLocation,
  ): ReactNode => (
    <View style={styles.chipField}>
      <FormTextField
        control={control}
        name={name}
        label={t(`common.fields.${name}`)}
        placeholder={t(`common.placeholders.${name}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(nextName)}
      />
      <KnownValueChips
        knownValues={knownValuesByField[name]}
        typedText={name === 'site' ? site : shelf}
        onSelect={(value) => setValue(name, value, { shouldDirty: true, shouldValidate: true })}
      />
    </View>
  );

  return (
    <View style={styles.fields}>
      {renderChipField('site', 'shelf')}
      {renderChipField('shelf', 'position')}
      <FormTextField
        control={control}
        name="position"
        label={t('common.fields.position')}
        placeholder={t('common.placeholders.position')}
        hint={positionHint}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.row },
  chipField: { gap: SPACING.xs },
});
