import { type PreviewServer, startPreviewServer } from './previewServer';

declare global {
  /** Jest passes state from globalSetup to globalTeardown only through globals. */
  var previewServer: PreviewServer | undefined;
}

export default async function setUpBrowserTests() {
  globalThis.previewServer = await startPreviewServer();
  process.env.TEST_PREVIEW_URL = globalThis.previewServer.url;
}
