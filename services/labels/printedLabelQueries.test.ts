import fc from 'fast-check';

import { formatLabelNo } from '@/domain/labels/labelNo';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import type { Register } from '../register/registerTypes';
import { findFirstUnusedPrintedLabelNo, isPrintedAndUnused } from './printedLabelQueries';
import { recordPrintedRange } from './printedRangeCommands';

function printRange(register: Register, firstSerial: number, lastSerial: number) {
  const range = {
    firstLabelNo: formatLabelNo(firstSerial),
    lastLabelNo: formatLabelNo(lastSerial),
  };
  return register.write((transaction) => recordPrintedRange(transaction, range));
}

async function addDeletedContainer(register: Register, labelNo: string) {
  const container = await addContainer(register, { labelNo });
  await editContainer(register, container.id, { deleted: true });
}

describe('findFirstUnusedPrintedLabelNo', () => {
  it('finds nothing before any label is printed', async () => {
    const register = await createTestRegister();

    expect(await findFirstUnusedPrintedLabelNo(register.database)).toBeNull();
  });

  it('counts a number once when a live and a deleted record share it', async () => {
    const register = await createTestRegister();
    await printRange(register, 1, 2);
    await addDeletedContainer(register, 'D-000001');
    await addContainer(register, { labelNo: 'D-000001' });

    expect(await findFirstUnusedPrintedLabelNo(register.database)).toBe('D-000002');
  });

  it('finds the lowest unused number of any overlapping ranges', async () => {
    const serial = fc.integer({ min: 1, max: 12 });
    const ranges = fc.array(fc.tuple(serial, fc.nat(4)), { maxLength: 4 });
    const records = fc.uniqueArray(fc.tuple(serial, fc.boolean()), { selector: ([key]) => key });

    await fc.assert(
      fc.asyncProperty(ranges, records, async (printedRanges, savedRecords) => {
        const register = await createTestRegister();
        const unusedSerials = new Set<number>();
        for (const [firstSerial, extent] of printedRanges) {
          await printRange(register, firstSerial, firstSerial + extent);
          for (let index = 0; index <= extent; index++) unusedSerials.add(firstSerial + index);
        }
        for (const [savedSerial, isDeleted] of savedRecords) {
          const labelNo = formatLabelNo(savedSerial);
          if (isDeleted) await addDeletedContainer(register, labelNo);
          else await addContainer(register, { labelNo });
          unusedSerials.delete(savedSerial);
        }

        expect(await findFirstUnusedPrintedLabelNo(register.database)).toBe(
          unusedSerials.size > 0 ? formatLabelNo(Math.min(...unusedSerials)) : null,
        );
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('isPrintedAndUnused', () => {
  it.each([
    ['is not printed', 'D-000009', false],
    ['belongs to a live record', 'D-000010', false],
    ['belongs to a deleted record', 'D-000011', false],
    ['ends the printed range', 'D-000012', true],
  ])('answers for a number that %s', async (_description, labelNo, expectedAnswer) => {
    const register = await createTestRegister();
    await printRange(register, 10, 12);
    await addContainer(register, { labelNo: 'D-000010' });
    await addDeletedContainer(register, 'D-000011');

    expect(await isPrintedAndUnused(register.database, labelNo)).toBe(expectedAnswer);
  });
});
