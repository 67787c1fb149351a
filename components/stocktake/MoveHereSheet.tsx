import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { locationSchema } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import type { Stocktake, StocktakeItem } from '@/domain/stocktake/stocktake';
import { useMoveHere } from '@/hooks/stocktake/useMoveHere';
import { useAction } from '@/hooks/useAction';
import { useShelves } from '@/hooks/useFieldValues';

import { KnownValueChips } from '../containers/KnownValueChips';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

interface MoveHereSheetProps {
  stocktake: Stocktake;
  item: StocktakeItem;
  /** Where the item was probably scanned. */
  shelf: string;
  onClose: () => void;
}

/** Asks for the shelf, which a stocktake of a whole site does not know. */
export function MoveHereSheet({ stocktake, item, shelf, onClose }: MoveHereSheetProps): ReactNode {
  const { t } = useTranslation();
  const moveHere = useMoveHere();
  const knownShelves = useShelves(stocktake.site).data;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: { site: stocktake.site, shelf, position: '' },
  });
  const typedShelf = useWatch({ control, name: 'shelf' });

  const move = useAction(() =>
    handleSubmit(async (location) => {
      await moveHere(item, location);
      onClose();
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
        <MenuRow icon="location" title={stocktake.site} subtitle={t('stocktake.moveHere.to')} />
      </MenuGroup>
      <FormTextField control={control} name="shelf" label={t('common.fields.shelf')} />
      <KnownValueChips
        knownValues={knownShelves}
        typedText={typedShelf}
        onSelect={(value) => setValue('shelf', value, { shouldValidate: true })}
      />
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
