import { z } from 'zod';

import { containerSchema } from '@/domain/containers/container';
import { inventoryLineSchema } from '@/domain/containers/inventoryLine';
import { printedLabelRangeSchema } from '@/domain/labels/printedLabelRange';
import { idSchema, revSchema } from '@/domain/validation/fieldSchemas';

import type { EntityByType, EntityType } from './entities';

export const PROTOCOL_VERSION = 1;

export const MAX_PUSH_OP_COUNT = 500;

/** Fits `MAX_PUSH_OP_COUNT` of the largest containers with every character escaped as `\uXXXX`. */
export const MAX_PUSH_BODY_BYTES = 10 * 1024 * 1024;

/** The default and the maximum of the `limit` parameter of a pull. */
export const MAX_PULL_CHANGE_COUNT = 2000;

const MAX_CURSOR_LENGTH = 200;

export const ENTITY_SCHEMAS: { [Type in EntityType]: z.ZodType<EntityByType[Type]> } = {
  container: containerSchema,
  inventoryLine: inventoryLineSchema,
  printedLabelRange: printedLabelRangeSchema,
};

/** The `rev` of the op that carries `entity`. A printed label range is immutable, so it has 1. */
export function getEntityRev(entity: EntityByType[EntityType]): number {
  return 'rev' in entity ? entity.rev : 1;
}

export const pingReplySchema = z.object({
  // Not a literal, so that a client can tell another version from an invalid reply.
  protocolVersion: z.int().min(1),
  databaseId: idSchema,
});

export type PingReply = z.infer<typeof pingReplySchema>;

export const changeSchema = z.discriminatedUnion('entityType', [
  z.object({ entityType: z.literal('container'), payload: containerSchema }),
  z.object({ entityType: z.literal('inventoryLine'), payload: inventoryLineSchema }),
  z.object({ entityType: z.literal('printedLabelRange'), payload: printedLabelRangeSchema }),
]);

/** One whole entity with its type. */
export type Change = z.infer<typeof changeSchema>;

const [containerChangeSchema, lineChangeSchema, rangeChangeSchema] = changeSchema.options;
const opShape = { id: idSchema, entityId: idSchema, rev: revSchema };

export const pushOpSchema = z.discriminatedUnion('entityType', [
  containerChangeSchema.extend(opShape),
  lineChangeSchema.extend(opShape),
  rangeChangeSchema.extend(opShape),
]);

export type PushOp = z.infer<typeof pushOpSchema>;

export const pushRequestSchema = z.object({
  databaseId: idSchema,
  ops: z.array(pushOpSchema).max(MAX_PUSH_OP_COUNT),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;

const REJECTION_REASONS = [
  'unknown_entity_type',
  'invalid_payload',
  'entity_id_mismatch',
  'rev_mismatch',
] as const;

export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const opResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('applied') }),
  z.object({
    id: idSchema,
    status: z.literal('rejected'),
    reason: z.enum(REJECTION_REASONS),
    /** Technical English for developers. It names fields and never quotes their values. */
    message: z.string(),
  }),
]);

export type OpResult = z.infer<typeof opResultSchema>;

/** One result per op, in the order of the request. */
export const pushReplySchema = z.object({ results: z.array(opResultSchema) });

export type PushReply = z.infer<typeof pushReplySchema>;

/** Opaque to clients, which must URL-encode it. */
const cursorSchema = z.string().min(1).max(MAX_CURSOR_LENGTH);

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_CHANGE_COUNT).default(MAX_PULL_CHANGE_COUNT),
});

export const pullReplySchema = z.object({
  changes: z.array(changeSchema),
  nextCursor: cursorSchema,
  hasMore: z.boolean(),
  databaseId: idSchema,
});

export type PullReply = z.infer<typeof pullReplySchema>;

export const ERROR_CODES = [
  'invalid_json',
  'invalid_request',
  'invalid_cursor',
  'unauthorized',
  'not_found',
  'database_changed',
  'body_too_large',
  'too_many_ops',
  'unsupported_media_type',
  'internal_error',
  'database_unavailable',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_json: 400,
  invalid_request: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  not_found: 404,
  database_changed: 409,
  body_too_large: 413,
  too_many_ops: 413,
  unsupported_media_type: 415,
  internal_error: 500,
  database_unavailable: 503,
};

export const errorReplySchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  /**
   * The server's current id, with `database_changed` only. It equals the client's when the cursor
   * is ahead of the server, and the client must then start over all the same.
   */
  databaseId: idSchema.optional(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
