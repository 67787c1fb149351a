import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import {
  type DetailEdits,
  type DetailValues,
  hasDetailErrors,
  parseDetailEdits,
} from '@/domain/capture/detailFields';
import { useAction } from '@/hooks/useAction';

import { DetailFields, type DetailFieldsProps } from '../capture/DetailFields';
import { EditSheet } from '../capture/EditSheet';

type FieldProps = Omit<DetailFieldsProps, 'edits' | 'onEdit' | 'showsErrors' | 'onSubmit'>;

interface DetailSheetProps extends FieldProps, PropsWithChildren {
  title: string;
  saveLabel?: string;
  /** Receives only the fields that the user edited. */
  onSave: (values: Partial<DetailValues>) => Promise<void>;
  onClose: () => void;
}

interface ConnectedFieldsProps extends Omit<DetailFieldsProps, 'edits' | 'onEdit'> {
  editStore: StoreApi<DetailEdits>;
}

/** Subscribes inside the sheet's portal, whose props arrive too late for a text input. */
function ConnectedFields({ editStore, ...fieldProps }: ConnectedFieldsProps): ReactNode {
  return <DetailFields {...fieldProps} edits={useStore(editStore)} onEdit={editStore.setState} />;
}

export function DetailSheet(props: DetailSheetProps): ReactNode {
  const { title, saveLabel, onSave, onClose, children, ...fieldProps } = props;
  const [editStore] = useState(() => createStore<DetailEdits>(() => ({})));
  const isDirty = useStore(editStore, (edits) => Object.keys(edits).length > 0);
  const [showsErrors, setShowsErrors] = useState(false);

  const save = useAction(async () => {
    const parsed = parseDetailEdits(editStore.getState());
    if (hasDetailErrors(parsed)) return setShowsErrors(true);
    await onSave(parsed.values);
    onClose();
  });

  return (
    <EditSheet title={title} isDirty={isDirty} save={save} saveLabel={saveLabel} onClose={onClose}>
      <ConnectedFields
        {...fieldProps}
        editStore={editStore}
        showsErrors={showsErrors}
        onSubmit={fieldProps.fields?.length === 1 ? save.run : undefined}
      />
      {children}
    </EditSheet>
  );
}
