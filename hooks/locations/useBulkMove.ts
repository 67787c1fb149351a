import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import {
  type ContainerLocation,
  type ContainerSummary,
  locationSchema,
} from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { moveContainers } from '@/services/locations/locationCommands';
import { showToast } from '@/stores/toasts';

import { type Action, useAction } from '../useAction';
import { useUndoToast } from '../useUndoToast';

export interface BulkMove {
  form: UseFormReturn<ContainerLocation>;
  /** Applies while the position field is empty. */
  keepsPositions: boolean;
  setKeepsPositions(keepsPositions: boolean): void;
  submit: Action<[]>;
}

/** The destination form, and the move of `containers` to it in one transaction. */
export function useBulkMove(
  containers: readonly ContainerSummary[],
  onMoved: () => void,
): BulkMove {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const showUndoToast = useUndoToast();
  const [keepsPositions, setKeepsPositions] = useState(true);
  const form = useForm<ContainerLocation>({
    resolver: zodResolver(locationSchema),
    defaultValues: { site: '', shelf: '', position: '' },
  });

  async function moveToLocation(location: ContainerLocation): Promise<void> {
    const { site, shelf, position } = location;
    const destination = position === '' && keepsPositions ? { site, shelf } : location;
    const containerIds = containers.map(({ id }) => id);
    const revisions = await register.write((transaction) =>
      moveContainers(transaction, containerIds, destination),
    );
    if (revisions.length === 0) {
      showToast({ message: t('storeroom.move.unchanged'), tone: 'warning' });
      return;
    }
    const values = { count: revisions.length, location: formatLocation(location) };
    showUndoToast(t('storeroom.move.moved', values), revisions);
    onMoved();
  }

  const submit = useAction(() => form.handleSubmit(moveToLocation)());
  return { form, keepsPositions, setKeepsPositions, submit };
}
