import type { FastifyLoggerOptions } from 'fastify';

import { DatabaseRequestError } from './database';

function getStackFrames(error: Error): string {
  return error.stack?.split(error.message).at(-1)?.trim() ?? '';
}

/** Allow lists: a URL, a header or a library's error message can hold a key or record text. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({
    method: request.method,
    url: request.routeOptions.url,
    remoteAddress: request.ip,
  }),
  err: (error) => ({
    type: error.name,
    message: error instanceof DatabaseRequestError ? error.message : (error.code ?? error.name),
    stack: error.message === '' ? (error.stack ?? '') : getStackFrames(error),
  }),
};
