import type { Clock } from '@/services/appServices';

/** Stands still until a test moves it, or until it is told to follow Jest's fake timers. */
export class FakeClock implements Clock {
  private baseTimeMs = Date.parse('2026-06-01T00:00:00.000Z');
  private getElapsedMs = () => 0;

  now() {
    return new Date(this.baseTimeMs + this.getElapsedMs());
  }

  setTime(isoTimestamp: string) {
    this.baseTimeMs = Date.parse(isoTimestamp) - this.getElapsedMs();
  }

  advanceTime(durationMs: number) {
    this.baseTimeMs += durationMs;
  }

  followFakeTimers() {
    this.baseTimeMs = this.now().getTime();
    const startTimeMs = jest.now();
    this.getElapsedMs = () => jest.now() - startTimeMs;
  }
}
