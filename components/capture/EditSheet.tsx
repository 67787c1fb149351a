import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/hooks/useAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface EditSheetProps extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  save: Action<[]>;
  saveLabel?: string;
  onClose: () => void;
}

/** A sheet with a Save button, which asks before it closes over unsaved input. */
export function EditSheet(props: EditSheetProps): ReactNode {
  const { title, isDirty, save, saveLabel, onClose, children } = props;
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void requestClose()}
      footer={
        <Button
          isLarge
          label={saveLabel ?? t('common.save')}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      {children}
    </Sheet>
  );
}
