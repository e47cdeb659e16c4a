import { isConnectionError } from '@/api/apiError';
import type { Authorize } from '@/api/authorizer';
import type { CloseReason, EventApi, ServerEvent } from '@/api/eventApi';
import { runAsync } from '../runAsync';
import type { FakeAuthSession, FakeServer } from './fakeServer';
import type { SendFakeRequest } from './fakeTransport';
import { authenticateToken } from './sessions';

/** The token is checked only when connecting, and a connection ends only through its `signal`. */
export function createFakeEventApi(
  server: FakeServer,
  send: SendFakeRequest,
  authorize: Authorize,
): EventApi {
  return {
    receiveEvents: (onEvent, signal) =>
      authorize((accessToken) =>
        send(() => authenticateToken(server, accessToken)).then(
          ({ session }) =>
            signal.aborted ? 'disconnected' : openConnection(server, session, onEvent, signal),
          (error: unknown) => (isConnectionError(error) ? 'disconnected' : 'unauthorized'),
        ),
      ),
  };
}

function openConnection(
  server: FakeServer,
  session: FakeAuthSession,
  onEvent: (event: ServerEvent) => void,
  signal: AbortSignal,
): Promise<CloseReason> {
  const connection = { session, sendEvent: (event: ServerEvent) => void runAsync(() => onEvent(event)) };
  server.connections.add(connection);
  connection.sendEvent('ready');
  return new Promise((resolve) => {
    signal.addEventListener('abort', () => {
      server.connections.delete(connection);
      resolve('disconnected');
    });
  });
}
