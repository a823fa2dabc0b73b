import type { Clock } from '@/src/services/clock';
import { add } from 'date-fns/add';

/** A clock that moves only when it is set or advanced. */
export class FakeClock implements Clock {
  private now: Date;

  constructor(instant: string) {
    this.now = new Date(instant);
  }

  getNow(): Date {
    return new Date(this.now);
  }

  setNow(instant: string): void {
    this.now = new Date(instant);
  }

  advanceTime(duration: Parameters<typeof add>[1]): void {
    this.now = add(this.now, duration);
  }
}
