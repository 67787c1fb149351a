import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { locationSchema } from '@/domain/containers/container';
import type { LedgerEntry } from '@/domain/import/ledgerTypes';
import { useFieldValues } from '@/hooks/useFieldValues';

import { KnownValueChips } from '../containers/KnownValueChips';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const siteSchema = locationSchema.pick({ site: true });

interface DefaultSiteSheetProps {
  initialSite: string;
  entries: readonly LedgerEntry[];
  onSubmit: (site: string) => void;
  onClose: () => void;
}

export function DefaultSiteSheet(props: DefaultSiteSheetProps): ReactNode {
  const { initialSite, entries, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(siteSchema),
    defaultValues: { site: initialSite },
  });
  const typedSite = useWatch({ control, name: 'site' });
  const submit = (): void => void handleSubmit(({ site }) => onSubmit(site))();

  // A first import has no sites in the register yet, so the file's own are offered too.
  const registerSites = useFieldValues('site').data?.map(({ value }) => value) ?? [];
  const sites = new Set([...entries.map(({ values }) => values.site), ...registerSites]);

  return (
    <Sheet
      title={t('importing.preview.siteTitle')}
      onClose={onClose}
      footer={<Button isLarge label={t('importing.preview.useSite')} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="site"
        label={t('common.fields.site')}
        placeholder={t('common.placeholders.site')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <KnownValueChips
        knownValues={Array.from(sites, (value) => ({ value, containerCount: 0 }))}
        typedText={typedSite}
        onSelect={(site) => setValue('site', site, { shouldValidate: true })}
      />
    </Sheet>
  );
}
