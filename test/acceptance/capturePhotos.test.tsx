import { screen } from '@testing-library/react-native';

import {
  fillField,
  getFieldValue,
  INVOICE_LINE,
  INVOICE_PAGE,
  LEASE_LINE,
  LEASE_PAGE,
  openRecord,
  openTab,
  photographPages,
  readRecords,
  startCapture,
  tap,
} from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { type RenderedApp, renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

async function renderCapture() {
  const app = await renderApp();
  await startCapture();
  return app;
}

async function saveAsUndecided() {
  await tap('Undecided for now');
  await tap('Other', 'radio');
  await tap('Save');
}

function interceptPrivateDatabase(app: RenderedApp, intercept: () => Promise<void>) {
  app.services.databases.interceptStatement = (_, name) =>
    name === 'private' ? intercept() : undefined;
}

describe('Save still works', () => {
  it('when the camera is denied, beside a button to system settings', async () => {
    const services = createTestServices();
    services.camera.permission.status = 'denied';
    const app = await renderApp({ services });
    await startCapture();
    await tap('Next');

    await tap('Open settings');
    await tap('Save');

    expect(services.system.openSettingsCount).toBe(1);
    expect(await readRecords(app)).toHaveLength(1);
  });

  it('when the photo cannot be written, after a toast', async () => {
    const app = await renderCapture();
    app.services.disk.isFull = true;

    await photographPages(app, LEASE_PAGE);
    await tap('Save');

    expect(screen.getByText('photo not saved')).toBeOnTheScreen();
    expect(await readRecords(app)).toHaveLength(1);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('disk I/O error'))],
    ['never answers', () => new Promise<void>(() => {})],
  ])('when private.db %s', async (_, intercept) => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE);
    interceptPrivateDatabase(app, intercept);

    await tap('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(await readRecords(app)).toMatchObject([{ lineTexts: [LEASE_LINE] }]);
  });
});

describe('reading', () => {
  it('keeps the photo and the fields when it fails', async () => {
    const app = await renderCapture();

    await photographPages(app, LEASE_PAGE, new Error('unreadable'));

    expect(screen.getByText('Could not read this photo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
    expect(getFieldValue('Heading')).toBe('建物賃貸借契約書');
  });

  it('says when a photo suggests nothing', async () => {
    const app = await renderCapture();

    await photographPages(app, '');

    expect(screen.getByText('Nothing to suggest from this photo')).toBeOnTheScreen();
  });

  it('applies to the saved record, not to the next draft, when it ends after Save', async () => {
    const app = await renderCapture();
    app.services.recognizer.pauseReads();
    await photographPages(app, LEASE_PAGE);
    await tap('Save');
    await tap('Next container');
    await tap(/Photos/, 'tab');

    await app.resumeReads();

    expect(await readRecords(app)).toMatchObject([{ title: '建物賃貸借契約書' }]);
    expect(getFieldValue('Heading')).toBe('');
  });

  it('resumes after a restart', async () => {
    const app = await renderCapture();
    app.services.recognizer.pauseReads();
    await photographPages(app, LEASE_PAGE);
    await tap('Save');

    await app.restartApp();

    expect(await readRecords(app)).toMatchObject([{ lineTexts: [LEASE_LINE] }]);
  });
});

describe('a suggestion', () => {
  it('is withdrawn with its only photo', async () => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE, INVOICE_PAGE);

    await tap('Photo 1');
    await tap('Remove photo');
    await tap('Remove');
    await tap('Close');
    await tap('Save');

    expect(await readRecords(app)).toMatchObject([
      { title: '請求書', yearFrom: '2026-05-20', lineTexts: [INVOICE_LINE] },
    ]);
  });

  it('uses the spelling of a property that the register already has', async () => {
    const app = await renderApp({
      seed: (register) => addContainer(register, { propertyName: 'グランメゾン桜坂' }),
    });
    await startCapture();

    await photographPages(app, '請求書\n物件名 グランメソン桜坂');

    expect(getFieldValue('Property')).toBe('グランメゾン桜坂');
  });

  it('that the user deleted does not return after Save', async () => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE);
    await tap(new RegExp(LEASE_LINE));
    await tap('Delete line');
    await tap('Save');

    await openRecord();
    await photographPages(app, LEASE_PAGE, INVOICE_PAGE);

    expect(await readRecords(app)).toMatchObject([{ lineTexts: [INVOICE_LINE] }]);
  });
});

describe('an undecided record', () => {
  it('keeps the photos and typed text, and no suggestion', async () => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE);
    await fillField('Property', 'メゾン青葉');

    await saveAsUndecided();

    expect(await readRecords(app)).toMatchObject([
      { title: '(undecided)', propertyName: 'メゾン青葉', yearFrom: null, lineTexts: [] },
    ]);
    expect(await app.services.photoStorage.listFileNames()).toHaveLength(1);
  });

  it('gets no suggestion from a read that ends after Save', async () => {
    const app = await renderCapture();
    app.services.recognizer.pauseReads();
    await photographPages(app, LEASE_PAGE);
    await saveAsUndecided();

    await app.resumeReads();

    expect(await readRecords(app)).toMatchObject([{ title: '(undecided)', lineTexts: [] }]);
  });

  it.each(['before', 'after'])('takes what is read %s it is confirmed', async (timing) => {
    const app = await renderCapture();
    if (timing === 'after') app.services.recognizer.pauseReads();
    await photographPages(app, LEASE_PAGE);
    await saveAsUndecided();
    await openRecord();

    await tap('Confirm');
    await tap('Confirm');
    await app.resumeReads();

    expect(await readRecords(app)).toMatchObject([
      { status: 'confirmed', title: '建物賃貸借契約書', lineTexts: [LEASE_LINE] },
    ]);
  });
});

describe('the draft', () => {
  it('survives a kill with its text and photos', async () => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE);
    await fillField('Heading', '青葉 契約一式');

    await app.restartApp();
    await openTab('Capture');

    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
    expect(getFieldValue('Heading')).toBe('青葉 契約一式');
    expect(getFieldValue('Property')).toBe('青葉ハイツ');
  });

  it('does not return, nor lose its photos, after a kill that follows Save', async () => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE);
    interceptPrivateDatabase(app, () => new Promise(() => {}));
    await tap('Save');
    app.services.databases.interceptStatement = null;

    await app.restartApp();
    await openTab('Capture');

    expect(screen.queryByText('Draft restored')).toBeNull();
    expect(await readRecords(app)).toMatchObject([{ lineTexts: [LEASE_LINE] }]);
    expect(await app.services.photoStorage.listFileNames()).toHaveLength(1);
  });

  it('is deleted with its photos by Start over', async () => {
    const app = await renderCapture();
    await photographPages(app, LEASE_PAGE);

    await tap('Start over');
    await tap('Discard');

    expect(getFieldValue('Number')).toBe('D-000001');
    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });
});
