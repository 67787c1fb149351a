import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { MAX_PUSH_BODY_BYTES } from '@/domain/sync/protocol';
import { ProtocolError } from '@/domain/sync/protocolError';

import { DatabaseRequestError } from './database';

/** Every message is fixed here, because a parser's own can quote the request. */
function convertToProtocolError(error: FastifyError): ProtocolError {
  if (error instanceof ProtocolError) return error;
  if (error instanceof DatabaseRequestError) {
    return new ProtocolError('database_unavailable', 'The database is unavailable; retry later');
  }
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ProtocolError('body_too_large', `The body exceeds ${MAX_PUSH_BODY_BYTES} bytes`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new ProtocolError('unsupported_media_type', 'Content-Type must be application/json');
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new ProtocolError('invalid_json', 'The body is not valid JSON');
    default:
      return error.statusCode !== undefined && error.statusCode < 500
        ? new ProtocolError('invalid_request', `The request is malformed (${error.code})`)
        : new ProtocolError('internal_error', 'The server failed; its log has the cause');
  }
}

export function sendErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, reply: body } = convertToProtocolError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  else request.log.info({ code: body.code }, 'request refused');

  if (body.code === 'unauthorized') reply.header('WWW-Authenticate', 'Bearer');
  // Fastify would close the connection, and a client still uploading would see only a reset.
  if (body.code === 'body_too_large') reply.removeHeader('Connection');
  reply.status(statusCode).header('Cache-Control', 'no-store').send(body);
}
