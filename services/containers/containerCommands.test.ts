import { getManualFields } from '@/domain/containers/container';
import { changeContainer, markContainerSeen } from '@/domain/containers/containerChanges';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { mergeEntityBatch } from '../register/mergeEntityBatch';
import { markContainersSeen, transformContainers, undoRevisions } from './containerCommands';
import { LabelNoInUseError } from './containerErrors';
import { countLiveContainers, findContainerById } from './containerQueries';

let register;
beforeEach(async () => {
  register = await createTestRegister();
});

const readContainer = (container) => findContainerById(register.database, container.id);

describe('insertContainer', () => {
  it('stores a container that reads back unchanged', async () => {
    const container = await addContainer(register, { title: `'); DROP TABLE containers; -- 📦` });

    expect(await readContainer(container)).toEqual(container);
  });

  it.each([
    [{ site: '　' }, 'required'],
    [{ labelNo: 'D-123' }, 'invalidLabelNo'],
    [{ title: 'あ'.repeat(201) }, 'tooLong'],
    [{ title: 'a\0b' }, 'invalidCharacter'],
    [{ yearFrom: '2026-02-30' }, 'invalidDate'],
    [{ yearFrom: '2026-05-20', yearTo: '2025-05-20' }, 'reversedDateSpan'],
    [{ status: 'undecided' }, 'reasonMismatch'],
  ])('refuses invalid values %#', async (values, expectedCode) => {
    await expect(addContainer(register, values)).rejects.toThrow(expectedCode);
  });

  it('counts a surrogate pair as one character', async () => {
    const container = await addContainer(register, { title: '𠮷'.repeat(200) });

    expect(container.title).toBe('𠮷'.repeat(200));
  });

  it('gives an undecided container the default title', async () => {
    const container = await addContainer(register, {
      status: 'undecided',
      undecidedReason: 'other',
    });

    expect(container.title).toBe('(undecided)');
  });

  it('saves one of two concurrent containers with the same number', async () => {
    const values = { labelNo: 'D-000123' };

    await Promise.allSettled([addContainer(register, values), addContainer(register, values)]);

    expect(await countLiveContainers(register.database)).toBe(1);
  });
});

describe('updateContainers', () => {
  it('raises the version of the changed fields only', async () => {
    const container = await addContainer(register, { title: '請求書' });

    await editContainer(register, container.id, { title: '請求書', shelf: '棚2' });

    const { fieldVersions } = await readContainer(container);
    expect([fieldVersions.title.rev, fieldVersions.location.rev]).toEqual([1, 2]);
  });

  it('makes an edited field manual', async () => {
    const container = await addContainer(register);

    await editContainer(register, container.id, { yearTo: '2026-05-20' });

    expect(getManualFields(await readContainer(container))).toEqual(['dateSpan']);
  });

  it('clears the reason when the status becomes confirmed', async () => {
    const container = await addContainer(register, {
      status: 'undecided',
      undecidedReason: 'other',
    });

    await editContainer(register, container.id, { status: 'confirmed' });

    expect((await readContainer(container)).undecidedReason).toBeNull();
  });

  it('refuses a number that another container has', async () => {
    await addContainer(register, { labelNo: 'D-000123' });
    const container = await addContainer(register);

    const edit = editContainer(register, container.id, { labelNo: 'D-000123' });

    await expect(edit).rejects.toBeInstanceOf(LabelNoInUseError);
  });

  it('refuses to restore a container whose number has been reused', async () => {
    const container = await addContainer(register);
    await editContainer(register, container.id, { deleted: true });
    await addContainer(register, { labelNo: container.labelNo });

    const restore = editContainer(register, container.id, { deleted: false });

    await expect(restore).rejects.toBeInstanceOf(LabelNoInUseError);
  });
});

it('keeps a manual field when recognition changes it', async () => {
  const container = await addContainer(register, { title: '青葉 一式', manualFields: ['title'] });

  await register.write((transaction) =>
    transformContainers(transaction, [container.id], (stored) =>
      changeContainer(
        stored,
        { title: '請求書' },
        { updatedAt: transaction.timestamp, manual: false },
      ),
    ),
  );

  expect((await readContainer(container)).title).toBe('青葉 一式');
});

it('sets the seen date without raising a field version', async () => {
  const container = await addContainer(register);

  await register.write((transaction) => markContainersSeen(transaction, [container.id]));

  expect(await readContainer(container)).toMatchObject({
    lastSeenAt: '2026-05-20T00:00:01.000Z',
    fieldVersions: container.fieldVersions,
  });
});

describe('undoRevisions', () => {
  it('reverts the action and keeps a later edit of another field', async () => {
    const container = await addContainer(register, { shelf: '棚1' });
    const revisions = await editContainer(register, container.id, { shelf: '棚2' });
    await editContainer(register, container.id, { title: '請求書' });

    await register.write((transaction) => undoRevisions(transaction, revisions));

    expect(await readContainer(container)).toMatchObject({ shelf: '棚1', title: '請求書' });
  });

  it('skips a field that has changed again', async () => {
    const container = await addContainer(register, { shelf: '棚1' });
    const revisions = await editContainer(register, container.id, { shelf: '棚2' });
    await editContainer(register, container.id, { shelf: '棚3' });

    const result = await register.write((transaction) => undoRevisions(transaction, revisions));

    expect(result).toEqual({ revertedCount: 0, skippedCount: 1 });
  });

  it('reverts an action that the server has sent back', async () => {
    const container = await addContainer(register, { shelf: '棚1' });
    const revisions = await editContainer(register, container.id, { shelf: '棚2' });
    const pulledContainer = markContainerSeen(revisions[0].after, '2026-05-21T00:00:00.000Z');
    await register.write((transaction) =>
      mergeEntityBatch(transaction, { container: [pulledContainer] }, 'remote'),
    );

    await register.write((transaction) => undoRevisions(transaction, revisions));

    expect((await readContainer(container)).shelf).toBe('棚1');
  });

  it('refuses to undo a delete after the number has been reused', async () => {
    const container = await addContainer(register);
    const revisions = await editContainer(register, container.id, { deleted: true });
    await addContainer(register, { labelNo: container.labelNo });

    const undo = register.write((transaction) => undoRevisions(transaction, revisions));

    await expect(undo).rejects.toBeInstanceOf(LabelNoInUseError);
  });
});
