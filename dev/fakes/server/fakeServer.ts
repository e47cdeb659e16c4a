import type { Clock } from '@/services/platform/clock';

export type FakeServer = { clock: Clock };

export function createFakeServer(clock: Clock): FakeServer {
  return { clock };
}
