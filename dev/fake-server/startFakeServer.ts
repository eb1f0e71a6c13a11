import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {WebSocketServer} from 'ws';
import type {SeedOrganization} from '../seed/accounts';
import type {DayPlan} from '../seed/plan';
import {createFakeAccounts} from './createFakeAccounts';
import {createSessions} from './createSessions';
import {createSocketHub} from './createSocketHub';
import {respondWithError, routeRequest, type ServerContext} from './routes';
import {SWITCHES_PATH} from './switches';

const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PATCH',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, If-None-Match',
  'Access-Control-Expose-Headers': 'ETag',
  'Cache-Control': 'no-store',
};

interface FakeServerOptions {
  port: number;
  organizations: SeedOrganization[];
  plansByUsername: Record<string, DayPlan>;
}

async function createResponse(
  context: ServerContext,
  incoming: IncomingMessage,
) {
  if (incoming.method === 'OPTIONS') {
    return new Response(null, {status: 204});
  }
  try {
    const body = await buffer(incoming);
    const request = new Request(`http://localhost${incoming.url}`, {
      method: incoming.method,
      headers: incoming.headers as Record<string, string>,
      body: body.length > 0 ? new Uint8Array(body) : null,
    });
    return await routeRequest(context, request);
  } catch (error) {
    return respondWithError(400, 'malformed_request', String(error));
  }
}

/** Starts the in-memory server on loopback. Every driver's password is `TEST_PASSWORD`. */
export async function startFakeServer({
  port,
  organizations,
  plansByUsername,
}: FakeServerOptions) {
  const switches = {latencyMs: 0, isUnauthorized: false, isOffline: false};
  const sessions = createSessions();
  const authenticate = (accessToken?: string) =>
    switches.isUnauthorized
      ? undefined
      : sessions.findSession('access', accessToken);
  const socketHub = createSocketHub(authenticate);
  const accounts = organizations.flatMap(organization =>
    createFakeAccounts(organization, plansByUsername),
  );
  const context = {accounts, sessions, socketHub, switches, authenticate};

  async function handleRequest(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
  ) {
    if (incoming.url !== SWITCHES_PATH) {
      const delayMs = incoming.method === 'OPTIONS' ? 0 : switches.latencyMs;
      await setTimeout(delayMs, undefined, {ref: false});
      if (switches.isOffline) {
        return void outgoing.destroy();
      }
    }
    const response = await createResponse(context, incoming);
    outgoing.writeHead(response.status, {
      ...COMMON_HEADERS,
      ...Object.fromEntries(response.headers),
    });
    outgoing.end(Buffer.from(await response.arrayBuffer()));
    if (switches.isOffline || switches.isUnauthorized) {
      terminateSockets();
    }
  }

  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const socketServer = new WebSocketServer({server, path: '/ws'});
  const terminateSockets = () =>
    socketServer.clients.forEach(socket => socket.terminate());
  socketServer.on('connection', socket =>
    switches.isOffline ? socket.terminate() : socketHub.addSocket(socket),
  );

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      terminateSockets();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
