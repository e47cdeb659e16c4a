import type { CloseReason, ServerEvent } from '@/api/eventApi';
import { MINUTE_MS } from '@/domain/dates';
import { createLiveUpdates } from '../liveUpdates';

interface Connection {
  sendEvent: (event: ServerEvent) => void;
  close: (reason: CloseReason) => void;
  signal: AbortSignal;
}

function startLiveUpdates() {
  const connections: Connection[] = [];
  const requestSync = jest.fn();
  const refetchGroup = jest.fn();
  const liveUpdates = createLiveUpdates({
    eventApi: {
      receiveEvents: (sendEvent, signal) =>
        new Promise((close) => connections.push({ sendEvent, close, signal })),
    },
    syncEngine: { requestSync, waitUntilIdle: () => Promise.resolve() },
    refetchGroup,
  });
  liveUpdates.connect();
  return { ...liveUpdates, connections, requestSync, refetchGroup };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { event: 'ready', syncCount: 1, refetchCount: 1 },
  { event: 'diary_changed', syncCount: 1, refetchCount: 0 },
  { event: 'group_changed', syncCount: 0, refetchCount: 1 },
  { event: 'heartbeat', syncCount: 0, refetchCount: 0 },
] as const)(
  '$event causes $syncCount syncs and $refetchCount group requests',
  ({ event, syncCount, refetchCount }) => {
    const { connections, requestSync, refetchGroup } = startLiveUpdates();

    connections[0]?.sendEvent(event);

    expect(requestSync).toHaveBeenCalledTimes(syncCount);
    expect(refetchGroup).toHaveBeenCalledTimes(refetchCount);
  },
);

test('reconnects after a delay', async () => {
  const { connections } = startLiveUpdates();

  connections[0]?.close('disconnected');

  await jest.advanceTimersByTimeAsync(500);
  expect(connections).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(connections).toHaveLength(2);
});

test('syncs after a refused token, which refreshes it', async () => {
  const { connections, requestSync } = startLiveUpdates();

  connections[0]?.close('unauthorized');
  await jest.advanceTimersByTimeAsync(0);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('does not reconnect after disconnect', async () => {
  const { connections, disconnect } = startLiveUpdates();

  disconnect();
  connections[0]?.close('disconnected');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(connections).toHaveLength(1);
});

test('keeps one connection at a time', () => {
  const { connections, connect } = startLiveUpdates();

  connect();

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});
