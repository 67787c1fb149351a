import isEqual from 'fast-deep-equal';

import {
  applyFieldChanges,
  type ChangeStamp,
  type FieldVersion,
  getLaterTimestamp,
  touchEntity,
} from '@/domain/sync/fieldVersions';

import {
  type Container,
  CONTAINER_FIELD_GROUPS,
  type ContainerValues,
  containerValuesSchema,
  type SuggestedField,
  UNDECIDED_TITLE,
} from './container';

export interface NewContainer extends Partial<Omit<ContainerValues, 'deleted'>> {
  id: string;
  labelNo: string;
  site: string;
  manualFields?: readonly SuggestedField[];
  importKey?: string | null;
}

/** A container before and after one action. */
export interface ContainerRevision {
  before: Container;
  after: Container;
}

const DEFAULT_VALUES: Omit<ContainerValues, 'labelNo' | 'site'> = {
  title: '',
  docType: '',
  propertyName: '',
  yearFrom: null,
  yearTo: null,
  shelf: '',
  position: '',
  status: 'confirmed',
  undecidedReason: null,
  deleted: false,
};

/** Throws a `ZodError` when a value is invalid. */
export function createContainer(input: NewContainer, timestamp: string): Container {
  const values = containerValuesSchema.parse({ ...DEFAULT_VALUES, ...input });
  const hasDefaultTitle = values.status === 'undecided' && values.title === '';
  const isManual = (field: SuggestedField): boolean => input.manualFields?.includes(field) ?? false;
  const createVersion = (manual: boolean): FieldVersion => ({
    rev: 1,
    updatedAt: timestamp,
    manual,
  });

  return {
    id: input.id,
    ...values,
    title: hasDefaultTitle ? UNDECIDED_TITLE : values.title,
    importKey: input.importKey ?? null,
    lastSeenAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    rev: 1,
    fieldVersions: {
      labelNo: createVersion(true),
      title: createVersion(isManual('title') && !hasDefaultTitle),
      docType: createVersion(isManual('docType')),
      propertyName: createVersion(isManual('propertyName')),
      dateSpan: createVersion(isManual('dateSpan')),
      location: createVersion(true),
      status: createVersion(true),
      deleted: createVersion(true),
    },
  };
}

/** Returns `container` itself when nothing changes. Throws a `ZodError` when a value is invalid. */
export function changeContainer(
  container: Container,
  changes: Partial<ContainerValues>,
  stamp: ChangeStamp,
): Container {
  const requestedValues = { ...container, ...changes };
  if (requestedValues.status === 'confirmed') requestedValues.undecidedReason = null;
  const target = { ...container, ...containerValuesSchema.parse(requestedValues) };
  return applyFieldChanges(container, target, CONTAINER_FIELD_GROUPS, stamp);
}

export function markContainerSeen(container: Container, timestamp: string): Container {
  return {
    ...touchEntity(container, timestamp),
    lastSeenAt: getLaterTimestamp(container.lastSeenAt ?? timestamp, timestamp),
  };
}

/**
 * Reverts `revision` as a new change, in the groups whose version is still the one that it wrote.
 * Returns `container` itself when later changes have replaced them all.
 */
export function revertRevision(
  container: Container,
  { before, after }: ContainerRevision,
  timestamp: string,
): Container {
  const revertibleGroups = CONTAINER_FIELD_GROUPS.filter(({ name }) =>
    isEqual(container.fieldVersions[name], after.fieldVersions[name]),
  );
  return applyFieldChanges(container, before, revertibleGroups, {
    updatedAt: timestamp,
    manual: true,
  });
}
