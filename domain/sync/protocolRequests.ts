import { z } from 'zod';

import { idSchema } from '@/domain/validation/fieldSchemas';

import { ENTITY_TYPES } from './entities';
import {
  type Change,
  changeSchema,
  getEntityRev,
  MAX_PUSH_OP_COUNT,
  type OpResult,
  pullQuerySchema,
  type RejectionReason,
} from './protocol';
import { parseCursor, type SyncPosition } from './protocolCursor';
import { ProtocolError } from './protocolError';

export interface ParsedPush {
  databaseId: string;
  /** The payloads of the valid ops, in order. */
  changes: Change[];
  /** The reply's results, which hold once `changes` are committed. */
  results: OpResult[];
}

export interface ParsedPull {
  since: SyncPosition | undefined;
  limit: number;
}

const MAX_MESSAGE_LENGTH = 300;

const envelopeSchema = z.object({ databaseId: idSchema, ops: z.array(z.unknown()) });

/** A result is addressed by `id`, so an op without one invalidates the whole request. */
const identifiedOpsSchema = z.object({ ops: z.array(z.looseObject({ id: idSchema })) });

type IdentifiedOp = z.infer<typeof identifiedOpsSchema>['ops'][number];

function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join('; ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

function parseRequestPart<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new ProtocolError('invalid_request', formatIssues(parsed.error));
  return parsed.data;
}

function validateOp(op: IdentifiedOp): { result: OpResult; change?: Change } {
  const rejectOp = (reason: RejectionReason, message: string): { result: OpResult } => ({
    result: { id: op.id, status: 'rejected', reason, message },
  });

  if (!ENTITY_TYPES.some((entityType) => entityType === op.entityType)) {
    return rejectOp('unknown_entity_type', `entityType must be one of ${ENTITY_TYPES.join(', ')}`);
  }
  const parsed = changeSchema.safeParse(op);
  if (!parsed.success) return rejectOp('invalid_payload', formatIssues(parsed.error));

  const change = parsed.data;
  if (op.entityId !== change.payload.id) {
    return rejectOp('entity_id_mismatch', `entityId must equal payload.id, ${change.payload.id}`);
  }
  const expectedRev = getEntityRev(change.payload);
  if (op.rev !== expectedRev) return rejectOp('rev_mismatch', `rev must be ${expectedRev}`);
  return { result: { id: op.id, status: 'applied' }, change };
}

/** Throws a `ProtocolError` for a malformed envelope. An invalid op only gets a rejected result. */
export function parsePushRequest(body: unknown): ParsedPush {
  const { databaseId, ops } = parseRequestPart(envelopeSchema, body);
  if (ops.length > MAX_PUSH_OP_COUNT) {
    const message = `ops has ${ops.length} items; the maximum is ${MAX_PUSH_OP_COUNT}`;
    throw new ProtocolError('too_many_ops', message);
  }
  const validatedOps = parseRequestPart(identifiedOpsSchema, { ops }).ops.map(validateOp);
  return {
    databaseId,
    changes: validatedOps.flatMap(({ change }) => change ?? []),
    results: validatedOps.map(({ result }) => result),
  };
}

/** Throws a `ProtocolError` for an invalid `since` or `limit`. */
export function parsePullQuery(query: unknown): ParsedPull {
  const { since, limit } = parseRequestPart(pullQuerySchema, query);
  return { since: since === undefined ? undefined : parseCursor(since), limit };
}
