import { type ErrorCode, type ErrorReply, HTTP_STATUS_BY_ERROR_CODE } from './protocol';

/** A refusal of a whole request. Its message never quotes a key or record text. */
export class ProtocolError extends Error {
  readonly statusCode: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, message: string, databaseId?: string) {
    super(message);
    this.name = 'ProtocolError';
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
    this.reply = { code, message, databaseId };
  }
}
