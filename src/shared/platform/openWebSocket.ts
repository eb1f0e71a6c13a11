import type {Socket, SocketListener} from './system';

const OPEN_READY_STATE = 1;
const ABNORMAL_CLOSE_CODE = 1006;

/** An event handler property, typed so that each runtime's own event classes are assignable. */
type EventHandler<Event> = {handleEvent(event: Event): void}['handleEvent'];

/** The members that React Native's, the browser's and the `ws` package's sockets share. */
interface StandardWebSocket {
  readonly readyState: number;
  onopen?: EventHandler<unknown> | null;
  onmessage?: EventHandler<{data?: unknown}> | null;
  onerror?: EventHandler<unknown> | null;
  onclose?: EventHandler<{code?: number}> | null;
  send(text: string): void;
  close(): void;
}

/** Implements `Network.openSocket`. Text sent while the socket is not open is dropped. */
export function openWebSocket(
  WebSocketClass: new (url: string) => StandardWebSocket,
  url: string,
  listener: SocketListener,
): Socket {
  const socket = new WebSocketClass(url);
  let isClosedByCaller = false;

  socket.onopen = () => {
    if (isClosedByCaller) {
      // Android ignores `close()` during the handshake and opens the socket anyway.
      socket.close();
    } else {
      listener.onOpen();
    }
  };
  socket.onmessage = ({data}) => {
    if (!isClosedByCaller && typeof data === 'string') {
      listener.onMessage(data);
    }
  };
  // A `close` event follows every `error` event, but `ws` throws if `error` has no handler.
  socket.onerror = () => {};
  socket.onclose = ({code}) => {
    if (!isClosedByCaller) {
      listener.onClose(code ?? ABNORMAL_CLOSE_CODE);
    }
  };

  return {
    send(text) {
      if (socket.readyState === OPEN_READY_STATE) {
        socket.send(text);
      }
    },
    close() {
      isClosedByCaller = true;
      socket.close();
    },
  };
}
