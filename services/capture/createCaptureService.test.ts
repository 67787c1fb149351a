import { startPhotoRuntime } from '@/test/support/photoRuntime';

import { createCaptureService } from './createCaptureService';

async function startService() {
  const runtime = await startPhotoRuntime();
  const restartService = () => createCaptureService(runtime, runtime.photoLibrary);
  return { ...runtime, captureService: restartService(), restartService };
}

it('restores every interrupted draft, the oldest first, and then starts a new one', async () => {
  const { captureService, restartService } = await startService();
  for (const labelNo of ['D-000007', 'D-000003']) {
    await captureService.storeDraft((await captureService.openScannedDraft({ labelNo })).draft);
  }

  const restarted = restartService();
  const opened = [
    await restarted.openDraft(),
    await restarted.openDraft(),
    await restarted.openDraft(),
  ];

  expect(opened.map(({ draft }) => draft.labelNoText)).toEqual(['D-000007', 'D-000003', null]);
});

it.each(['{"containerId":', '{"containerId":"a"}'])(
  'skips the damaged draft %s',
  async (draftJson) => {
    const { privateDatabase, captureService } = await startService();
    await privateDatabase.run('INSERT INTO capture_drafts VALUES (?, ?)', ['a', draftJson]);

    expect(await captureService.openDraft()).toMatchObject({ isRestored: false });
  },
);

it('does not store a draft again after it has been discarded', async () => {
  const { captureService, restartService } = await startService();
  const { draft } = await captureService.openDraft();
  await captureService.discardDraft(draft);

  await captureService.storeDraft(draft);

  expect(await restartService().openDraft()).toMatchObject({ isRestored: false });
});

it('prefers the location of a scanned label to the last one used', async () => {
  const { services, captureService } = await startService();
  await services.preferences.setItem('lastShelf', '棚3');

  const { draft } = await captureService.openScannedDraft({
    labelNo: 'D-000007',
    site: '第二倉庫',
  });

  expect(draft.location).toEqual({ site: '第二倉庫', shelf: '', position: '' });
});
