import type { BackgroundTask } from '@/services/appServices';

export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;
  private handler: (() => Promise<void>) | null = null;

  defineHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async schedule(): Promise<void> {
    this.isScheduled = true;
  }

  async cancel(): Promise<void> {
    this.isScheduled = false;
  }

  /** Runs the handler as the OS does: only while the task is scheduled. */
  async trigger(): Promise<void> {
    if (this.isScheduled) await this.handler?.();
  }
}
