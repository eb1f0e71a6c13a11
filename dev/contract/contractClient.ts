import {createHash, randomUUID} from 'node:crypto';
import {on, once} from 'node:events';
import axios from 'axios';
import {WebSocket} from 'ws';
import type {
  ClientMessage,
  LoginResponse,
  OutboxItem,
  OutboxResponse,
  ServerMessage,
  Snapshot,
} from '@/shared/api/types';
import {formatLocalDate} from '@/shared/format/createFormatter';
import {TEST_PASSWORD} from '../seed/accounts';

export const ORGANIZATION_CODE = 'CONTRACT';
export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');
export const MANIFEST_PATH = `/manifest?date=${formatLocalDate(new Date())}`;

/** Creates a client that resolves every status instead of throwing. */
export function createHttpClient(serverUrl: string, accessToken?: string) {
  return axios.create({
    baseURL: serverUrl,
    headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
    validateStatus: null,
    proxy: false,
  });
}

export const buildLogin = (username: string, password = TEST_PASSWORD) => ({
  organization_code: ORGANIZATION_CODE,
  username,
  password,
});

export async function openSocket(serverUrl: string, accessToken: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
  const messages = on(socket, 'message');
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  const sendMessage = (message: ClientMessage) =>
    socket.send(JSON.stringify(message));
  await once(socket, 'open');
  sendMessage({type: 'authenticate', access_token: accessToken});
  return {
    closeCode,
    sendMessage,
    readMessage: async (): Promise<ServerMessage> =>
      JSON.parse(String((await messages.next()).value?.[0])),
  };
}

export async function signIn(serverUrl: string, username: string) {
  const {data: login} = await createHttpClient(serverUrl).post<LoginResponse>(
    '/auth/login',
    buildLogin(username),
  );
  const http = createHttpClient(serverUrl, login.access_token);
  const getSnapshot = async () =>
    (await http.get<Snapshot>(MANIFEST_PATH)).data;
  const sendItems = async (items: object[]) =>
    (await http.post<OutboxResponse>('/outbox', {items})).data;

  async function buildItems(
    ...operations: Omit<OutboxItem, 'id' | 'base_revision'>[]
  ) {
    const {revision} = await getSnapshot();
    return operations.map(operation => ({
      ...operation,
      id: randomUUID(),
      base_revision: revision,
    }));
  }

  return {
    login,
    http,
    getSnapshot,
    buildItems,
    sendItems,
    /** Resolves each item's error code, or its status when it has none. */
    async sendOperations(...operations: Parameters<typeof buildItems>) {
      const {results} = await sendItems(await buildItems(...operations));
      return results.map(result => result.error_code ?? result.status);
    },
    uploadFile(
      id: string,
      bytes: Buffer,
      sha256 = createHash('sha256').update(bytes).digest('hex'),
    ) {
      const form = new FormData();
      form.append('id', id);
      form.append('sha256', sha256);
      form.append(
        'file',
        new Blob([new Uint8Array(bytes)], {type: 'application/pdf'}),
      );
      return http.post('/files', form);
    },
    openSocket: () => openSocket(serverUrl, login.access_token),
  };
}
