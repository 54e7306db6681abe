import type { Clock } from '@sumbi/api/server/lib/clock';

/** A running clock that a test can move. */
export class TestClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
