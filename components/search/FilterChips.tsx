import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldValues } from '@/hooks/useFieldValues';

import { Chip } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';

interface FilterChipsProps {
  field: 'site' | 'docType';
  onSelect: (value: string) => void;
}

const FIELD_ICONS = { site: 'location-outline', docType: 'document-text-outline' } as const;
const MAX_CHIP_COUNT = 5;

/** The most used values of a field as chips, and all of them in a sheet. */
export function FilterChips({ field, onSelect }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { data: valueCounts = [] } = useFieldValues(field);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mostUsedValues = [...valueCounts]
    .sort((left, right) => right.containerCount - left.containerCount)
    .slice(0, MAX_CHIP_COUNT);

  return (
    <>
      {mostUsedValues.map(({ value }) => (
        <Chip key={value} label={value} icon={FIELD_ICONS[field]} onPress={() => onSelect(value)} />
      ))}
      {valueCounts.length > MAX_CHIP_COUNT && (
        <Chip
          label={t(`search.moreValues.${field}`)}
          icon="ellipsis-horizontal"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ChoiceSheet
          title={t(`common.fields.${field}`)}
          choices={valueCounts.map(({ value, containerCount }) => ({
            value,
            title: value,
            subtitle: t('common.containerCount', { count: containerCount }),
          }))}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
