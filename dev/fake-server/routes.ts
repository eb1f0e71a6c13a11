import {createHash} from 'node:crypto';
import {MAX_OUTBOX_BATCH_ITEMS, MAX_PING_BATCH_SIZE} from '@/shared/api/limits';
import type {LocationPing, LoginRequest, OutboxItem} from '@/shared/api/types';
import {TEST_PASSWORD} from '../seed/accounts';
import type {FakeAccount} from './createFakeAccounts';
import type {Session, Sessions} from './createSessions';
import type {SocketHub} from './createSocketHub';
import {SWITCHES_PATH, type FakeServerSwitches} from './switches';

export interface ServerContext {
  accounts: FakeAccount[];
  sessions: Sessions;
  socketHub: SocketHub;
  switches: FakeServerSwitches;
  authenticate(accessToken?: string): Session | undefined;
}

const readJson = <Body>(request: Request) => request.json() as Promise<Body>;
const readRefreshToken = async (request: Request) =>
  (await readJson<{refresh_token: string}>(request)).refresh_token;

export const respondWithError = (
  status: number,
  code: string,
  message: string,
) =>
  Response.json(
    {
      error_code: code,
      message,
      ...(code === 'account_disabled' && {disabled: true}),
    },
    {status},
  );
const respondWithInvalidToken = () =>
  respondWithError(401, 'invalid_token', 'The token is invalid or expired');
const respondWithLimit = (field: string, limit: number) =>
  respondWithError(
    422,
    'limit_exceeded',
    `${field} holds more than ${limit} entries`,
  );

function logIn({accounts, sessions}: ServerContext, login: LoginRequest) {
  const account = accounts.find(
    ({organization, username}) =>
      organization.code.toLowerCase() ===
        login.organization_code.trim().toLowerCase() &&
      username === login.username.trim().toLowerCase(),
  );
  if (!account || login.password !== TEST_PASSWORD) {
    return respondWithError(401, 'invalid_credentials', 'Invalid credentials');
  }
  if (!account.isActive) {
    return respondWithError(403, 'account_disabled', 'Account disabled');
  }
  const {driver, organization} = account;
  return Response.json({
    ...sessions.startSession(account),
    driver,
    organization,
  });
}

function getManifest(account: FakeAccount, request: Request) {
  const date = new URL(request.url).searchParams.get('date') ?? '';
  if (!/^\d{4}-\d\d-\d\d$/.test(date)) {
    return respondWithError(422, 'invalid_request', 'date must be YYYY-MM-DD');
  }
  const headers = {
    ETag: `"${account.driver.id}:${date}:${account.getRevision()}"`,
  };
  return request.headers.get('If-None-Match') === headers.ETag
    ? new Response(null, {status: 304, headers})
    : Response.json(account.buildSnapshot(date), {headers});
}

async function storeFile({files}: FakeAccount, form: FormData) {
  const id = String(form.get('id'));
  const file = form.get('file') as Blob;
  const bytes = Buffer.from(await file.arrayBuffer());
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== form.get('sha256')) {
    return respondWithError(
      422,
      'hash_mismatch',
      'sha256 does not match the file',
    );
  }
  if ((files.get(id)?.sha256 ?? sha256) !== sha256) {
    return respondWithError(409, 'id_in_use', `File ${id} has other content`);
  }
  files.set(id, {sha256, bytes, mediaType: file.type});
  return Response.json({id, sha256, size_bytes: bytes.length});
}

async function routeDriverRequest(
  {socketHub}: ServerContext,
  account: FakeAccount,
  route: string,
  request: Request,
) {
  switch (route) {
    case 'GET /manifest':
      return getManifest(account, request);
    case 'POST /outbox': {
      const {items} = await readJson<{items: OutboxItem[]}>(request);
      if (items.length > MAX_OUTBOX_BATCH_ITEMS) {
        return respondWithLimit('items', MAX_OUTBOX_BATCH_ITEMS);
      }
      const results = items.map(account.applyItem);
      socketHub.publishChanges();
      return Response.json({revision: account.getRevision(), results});
    }
    case 'POST /files':
      // React Native's global types declare `formData()` with its own write-only class.
      return storeFile(
        account,
        (await request.formData()) as unknown as FormData,
      );
    case 'POST /pings': {
      const {pings} = await readJson<{pings: LocationPing[]}>(request);
      if (pings.length > MAX_PING_BATCH_SIZE) {
        return respondWithLimit('pings', MAX_PING_BATCH_SIZE);
      }
      const previousCount = account.pingIds.size;
      pings.forEach(ping => account.pingIds.add(ping.id));
      return Response.json({
        stored_count: account.pingIds.size - previousCount,
      });
    }
  }
  const file = account.files.get(route.replace('GET /files/', ''));
  return file
    ? new Response(new Uint8Array(file.bytes), {
        headers: {'Content-Type': file.mediaType},
      })
    : respondWithError(404, 'not_found', `Nothing at ${route}`);
}

export async function routeRequest(context: ServerContext, request: Request) {
  const {sessions, socketHub, switches} = context;
  const route = `${request.method} ${new URL(request.url).pathname}`;
  switch (route) {
    case 'GET /health':
      return Response.json({status: 'ok'});
    case `GET ${SWITCHES_PATH}`:
      return Response.json(switches);
    case `PATCH ${SWITCHES_PATH}`:
      return Response.json(Object.assign(switches, await request.json()));
    case 'POST /auth/login':
      return logIn(context, await readJson(request));
    case 'POST /auth/refresh': {
      const tokens = sessions.refreshSession(await readRefreshToken(request));
      return tokens && !switches.isUnauthorized
        ? Response.json(tokens)
        : respondWithInvalidToken();
    }
    case 'POST /auth/logout': {
      const session = sessions.findSession(
        'refresh',
        await readRefreshToken(request),
      );
      if (session) {
        sessions.endSession(session);
        socketHub.closeSessionSockets(session);
      }
      return new Response(null, {status: 204});
    }
  }
  const session = context.authenticate(
    request.headers.get('Authorization')?.replace('Bearer ', ''),
  );
  return session
    ? routeDriverRequest(context, session.account, route, request)
    : respondWithInvalidToken();
}
