import type { ApiTypes } from './apiTypes';
import type { Authorize } from './authorizer';

export type ServerEvent = ApiTypes['ServerMessage']['type'];
export type CloseReason = 'unauthorized' | 'disconnected';

export interface EventApi {
  /** Opens one connection and resolves when it ends, which aborting `signal` also does. Never rejects. */
  receiveEvents: (onEvent: (event: ServerEvent) => void, signal: AbortSignal) => Promise<CloseReason>;
}

const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. */
const HEARTBEAT_TIMEOUT_MS = 40_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export function createWebSocketEventApi(apiUrl: string, authorize: Authorize): EventApi {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  return {
    receiveEvents: (onEvent, signal) =>
      authorize((accessToken) => readSocket(socketUrl, { accessToken }, onEvent, signal)),
  };
}

function readSocket(
  url: string,
  firstMessage: ApiTypes['ClientMessage'],
  onEvent: (event: ServerEvent) => void,
  signal: AbortSignal,
): Promise<CloseReason> {
  return new Promise((resolve) => {
    const socket = new WebSocket(url);
    let timer = setTimeout(disconnect, CONNECT_TIMEOUT_MS);

    // Does not wait for the close event, which a dead connection delays by minutes.
    function disconnect(): void {
      clearTimeout(timer);
      resolve('disconnected');
      socket.onmessage = null;
      socket.close();
    }

    signal.addEventListener('abort', disconnect);
    socket.onopen = () => socket.send(JSON.stringify(firstMessage));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      clearTimeout(timer);
      timer = setTimeout(disconnect, HEARTBEAT_TIMEOUT_MS);
      onEvent((JSON.parse(data) as ApiTypes['ServerMessage']).type);
    };
    socket.onclose = ({ code }) => {
      clearTimeout(timer);
      resolve(code === UNAUTHORIZED_CLOSE_CODE ? 'unauthorized' : 'disconnected');
    };
  });
}
