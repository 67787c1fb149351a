import { countSheets, createFirstBatch, splitIntoSheets } from './labelBatch';
import { formatLabelNo } from './labelNo';

function listOddLabelNos(count: number) {
  return Array.from({ length: count }, (_, index) => formatLabelNo(2 * index + 1));
}

it.each([
  { labelCount: 1, skippedCount: 64, expectedSheetCount: 1 },
  { labelCount: 2, skippedCount: 64, expectedSheetCount: 2 },
  { labelCount: 65, skippedCount: 0, expectedSheetCount: 1 },
])(
  'puts $labelCount labels after $skippedCount peeled ones on $expectedSheetCount sheets',
  ({ labelCount, skippedCount, expectedSheetCount }) => {
    const batch = { labelNos: listOddLabelNos(labelCount), skippedCount };

    expect(countSheets(batch)).toBe(expectedSheetCount);
    expect(splitIntoSheets(batch)).toHaveLength(expectedSheetCount);
  },
);

it('skips peeled labels on the first sheet only', () => {
  const sheets = splitIntoSheets({ labelNos: listOddLabelNos(3), skippedCount: 64 });

  expect(sheets).toEqual([
    [...Array(64).fill(null), 'D-000001'],
    ['D-000003', 'D-000005'],
  ]);
});

it('limits a batch to 20 sheets, peeled labels included', () => {
  const labelNos = listOddLabelNos(2000);

  expect(createFirstBatch(labelNos, 7).labelNos).toEqual(labelNos.slice(0, 1293));
});
