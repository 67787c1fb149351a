import { create } from 'zustand';

export interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** The first action is the primary one. The dialog adds the cancel button. */
  actions: readonly DialogAction<Value>[];
  cancelLabel?: string;
}

interface OpenDialog extends DialogRequest<unknown> {
  /** `actionIndex` is `null` for a cancellation. */
  close(actionIndex: number | null): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function cancelDialog(): void {
  useDialogStore.getState().dialog?.close(null);
}

/** Resolves to the chosen action's value, or to `null` when the user cancels. */
export function showDialog<const Value>(request: DialogRequest<Value>): Promise<Value | null> {
  cancelDialog();
  return new Promise((resolve) => {
    const close = (actionIndex: number | null): void => {
      useDialogStore.setState({ dialog: null });
      resolve(actionIndex === null ? null : (request.actions[actionIndex]?.value ?? null));
    };
    useDialogStore.setState({ dialog: { ...request, close } });
  });
}

export interface ConfirmationRequest extends Omit<DialogRequest<true>, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { confirmLabel, isDestructive, ...content } = request;
  const actions = [{ label: confirmLabel, value: true, isDestructive }];
  return (await showDialog({ ...content, actions })) ?? false;
}
