import type { ReactNode } from 'react';

import type { SearchRequest } from '@/services/search/searchContainers';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FilterChips } from './FilterChips';

interface FilterBarProps {
  request: SearchRequest;
  onChangeRequest: (request: SearchRequest) => void;
}

const FILTER_FIELDS = ['site', 'docType'] as const;

/** Active filters come first, and the key scrolls back to them, so that none is out of view. */
export function FilterBar({ request, onChangeRequest }: FilterBarProps): ReactNode {
  return (
    <ChipRow key={`${request.site}\n${request.docType}`}>
      {FILTER_FIELDS.map((field) => {
        const value = request[field];
        return value ? (
          <Chip
            key={field}
            label={value}
            icon="close"
            isActive
            onPress={() => onChangeRequest({ ...request, [field]: undefined })}
          />
        ) : null;
      })}
      {FILTER_FIELDS.filter((field) => !request[field]).map((field) => (
        <FilterChips
          key={field}
          field={field}
          onSelect={(value) => onChangeRequest({ ...request, [field]: value })}
        />
      ))}
    </ChipRow>
  );
}
