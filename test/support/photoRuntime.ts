import { createRuntimeLoader } from '@/services/appRuntime';
import { createPhotoLibrary } from '@/services/photos/createPhotoLibrary';

import { createTestServices, type TestServices } from './createTestServices';
import type { PageContent } from './fakes/FakeCamera';

/** Starts the real photo library on a fake device, without screens. */
export async function startPhotoRuntime(services: TestServices = createTestServices()) {
  const runtime = await createRuntimeLoader(services)();
  const photoLibrary = createPhotoLibrary(runtime);
  await photoLibrary.start();

  function addPage(containerId: string, page: PageContent) {
    services.camera.queuePage(page);
    return photoLibrary.addPhoto(containerId, () => services.camera.takePicture());
  }

  async function addAndReadPage(containerId: string, page: PageContent) {
    await addPage(containerId, page);
    await photoLibrary.processPendingPhotos();
  }

  return { ...runtime, services, photoLibrary, addPage, addAndReadPage };
}
