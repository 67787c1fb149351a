import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { usePhotoServices } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { CaptureDraft } from '@/domain/capture/captureDraft';
import { type ContainerLocation, locationSchema } from '@/domain/containers/container';
import { findLabelNoOffers, type LabelNoOffers } from '@/services/capture/captureLabelNos';

import { type ReadPhotoSuggestions, usePhotoSuggestions } from '../photos/usePhotos';
import { useRegisterQuery } from '../useRegisterQuery';

type DraftChanges = Partial<CaptureDraft>;

export interface DraftEditor {
  draft: CaptureDraft;
  updateDraft(changes: DraftChanges | ((draft: CaptureDraft) => DraftChanges)): void;
  /** What the user typed, or else the prefilled number. */
  labelNoText: string;
  /** Whether `labelNoText` is still waiting for the prefilled number. */
  isLabelNoPending: boolean;
  labelNoOffers: LabelNoOffers | undefined;
  locationForm: UseFormReturn<ContainerLocation>;
  suggestions: ReadPhotoSuggestions;
}

/** Holds a draft while it is edited, and stores every change so that it survives a kill. */
export function useCaptureDraft(initialDraft: CaptureDraft): DraftEditor {
  const { containerId } = initialDraft;
  const { register } = useRuntime();
  const { captureService } = usePhotoServices();
  const [draft, setDraft] = useState(initialDraft);
  // Keyed by the draft, so that the number just saved is never shown for the next container.
  const { data: offers, isPending } = useRegisterQuery(['labelNoOffers', containerId], () =>
    findLabelNoOffers(register),
  );
  const locationForm = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: initialDraft.location,
    mode: 'onChange',
  });

  useEffect(
    () =>
      locationForm.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft((current) => ({ ...current, location: { ...values } })),
      }),
    [locationForm],
  );

  useEffect(() => {
    if (draft !== initialDraft) void captureService.storeDraft(draft);
  }, [draft, initialDraft, captureService]);

  return {
    draft,
    updateDraft: (changes) =>
      setDraft((current) => ({
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      })),
    labelNoText: draft.labelNoText ?? offers?.prefilledLabelNo ?? '',
    isLabelNoPending: isPending && draft.labelNoText === null,
    labelNoOffers: offers,
    locationForm,
    suggestions: usePhotoSuggestions(containerId),
  };
}
