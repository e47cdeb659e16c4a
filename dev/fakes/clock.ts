import { toTimestamp, type Timestamp } from '@/domain/dates';
import type { Clock } from '@/services/platform/clock';

export interface FakeClock extends Clock {
  setTime: (timestamp: Timestamp) => void;
  advanceTime: (durationMs: number) => void;
}

/** The default is Friday, 09:41 in Europe/Berlin. */
export function createFakeClock(startTime: Timestamp = '2027-01-08T08:41:00.000Z'): FakeClock {
  let epochMs = Date.parse(startTime);
  return {
    now: () => toTimestamp(epochMs),
    setTime(timestamp) {
      epochMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      epochMs += durationMs;
    },
  };
}
