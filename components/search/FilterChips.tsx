import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldValues } from '@/hooks/useFieldValues';
import type { ValueCount } from '@/services/containers/fieldValueQueries';

import { Chip } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';

interface FilterChipsProps {
  field: 'site' | 'docType';
  selectedValue: string | null;
  onChange: (value: string | null) => void;
}

const FIELD_ICONS = { site: 'location-outline', docType: 'document-text-outline' } as const;
const MAX_CHIP_COUNT = 6;

/** The most used values in their given order, and the selected one even if nothing has it now. */
function selectChipValues(
  valueCounts: readonly ValueCount[],
  selectedValue: string | null,
): string[] {
  const mostUsed = [...valueCounts]
    .sort((left, right) => right.containerCount - left.containerCount)
    .slice(0, MAX_CHIP_COUNT);
  const values = valueCounts.filter((item) => mostUsed.includes(item)).map(({ value }) => value);
  return selectedValue === null || values.includes(selectedValue)
    ? values
    : [selectedValue, ...values];
}

/** The chips of one filter. Values that do not fit are in a sheet. */
export function FilterChips({ field, selectedValue, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { data: valueCounts = [] } = useFieldValues(field);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {selectChipValues(valueCounts, selectedValue).map((value) => (
        <Chip
          key={value}
          label={value}
          icon={FIELD_ICONS[field]}
          isActive={value === selectedValue}
          onPress={() => onChange(value === selectedValue ? null : value)}
        />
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
          selectedValue={selectedValue ?? undefined}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
