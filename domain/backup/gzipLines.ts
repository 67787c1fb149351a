// Not fflate, which the workbooks use: it does not verify the gzip checksum.
import { Deflate, Inflate, Z_BUF_ERROR } from 'pako';

import { BackupFileError } from './backupFileError';
import { assertWithinLimit } from './backupLimits';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const LINE_FEED = 0x0a;
/** Deflate expands at most about 1,000 times, which bounds the output of one step. */
const INPUT_CHUNK_SIZE = 16_384;
/** Higher levels take several times as long for a slightly smaller file. */
const COMPRESSION_LEVEL = 2;

export interface GzipLineWriter {
  /** `text` must not contain a line feed. */
  writeLine(text: string): Promise<void>;
  finish(): Promise<void>;
}

export function createGzipLineWriter(append: (bytes: Uint8Array) => Promise<void>): GzipLineWriter {
  const encoder = new TextEncoder();
  const deflater = new Deflate({ gzip: true, level: COMPRESSION_LEVEL });
  const outputChunks: Uint8Array[] = [];
  deflater.onData = (chunk): void => void outputChunks.push(chunk);
  let fileSize = 0;
  let uncompressedSize = 0;

  async function compress(bytes: Uint8Array, isLast: boolean): Promise<void> {
    uncompressedSize += bytes.length;
    assertWithinLimit('lineSize', bytes.length);
    assertWithinLimit('uncompressedSize', uncompressedSize);
    if (!deflater.push(bytes, isLast)) throw new Error(`Deflate failed: ${deflater.msg}`);
    for (const chunk of outputChunks.splice(0)) {
      fileSize += chunk.length;
      assertWithinLimit('fileSize', fileSize);
      await append(chunk);
    }
  }

  return {
    writeLine: (text) => compress(encoder.encode(`${text}\n`), false),
    finish: () => compress(new Uint8Array(), true),
  };
}

/** `fraction` is how much of the file has been read, from 0 to 1. */
export interface FilePart<Content> {
  content: Content;
  fraction: number;
}

/** The gzip checksum is verified in the last step, so earlier chunks may be corrupt. */
function* inflateChunks(fileBytes: Uint8Array): Generator<FilePart<Uint8Array>> {
  if (GZIP_SIGNATURE.some((byte, index) => fileBytes[index] !== byte)) {
    throw new BackupFileError('notBackup', 'the gzip signature is absent');
  }
  const inflater = new Inflate();
  const outputChunks: Uint8Array[] = [];
  inflater.onData = (chunk): void => void outputChunks.push(chunk);
  let uncompressedSize = 0;

  for (let start = 0; start < fileBytes.length; start += INPUT_CHUNK_SIZE) {
    const end = Math.min(start + INPUT_CHUNK_SIZE, fileBytes.length);
    if (!inflater.push(fileBytes.subarray(start, end), end === fileBytes.length)) {
      const problem = inflater.err === Z_BUF_ERROR ? 'truncated' : 'damaged';
      throw new BackupFileError(problem, `${inflater.msg} before byte ${end}`);
    }
    for (const chunk of outputChunks.splice(0)) {
      uncompressedSize += chunk.length;
      assertWithinLimit('uncompressedSize', uncompressedSize);
      yield { content: chunk, fraction: end / fileBytes.length };
    }
  }
}

function splitAfterLineFeeds(bytes: Uint8Array): Uint8Array[] {
  const segments: Uint8Array[] = [];
  for (let start = 0; start < bytes.length;) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, start);
    const end = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
    segments.push(bytes.subarray(start, end));
    start = end;
  }
  return segments;
}

/** Yields each line with its line feed, and holds only one in memory. Throws a `BackupFileError`. */
export function* readGzipLines(fileBytes: Uint8Array): Generator<FilePart<string>, undefined> {
  const decoder = new TextDecoder();
  let line = '';
  let lineSize = 0;

  for (const { content: chunk, fraction } of inflateChunks(fileBytes)) {
    for (const segment of splitAfterLineFeeds(chunk)) {
      lineSize += segment.length;
      assertWithinLimit('lineSize', lineSize);
      // A chunk can end inside a character.
      line += decoder.decode(segment, { stream: true });
      if (segment[segment.length - 1] === LINE_FEED) {
        yield { content: line, fraction };
        line = '';
        lineSize = 0;
      }
    }
  }
  if (lineSize > 0) yield { content: line, fraction: 1 };
}
