import type {WebSocket} from 'ws';
import type {ClientMessage, ServerMessage} from '@/shared/api/types';
import type {Session} from './createSessions';

const TOKEN_INVALID_CLOSE_CODE = 4401;
const SESSION_REVOKED_CLOSE_CODE = 4403;

export type SocketHub = ReturnType<typeof createSocketHub>;

export function createSocketHub(
  authenticate: (accessToken: string) => Session | undefined,
) {
  const clients = new Map<WebSocket, {session: Session; revision: number}>();
  const sendMessage = (socket: WebSocket, message: ServerMessage) =>
    socket.send(JSON.stringify(message));

  function handleMessage(socket: WebSocket, message: ClientMessage) {
    if (message.type === 'ping') {
      return sendMessage(socket, {type: 'pong'});
    }
    const session = authenticate(message.access_token);
    if (!session) {
      return socket.close(TOKEN_INVALID_CLOSE_CODE);
    }
    const revision = session.account.getRevision();
    clients.set(socket, {session, revision});
    sendMessage(socket, {type: 'ready', revision});
  }

  return {
    addSocket(socket: WebSocket) {
      socket.on('close', () => clients.delete(socket));
      socket.on('message', data => {
        try {
          handleMessage(socket, JSON.parse(String(data)));
        } catch {
          socket.close(TOKEN_INVALID_CLOSE_CODE);
        }
      });
    },
    /** Sends no rows, so phones refetch. */
    publishChanges() {
      for (const [socket, client] of clients) {
        const revision = client.session.account.getRevision();
        if (revision > client.revision) {
          sendMessage(socket, {
            type: 'manifest:changed',
            from_revision: client.revision,
            revision,
            rows: null,
          });
          client.revision = revision;
        }
      }
    },
    closeSessionSockets(session: Session) {
      for (const [socket, client] of clients) {
        if (client.session === session) {
          socket.close(SESSION_REVOKED_CLOSE_CODE);
        }
      }
    },
  };
}
