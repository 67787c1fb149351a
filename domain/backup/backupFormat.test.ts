import { gunzipSync, gzipSync } from 'node:zlib';

import { VERSION_1_BYTES } from '@/test/support/backupFiles';

import { BackupFileError } from './backupFileError';
import { createBackupHeader, openBackup } from './backupFormat';
import { BACKUP_LIMITS } from './backupLimits';
import { createGzipLineWriter, readGzipLines } from './gzipLines';

const FILE_TEXT = gunzipSync(VERSION_1_BYTES).toString();
const HEADER_LINE = `${JSON.stringify(createBackupHeader('2026-05-25T03:00:00.000Z'))}\n`;
/** The signature, and the fields after it that the checksum does not cover. */
const GZIP_HEADER_SIZE = 10;

function readPages(fileBytes: Uint8Array) {
  return [...openBackup(fileBytes).pages].map(({ content }) => content);
}

function findProblem(fileBytes: Uint8Array) {
  try {
    readPages(fileBytes);
    return null;
  } catch (error) {
    if (error instanceof BackupFileError) return error.problem;
    throw error;
  }
}

it.each([
  ['an empty file', new Uint8Array()],
  ['a CSV file', Buffer.from('labelNo,title\r\n')],
  ['an empty archive', gzipSync('')],
  ['an archive of text', gzipSync('hello')],
  ['an archive of other JSON', gzipSync('{"format":"other","version":1}\n')],
])('refuses %s as not a backup', (_description, fileBytes) => {
  expect(findProblem(fileBytes)).toBe('notBackup');
});

it('refuses a newer version whatever follows its header', () => {
  const fileBytes = gzipSync('{"format":"tanafuda-backup","version":2}\n{"shelves":[]}\n');

  expect(findProblem(fileBytes)).toBe('newerVersion');
});

it.each([
  ['an invalid number', '"D-000002"', '"2"'],
  ['an unknown field', '"importKey":null', '"importKey":null,"ocrText":"x"'],
  ['broken JSON', '{"container":[', '{"container":'],
  ['an invalid creation time', '2026-05-25T03:00:00.000Z', 'yesterday'],
])('refuses a file with %s as damaged', (_description, original, replacement) => {
  expect(findProblem(gzipSync(FILE_TEXT.replace(original, replacement)))).toBe('damaged');
});

it('refuses a file that is cut at any byte as truncated', () => {
  const problems = new Set<string | null>();
  for (let size = 2; size < VERSION_1_BYTES.length; size++) {
    problems.add(findProblem(VERSION_1_BYTES.subarray(0, size)));
  }

  expect([...problems]).toEqual(['truncated']);
});

it('never reads other data from a file with one flipped bit', () => {
  const expectedPages = readPages(VERSION_1_BYTES);

  for (let index = GZIP_HEADER_SIZE; index < VERSION_1_BYTES.length; index++) {
    const fileBytes = Uint8Array.from(VERSION_1_BYTES);
    fileBytes[index]! ^= 1 << (index % 8);
    if (findProblem(fileBytes) === null) expect(readPages(fileBytes)).toEqual(expectedPages);
  }
});

it('refuses a small file that expands to an oversized line', () => {
  const padding = Buffer.alloc(BACKUP_LIMITS.lineSize + 1, ' ');

  const fileBytes = gzipSync(Buffer.concat([Buffer.from(HEADER_LINE), padding]), { level: 1 });

  expect(findProblem(fileBytes)).toBe('tooLarge');
});

it('keeps characters that straddle the chunks of a long line', async () => {
  const text = 'a棚📦'.repeat(50_001).slice(1);
  const chunks: Uint8Array[] = [];
  const writer = createGzipLineWriter(async (chunk) => void chunks.push(chunk));
  await writer.writeLine(text);
  await writer.finish();

  const lines = [...readGzipLines(Buffer.concat(chunks))];

  expect(lines.map(({ content }) => content)).toEqual([`${text}\n`]);
});
