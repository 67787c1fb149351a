import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocationScope } from '@/domain/locations/locationScope';
import { requiredTextSchema } from '@/domain/validation/fieldSchemas';
import { useRenameLocation } from '@/hooks/locations/useRenameLocation';
import { useAction } from '@/hooks/useAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFieldValues, useShelves } from '@/hooks/useFieldValues';

import { KnownValueChips } from '../containers/KnownValueChips';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface RenameSheetProps {
  scope: LocationScope;
  onRenamed: () => void;
  onClose: () => void;
}

const renameSchema = z.object({ name: requiredTextSchema });

export function RenameSheet({ scope, onRenamed, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentName = scope.shelf ?? scope.site;
  const field = scope.shelf === null ? 'site' : 'shelf';
  const knownValues = { site: useFieldValues('site').data, shelf: useShelves(scope.site).data };
  const otherValues = knownValues[field]?.filter(({ value }) => value && value !== currentName);
  const renameLocation = useRenameLocation(scope);
  const confirmDiscard = useDiscardConfirmation();
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: currentName },
  });
  const typedName = useWatch({ control, name: 'name' }).trim();
  const isUnchanged = typedName === currentName;
  const isMerge = otherValues?.some(({ value }) => value === typedName);

  const submit = useAction(() =>
    handleSubmit(async ({ name }) => {
      if (isUnchanged) return onClose();
      const result = await renameLocation(name);
      if (result === 'stocktakeInProgress') {
        setError('name', { message: t('storeroom.rename.stocktakeInProgress') });
      } else if (result === 'renamed') {
        onClose();
        onRenamed();
      }
    })(),
  );
  const close = useAction(async () => {
    if (isUnchanged || (await confirmDiscard())) onClose();
  });

  return (
    <Sheet
      title={t(`storeroom.rename.${field}`)}
      onClose={close.run}
      footer={
        <Button
          isLarge
          label={t(isMerge ? 'storeroom.rename.merge' : 'storeroom.rename.rename')}
          isDisabled={isUnchanged}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('storeroom.rename.name')}
        hint={otherValues?.length ? t('storeroom.rename.hint') : undefined}
        returnKeyType="done"
        onSubmitEditing={() => void submit.run()}
      />
      <KnownValueChips
        knownValues={otherValues}
        typedText={isUnchanged ? '' : typedName}
        onSelect={(value) => setValue('name', value, { shouldValidate: true })}
      />
    </Sheet>
  );
}
