import type { Timestamp } from '@/domain/dates';

export interface Clock {
  now: () => Timestamp;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
