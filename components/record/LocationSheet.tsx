import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ContainerLocation, locationSchema } from '@/domain/containers/container';
import { useAction } from '@/hooks/useAction';

import { EditSheet } from '../capture/EditSheet';
import { LocationFields } from '../containers/LocationFields';

interface LocationSheetProps {
  location: ContainerLocation;
  onSave: (location: ContainerLocation) => Promise<void>;
  onClose: () => void;
}

/** A part that the user has not changed follows `location`, so saving keeps a concurrent change. */
export function LocationSheet({ location, onSave, onClose }: LocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { site, shelf, position } = location;
  const form = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: { site, shelf, position },
    values: { site, shelf, position },
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;

  const save = useAction(() =>
    form.handleSubmit(async (values) => {
      if (isDirty) await onSave(values);
      onClose();
    })(),
  );

  return (
    <EditSheet title={t('common.fields.location')} isDirty={isDirty} save={save} onClose={onClose}>
      <LocationFields form={form} onSubmit={save.run} />
    </EditSheet>
  );
}
