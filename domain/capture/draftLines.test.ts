import { MAX_LINE_COUNT } from '@/domain/validation/limits';

import {
  changeDraftLine,
  createDraftLine,
  type DraftLine,
  mergeDraftLines,
  moveDraftLine,
  selectLiveLines,
} from './draftLines';

const LEASE = '建物賃貸借契約書 青葉ハイツ 302号室';
const INVOICE = '請求書 グランメゾン桜坂';

const getLiveTexts = (lines: DraftLine[]) => selectLiveLines(lines).map(({ text }) => text);

it('withdraws an untouched line that is no longer suggested', () => {
  const lines = mergeDraftLines([], [LEASE, INVOICE]);

  expect(getLiveTexts(mergeDraftLines(lines, [INVOICE]))).toEqual([INVOICE]);
});

it('does not suggest a line that the user typed in another width', () => {
  const typedLine = createDraftLine('typed', '建物賃貸借契約書　青葉ハイツ　３０２号室');

  expect(mergeDraftLines([typedLine], [LEASE])).toEqual([typedLine]);
});

it.each([
  ['deleted', { deleted: true }, []],
  ['rewritten', { text: '302 の契約' }, ['302 の契約']],
])('does not suggest a %s line again', (_, changes, expectedTexts) => {
  const lines = mergeDraftLines([], [LEASE]);

  const changedLines = changeDraftLine(lines, lines[0], changes);

  expect(getLiveTexts(mergeDraftLines(changedLines, [LEASE]))).toEqual(expectedTexts);
});

it('keeps the edit of a line that was withdrawn meanwhile', () => {
  const [line] = mergeDraftLines([], [LEASE]);

  expect(getLiveTexts(changeDraftLine([], line, { text: '302 の契約' }))).toEqual(['302 の契約']);
});

it('keeps the order that the user chose', () => {
  const lines = mergeDraftLines([], [LEASE, INVOICE]);

  const movedLines = moveDraftLine(lines, lines[1], 0);

  expect(getLiveTexts(mergeDraftLines(movedLines, [LEASE, INVOICE]))).toEqual([INVOICE, LEASE]);
});

it('suggests no line past the limit', () => {
  const lines = Array.from({ length: MAX_LINE_COUNT }, (_, index) =>
    createDraftLine(String(index), `Line ${index}`),
  );

  expect(mergeDraftLines(lines, [LEASE])).toHaveLength(MAX_LINE_COUNT);
});
