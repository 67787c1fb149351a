import type { ReactNode } from 'react';

import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import type { ValueCount } from '@/services/containers/fieldValueQueries';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface KnownValueChipsProps {
  knownValues: readonly ValueCount[] | undefined;
  typedText: string;
  onSelect: (value: string) => void;
}

const MAX_CHIP_COUNT = 20;

/** The neighbours of a known value, or the values that contain partly typed text. */
function selectOfferedValues(values: readonly string[], typedText: string): string[] {
  const selectedIndex = values.indexOf(typedText);
  if (selectedIndex !== -1) {
    const startIndex = values.length > MAX_CHIP_COUNT ? Math.max(0, selectedIndex - 1) : 0;
    return values.slice(startIndex, startIndex + MAX_CHIP_COUNT);
  }
  const term = normalizeSearchText(typedText);
  return values
    .filter((value) => normalizeSearchText(value).includes(term))
    .slice(0, MAX_CHIP_COUNT);
}

/** Offers the values that the register already has for a field. */
export function KnownValueChips({
  knownValues = [],
  typedText,
  onSelect,
}: KnownValueChipsProps): ReactNode {
  const values = knownValues.map(({ value }) => value).filter(Boolean);
  const offeredValues = selectOfferedValues(values, typedText.trim());
  if (offeredValues.length === 0) return null;
  return (
    <ChipRow>
      {offeredValues.map((value) => (
        <Chip
          key={value}
          label={value}
          isActive={value === typedText.trim()}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
