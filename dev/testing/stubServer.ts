import type {InternalAxiosRequestConfig} from 'axios';
import type {OutboxItem, ServerMessage} from '@/shared/api/types';
import type {SocketListener} from '@/shared/platform';
import {createFakeNetwork} from '../fakes/fakeNetwork';
import {buildSnapshot} from './builders';

interface StubResponse {
  status: number;
  data?: unknown;
}

type StubHandler = (
  config: InternalAxiosRequestConfig,
) => StubResponse | Promise<StubResponse>;

export function buildErrorResponse(
  status: number,
  errorCode: string,
  disabled?: boolean,
): StubResponse {
  return {status, data: {error_code: errorCode, message: errorCode, disabled}};
}

/** Never answers: the request ends only when the client aborts it. */
export const hangUntilAborted: StubHandler = config =>
  new Promise((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () =>
      reject(new Error('aborted')),
    );
  });

export function parseItems(config: InternalAxiosRequestConfig): OutboxItem[] {
  return JSON.parse(config.data).items;
}

/** An in-process server that accepts everything until a test replaces a handler. The username is the driver's id. */
export function createStubServer() {
  const requests: InternalAxiosRequestConfig[] = [];
  const sockets: {
    listener: SocketListener;
    sentMessages: unknown[];
    isClosed: boolean;
  }[] = [];
  const state = {snapshot: buildSnapshot(), tokenGeneration: 1};
  const buildTokens = () => ({
    access_token: `access-${state.tokenGeneration}`,
    refresh_token: `refresh-${state.tokenGeneration}`,
  });

  const defaultHandlers = {
    '/auth/login': config => {
      state.snapshot.driver = {
        ...state.snapshot.driver,
        id: JSON.parse(config.data).username,
      };
      return {
        status: 200,
        data: {
          ...buildTokens(),
          driver: state.snapshot.driver,
          organization: state.snapshot.organization,
        },
      };
    },
    '/auth/refresh': () => {
      state.tokenGeneration += 1;
      return {status: 200, data: buildTokens()};
    },
    '/auth/logout': () => ({status: 204}),
    '/manifest': () => ({status: 200, data: JSON.stringify(state.snapshot)}),
    '/outbox': config => ({
      status: 200,
      data: {
        revision: state.snapshot.revision + 1,
        results: parseItems(config).map(({id}) => ({
          id,
          status: 'applied',
          error_code: null,
        })),
      },
    }),
    '/files': config => ({status: 200, data: {id: config.data.get('id')}}),
    '/pings': () => ({status: 200, data: {stored_count: 1}}),
  } satisfies Record<string, StubHandler>;
  type Route = keyof typeof defaultHandlers;
  const handlers: Record<Route, StubHandler> = {...defaultHandlers};

  const network = createFakeNetwork({
    async httpAdapter(config) {
      requests.push(config);
      const {status, data} = await handlers[config.url as Route](config);
      return {status, data, statusText: '', headers: {}, config};
    },
    openSocket(_url, listener) {
      const socket = {listener, sentMessages: [] as unknown[], isClosed: false};
      sockets.push(socket);
      return {
        send: text => socket.sentMessages.push(JSON.parse(text)),
        close() {
          socket.isClosed = true;
        },
      };
    },
  });

  return {
    state,
    network,
    handlers,
    defaultHandlers,
    requests,
    sockets,
    listRequests: (route: Route) =>
      requests.filter(config => config.url === route),
    pushMessage: (message: ServerMessage) =>
      sockets.at(-1)?.listener.onMessage(JSON.stringify(message)),
  };
}
