import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { locationSchema } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { getItemKey, type Stocktake, type StocktakeItem } from '@/domain/stocktake/stocktake';
import { useAction } from '@/hooks/useAction';
import { useShelves } from '@/hooks/useFieldValues';
import { useUndoToast } from '@/hooks/useUndoToast';
import { moveScannedContainer } from '@/services/stocktake/scanCommands';

import { KnownValueChips } from '../containers/KnownValueChips';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { formatScope } from './stocktakeText';

interface MoveHereSheetProps {
  stocktake: Stocktake;
  item: StocktakeItem;
  /** Where the item was probably scanned. A whole-site stocktake lets the user change it. */
  shelf: string;
  onClose: () => void;
}

export function MoveHereSheet({ stocktake, item, shelf, onClose }: MoveHereSheetProps): ReactNode {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const showUndoToast = useUndoToast();
  const knownShelves = useShelves(stocktake.site).data;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: { site: stocktake.site, shelf, position: item.position },
  });
  const typedShelf = useWatch({ control, name: 'shelf' });

  const move = useAction(() =>
    handleSubmit(async (location) => {
      const revisions = await register.write((transaction) =>
        moveScannedContainer(transaction, getItemKey(item), location),
      );
      onClose();
      const values = { count: 1, location: formatLocation(location) };
      showUndoToast(t('storeroom.move.moved', values), revisions);
    })(),
  );

  return (
    <Sheet
      title={t('stocktake.moveHere.title', { labelNo: item.labelNo })}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={t('stocktake.answers.misplaced')}
          isLoading={move.isRunning}
          onPress={move.run}
        />
      }
    >
      <MenuGroup>
        <MenuRow
          icon="document-text-outline"
          tone="neutral"
          title={formatLocation(item)}
          subtitle={t('stocktake.moveHere.from')}
        />
        <MenuRow
          icon="location"
          title={formatScope(stocktake, t)}
          subtitle={t('stocktake.moveHere.to')}
        />
      </MenuGroup>
      {stocktake.shelf === null && (
        <>
          <FormTextField control={control} name="shelf" label={t('common.fields.shelf')} />
          <KnownValueChips
            knownValues={knownShelves}
            typedText={typedShelf}
            onSelect={(value) => setValue('shelf', value, { shouldValidate: true })}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="position"
        label={t('common.fields.position')}
        placeholder={t('common.placeholders.position')}
        returnKeyType="done"
        onSubmitEditing={() => void move.run()}
      />
    </Sheet>
  );
}
