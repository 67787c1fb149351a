import type { RecognitionMethod, Recognizer } from '@/services/appServices';

import type { PageContent } from './FakeCamera';

export class FakeRecognizer implements Recognizer {
  method: RecognitionMethod = 'standard';
  warmUpCount = 0;
  readonly readUris: string[] = [];
  /** The resolvers of the reads in progress, or `null` while reads complete immediately. */
  private pausedReads: (() => void)[] | null = null;

  constructor(private readonly imagesByUri: Map<string, PageContent>) {}

  getMethod() {
    return this.method;
  }

  async warmUp() {
    this.warmUpCount += 1;
  }

  async read(uri: string) {
    this.readUris.push(uri);
    const content = this.imagesByUri.get(uri) ?? new Error(`No image exists at uri ${uri}`);
    const { pausedReads } = this;
    if (pausedReads) await new Promise<void>((resolve) => pausedReads.push(resolve));
    if (typeof content !== 'string') throw content;
    return content;
  }

  /** Keeps every later read pending until `resumeReads`. */
  pauseReads() {
    this.pausedReads ??= [];
  }

  resumeReads() {
    this.pausedReads?.forEach((resolve) => resolve());
    this.pausedReads = null;
  }

  /** Leaves the paused reads pending forever, as when the process is killed. */
  discardPausedReads() {
    this.pausedReads = null;
  }
}
