import type { EntityBatch } from '@/domain/sync/entities';

interface Edit {
  deviceIndex: number;
  previousValue: unknown;
  value: unknown;
}

type Entity = { id: string } & Record<string, unknown>;

/** What the users did, and what must therefore hold at the end. It knows nothing of the merge. */
export class EditLog {
  readonly createdIds = { container: [] as string[], inventoryLine: [] as string[] };
  private readonly editsByField = new Map<string, Edit[]>();
  private readonly lastSeenAtById = new Map<string, string>();

  recordEdit(deviceIndex: number, entity: Entity, field: string, value: unknown) {
    const key = `${entity.id}/${field}`;
    const edit = { deviceIndex, previousValue: entity[field], value };
    this.editsByField.set(key, [...(this.editsByField.get(key) ?? []), edit]);
  }

  recordSeen(containerId: string, timestamp: string) {
    const lastSeenAt = this.lastSeenAtById.get(containerId) ?? '';
    if (timestamp > lastSeenAt) this.lastSeenAtById.set(containerId, timestamp);
  }

  /** Describes each field of `entities` whose value the edits cannot explain. */
  findLostEdits({ container, inventoryLine }: Required<EntityBatch>) {
    const entityById = new Map<string, Entity>(
      [...container, ...inventoryLine].map((entity) => [entity.id, entity]),
    );
    const lostEdits = [...this.editsByField].flatMap(([key, edits]) => {
      const [id, field] = key.split('/');
      const value = entityById.get(id)?.[field];
      return listPermittedValues(edits).includes(value) ? [] : [{ key, value, edits }];
    });
    const lostSeenMarks = container.filter(
      ({ id, lastSeenAt }) => lastSeenAt !== (this.lastSeenAtById.get(id) ?? null),
    );
    return [...lostEdits, ...lostSeenMarks];
  }
}

/**
 * A field that one device changed keeps that device's last value. Among several devices any value
 * may win, except a text that someone saw and replaced: every text is written only once.
 */
function listPermittedValues(edits: Edit[]) {
  const values = edits.map((edit) => edit.value);
  if (new Set(edits.map((edit) => edit.deviceIndex)).size === 1) return values.slice(-1);
  const replacedValues = edits.map((edit) => edit.previousValue);
  return values.filter((value) => typeof value !== 'string' || !replacedValues.includes(value));
}
