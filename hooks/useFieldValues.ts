import type { UseQueryResult } from '@tanstack/react-query';

import {
  countFieldValues,
  countShelves,
  type ValueCount,
} from '@/services/containers/fieldValueQueries';

import { useRegisterQuery } from './useRegisterQuery';

export function useFieldValues(
  field: 'site' | 'docType' | 'propertyName',
): UseQueryResult<ValueCount[]> {
  return useRegisterQuery(['fieldValues', field], (database) => countFieldValues(database, field));
}

export function useShelves(site: string): UseQueryResult<ValueCount[]> {
  return useRegisterQuery(['shelves', site], (database) => countShelves(database, site));
}
