import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredTextSchema } from '@/domain/validation/fieldSchemas';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/stores/toasts';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { EditSheet } from './EditSheet';
import type { Inventory, ListedLine } from './inventoryTypes';

const lineFormSchema = z.object({ text: requiredTextSchema });

interface LineSheetProps<Line extends ListedLine> {
  inventory: Inventory<Line>;
  /** `null` adds a line. */
  line: Line | null;
  onClose: () => void;
}

export function LineSheet<Line extends ListedLine>({
  inventory,
  line,
  onClose,
}: LineSheetProps<Line>): ReactNode {
  const { t } = useTranslation();
  const [addedText, setAddedText] = useState<string | null>(null);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: { text: line?.text ?? '' },
  });

  const submit = useAction((isAddingAnother: boolean) =>
    handleSubmit(async ({ text }) => {
      if (!line) await inventory.addLine(text);
      // The line may have been deleted on another device while it was being edited.
      else if (text !== line.text) await inventory.updateLine(line, { text, deleted: false });

      if (!isAddingAnother) return onClose();
      setAddedText(text);
      reset();
    })(),
  );
  const hasNothingMoreToAdd = addedText !== null && !formState.isDirty;
  const save = {
    isRunning: submit.isRunning,
    run: async () => (hasNothingMoreToAdd ? onClose() : submit.run(false)),
  };

  const restoreLine = useAction((deletedLine: Line) =>
    inventory.updateLine(deletedLine, { deleted: false }),
  );
  const deleteLine = useAction(async (deletedLine: Line) => {
    await inventory.updateLine(deletedLine, { deleted: true });
    onClose();
    showToast({
      message: t('capture.inventory.deleted'),
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => void restoreLine.run(deletedLine) },
    });
  });

  return (
    <EditSheet
      title={t(line ? 'capture.inventory.edit' : 'capture.inventory.add')}
      isDirty={formState.isDirty}
      save={save}
      saveLabel={hasNothingMoreToAdd ? t('common.done') : undefined}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={t('capture.inventory.lineText')}
        placeholder={t('capture.inventory.placeholder')}
        hint={addedText ? t('capture.inventory.added', { text: addedText }) : undefined}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void save.run()}
      />
      {line ? (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('capture.inventory.delete')}
          onPress={() => deleteLine.run(line)}
        />
      ) : (
        <Button
          variant="text"
          icon="add"
          label={t('capture.inventory.saveAndAdd')}
          onPress={() => submit.run(true)}
        />
      )}
    </EditSheet>
  );
}
