import fc from 'fast-check';

import { type Container, CONTAINER_FIELD_GROUPS } from '@/domain/containers/container';
import { createContainer } from '@/domain/containers/containerChanges';

import { ENTITY_TYPES, type EntityByType, type EntityType } from './entities';
import type { FieldVersion } from './fieldVersions';
import { mergeEntity } from './mergeEntity';
import { ENTITY_SCHEMAS } from './protocol';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };
const ID = '00000000-0000-4000-8000-000000000001';
const OTHER_ID = '00000000-0000-4000-8000-000000000002';
const EARLIER = '2026-05-20T01:00:00.000Z';
const LATER = '2026-05-20T02:00:00.000Z';

function createRecordArbitrary<Shape>(shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> }) {
  return fc.record(shape, { noNullPrototype: true });
}

// Few distinct values, so that every tie-break is reached often.
const timestamp = fc.constantFrom(EARLIER, LATER);
const rev = fc.constantFrom(1, 2, Number.MAX_SAFE_INTEGER);
const requiredText = fc.constantFrom('a', 'a"', '棚', '𠮷', 'ｱ');
const text = fc.oneof(fc.constant(''), requiredText);
const version = createRecordArbitrary({ rev, updatedAt: timestamp, manual: fc.boolean() });

function createVersionsArbitrary(groupNames: string[]) {
  return createRecordArbitrary(Object.fromEntries(groupNames.map((name) => [name, version])));
}

const container = fc
  .tuple(
    createRecordArbitrary({
      id: fc.constant(ID),
      labelNo: fc.constantFrom('D-000001', 'D-000002'),
      title: text,
      docType: text,
      propertyName: text,
      site: requiredText,
      shelf: text,
      position: text,
      deleted: fc.boolean(),
      importKey: fc.option(requiredText),
      lastSeenAt: fc.option(timestamp),
      createdAt: timestamp,
      updatedAt: timestamp,
      rev,
      fieldVersions: createVersionsArbitrary(CONTAINER_FIELD_GROUPS.map(({ name }) => name)),
    }),
    fc.constantFrom(
      { yearFrom: null, yearTo: null },
      { yearFrom: '2001-04-01', yearTo: '2002-03-31' },
      { yearFrom: '2019-04-01', yearTo: null },
    ),
    fc.constantFrom(
      { status: 'confirmed', undecidedReason: null },
      { status: 'undecided', undecidedReason: 'other' },
      { status: 'undecided', undecidedReason: 'sealed_envelope' },
    ),
  )
  .map((parts) => Object.assign({}, ...parts));

const ENTITY_ARBITRARIES: Record<EntityType, fc.Arbitrary<unknown>> = {
  container,
  inventoryLine: createRecordArbitrary({
    id: fc.constant(ID),
    containerId: fc.constantFrom(ID, OTHER_ID),
    text: requiredText,
    sortOrder: fc.constantFrom(-1, 9, 10),
    deleted: fc.boolean(),
    updatedAt: timestamp,
    rev,
    fieldVersions: createVersionsArbitrary(['text', 'sortOrder', 'deleted']),
  }),
  printedLabelRange: createRecordArbitrary({
    id: fc.constant(ID),
    firstLabelNo: fc.constantFrom('D-000001', 'D-000024'),
    lastLabelNo: fc.constantFrom('D-000024', 'D-000048'),
    printedAt: timestamp,
  }),
};

describe.each(ENTITY_TYPES)('merging copies of one %s', (entityType) => {
  type Entity = EntityByType[EntityType];
  const schema = ENTITY_SCHEMAS[entityType];
  const entity = ENTITY_ARBITRARIES[entityType].map((copy): Entity => schema.parse(copy));
  const mergeCopies = (left: Entity, right: Entity) => mergeEntity(entityType, left, right);
  const assertProperty = (predicate: (first: Entity, second: Entity, third: Entity) => void) =>
    fc.assert(fc.property(entity, entity, entity, predicate), PROPERTY_OPTIONS);

  it('is commutative', () => {
    assertProperty((first, second) => {
      expect(mergeCopies(first, second)).toEqual(mergeCopies(second, first));
    });
  });

  it('is associative', () => {
    assertProperty((first, second, third) => {
      expect(mergeCopies(mergeCopies(first, second), third)).toEqual(
        mergeCopies(first, mergeCopies(second, third)),
      );
    });
  });

  it('is idempotent', () => {
    assertProperty((first) => {
      expect(mergeCopies(first, first)).toEqual(first);
    });
  });

  it('gives a valid entity', () => {
    assertProperty((first, second) => {
      expect(schema.safeParse(mergeCopies(first, second)).error).toBeUndefined();
    });
  });

  it('does not mutate its arguments', () => {
    assertProperty((first, second) => {
      const serializedCopies = JSON.stringify([first, second]);
      mergeCopies(first, second);
      expect(JSON.stringify([first, second])).toBe(serializedCopies);
    });
  });
});

describe('merging two containers', () => {
  const original = createContainer({ id: ID, labelNo: 'D-000001', site: '第一倉庫' }, EARLIER);

  function buildCopy(
    values: Partial<Container>,
    versions: Record<string, Partial<FieldVersion>> = {},
  ): Container {
    const changedVersions = Object.entries(versions).map(([name, version]) => [
      name,
      { rev: 2, updatedAt: EARLIER, manual: true, ...version },
    ]);
    const fieldVersions = { ...original.fieldVersions, ...Object.fromEntries(changedVersions) };
    return { ...original, ...values, fieldVersions };
  }

  it.each([
    ['a manual value to a higher rev', { manual: true }, { manual: false, rev: 9 }],
    ['a higher rev to a later updatedAt', { rev: 3 }, { rev: 2, updatedAt: LATER }],
    ['a later updatedAt to a greater value', { updatedAt: LATER }, { updatedAt: EARLIER }],
  ])('prefers %s', (_description, winningVersion, losingVersion) => {
    const winner = buildCopy({ title: 'A' }, { title: winningVersion });
    const loser = buildCopy({ title: 'B' }, { title: losingVersion });

    expect(mergeEntity('container', loser, winner)).toEqual(winner);
  });

  it.each([
    ['B', 'A'],
    ['ｱ', '𠮷'],
    ['a', 'a b'],
  ])('prefers %s to %s, by UTF-16 order of the JSON, when versions tie', (winningTitle, title) => {
    const merged = mergeEntity(
      'container',
      buildCopy({ title }),
      buildCopy({ title: winningTitle }),
    );

    expect(merged.title).toBe(winningTitle);
  });

  it('keeps concurrent changes to different groups', () => {
    const renamed = buildCopy({ title: '請求書' }, { title: {} });
    const moved = buildCopy({ shelf: '棚2' }, { location: {} });

    expect(mergeEntity('container', renamed, moved)).toMatchObject({
      title: '請求書',
      shelf: '棚2',
    });
  });

  it('takes a whole location from the later of two moves', () => {
    const earlierMove = buildCopy({ shelf: '棚2' }, { location: {} });
    const laterMove = buildCopy({ site: '本社書庫' }, { location: { updatedAt: LATER } });

    expect(mergeEntity('container', earlierMove, laterMove)).toEqual(laterMove);
  });

  it('does not let "seen" undo a delete', () => {
    const deleted = buildCopy({ deleted: true, rev: 2 }, { deleted: {} });
    const seen = buildCopy({ lastSeenAt: LATER, updatedAt: LATER, rev: 5 });

    expect(mergeEntity('container', seen, deleted).deleted).toBe(true);
  });

  it.each([
    ['rev', 7, 2],
    ['updatedAt', LATER, EARLIER],
    ['lastSeenAt', LATER, EARLIER],
    ['lastSeenAt', EARLIER, null],
    ['importKey', 'row-1', null],
    ['createdAt', EARLIER, LATER],
  ])('takes the %s %s over %s', (field, expectedValue, otherValue) => {
    const left = buildCopy({ [field]: otherValue });
    const right = buildCopy({ [field]: expectedValue });

    expect(mergeEntity('container', left, right)).toEqual(right);
  });
});
