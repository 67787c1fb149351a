import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DetailTextField } from '@/domain/capture/detailFields';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface CandidateChipsProps {
  field: DetailTextField;
  candidates: readonly string[];
  currentText: string;
  onSelect: (value: string) => void;
}

/** The other values that the photos give for a field. */
export function CandidateChips({
  field,
  candidates,
  currentText,
  onSelect,
}: CandidateChipsProps): ReactNode {
  const { t } = useTranslation();
  const otherValues = candidates.filter((value) => value !== currentText);
  if (otherValues.length === 0) return null;
  return (
    <ChipRow>
      {otherValues.map((value) => (
        <Chip
          key={value}
          icon="sparkles-outline"
          label={value}
          accessibilityLabel={t('capture.details.useCandidate', {
            field: t(`common.fields.${field}`),
            value,
          })}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
