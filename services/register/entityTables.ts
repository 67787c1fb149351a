import type { EntityByType, EntityType } from '@/domain/sync/entities';

import { insertRows, JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor, SqlValue } from '../database/sqlTypes';

interface EntityTable<Entity> {
  name: string;
  columns: readonly (keyof Entity & string)[];
}

const ENTITY_TABLES: { [Type in EntityType]: EntityTable<EntityByType[Type]> } = {
  container: {
    name: 'containers',
    columns: [
      'id',
      'labelNo',
      'title',
      'docType',
      'propertyName',
      'yearFrom',
      'yearTo',
      'site',
      'shelf',
      'position',
      'status',
      'undecidedReason',
      'deleted',
      'importKey',
      'lastSeenAt',
      'createdAt',
      'updatedAt',
      'rev',
      'fieldVersions',
    ],
  },
  inventoryLine: {
    name: 'inventory_lines',
    columns: [
      'id',
      'containerId',
      'text',
      'sortOrder',
      'deleted',
      'updatedAt',
      'rev',
      'fieldVersions',
    ],
  },
  printedLabelRange: {
    name: 'printed_label_ranges',
    columns: ['id', 'firstLabelNo', 'lastLabelNo', 'printedAt'],
  },
};

const ENTITY_PAGE_SIZE = 1000;

function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** The inverse of `encodeValue`. Rows were validated when written, so they are not parsed again. */
function decodeRow<Entity>(row: Record<string, SqlValue>): Entity {
  if (typeof row.fieldVersions !== 'string') return row as Entity;
  const fieldVersions: unknown = JSON.parse(row.fieldVersions);
  return { ...row, deleted: row.deleted === 1, fieldVersions } as Entity;
}

export function getTableName(entityType: EntityType): string {
  return ENTITY_TABLES[entityType].name;
}

/** `clauses` is the SQL after the table name, for example `WHERE site = ? ORDER BY labelNo`. */
export async function selectEntities<Type extends EntityType>(
  executor: SqlExecutor,
  entityType: Type,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<EntityByType[Type][]> {
  const { name, columns } = ENTITY_TABLES[entityType];
  const rows = await executor.query<Record<string, SqlValue>>(
    `SELECT ${columns.join(', ')} FROM ${name} ${clauses}`,
    parameters,
  );
  return rows.map((row) => decodeRow<EntityByType[Type]>(row));
}

/** Includes tombstones. The order is unspecified. */
export function findEntitiesByIds<Type extends EntityType>(
  executor: SqlExecutor,
  entityType: Type,
  ids: readonly string[],
): Promise<EntityByType[Type][]> {
  return selectEntities(executor, entityType, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Passes every entity of a type, tombstones too, to `handlePage`, in insertion order. */
export async function forEachEntityPage<Type extends EntityType>(
  executor: SqlExecutor,
  entityType: Type,
  handlePage: (entities: EntityByType[Type][]) => Promise<void>,
): Promise<void> {
  const clauses = `
    WHERE rowid > coalesce((SELECT rowid FROM ${getTableName(entityType)} WHERE id = ?), 0)
    ORDER BY rowid LIMIT ${ENTITY_PAGE_SIZE}`;
  let lastId = '';
  for (;;) {
    const entities = await selectEntities(executor, entityType, clauses, [lastId]);
    const lastEntity = entities.at(-1);
    if (!lastEntity) return;
    await handlePage(entities);
    lastId = lastEntity.id;
  }
}

/** Writes the rows alone. Features call `RegisterTransaction.storeEntities`. */
export function upsertEntities<Type extends EntityType>(
  executor: SqlExecutor,
  entityType: Type,
  entities: readonly EntityByType[Type][],
): Promise<void> {
  const { name, columns }: EntityTable<EntityByType[Type]> = ENTITY_TABLES[entityType];
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return insertRows(
    executor,
    {
      prefix: `INSERT INTO ${name} (${columns.join(', ')})`,
      suffix: `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    },
    entities.map((entity) => columns.map((column) => encodeValue(entity[column]))),
  );
}
