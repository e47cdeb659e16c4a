import { createWebSocketEventApi } from '../eventApi';

/** A socket that never reports its closing, like one on a dead connection. */
function openDeadSocket() {
  const socket = { close: jest.fn(), onmessage: null as ((event: { data: string }) => void) | null };
  const constructor = jest.spyOn(globalThis, 'WebSocket').mockReturnValue(socket as unknown as WebSocket);
  const eventApi = createWebSocketEventApi('https://api.etappe.example', (request) =>
    request('secret-token'),
  );
  const closeReason = eventApi.receiveEvents(jest.fn(), new AbortController().signal);
  return { socket, constructor, closeReason };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

test('connects with TLS and keeps the token out of the URL', () => {
  expect(openDeadSocket().constructor).toHaveBeenCalledWith('wss://api.etappe.example/events');
});

test('ends a connection 40 s after its last message', async () => {
  const { socket, closeReason } = openDeadSocket();
  socket.onmessage?.({ data: '{"type":"heartbeat"}' });

  jest.advanceTimersByTime(39_999);
  expect(socket.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  await expect(closeReason).resolves.toBe('disconnected');
});
