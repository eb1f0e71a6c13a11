import {createDocumentInsert} from '@/entities/work/model/action';
import {buildDocument, buildSnapshot} from '../../../../dev/testing/builders';
import {buildArrival} from '../../../../dev/testing/operationBuilders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';
import {
  buildErrorResponse,
  parseItems,
} from '../../../../dev/testing/stubServer';

type StubbedPhone = Awaited<ReturnType<typeof startStubbedPhone>>;

const getSessionState = (phone: StubbedPhone) =>
  phone.getSession().store.getState();

function expireAccessToken({server}: StubbedPhone) {
  for (const route of ['/manifest', '/outbox'] as const) {
    server.handlers[route] = config =>
      config.headers.Authorization === 'Bearer access-1'
        ? buildErrorResponse(401, 'invalid_token')
        : server.defaultHandlers[route](config);
  }
}

/** Leaves one document and its page unsent, then signs out and reconnects. */
async function signOutWithUnsentDocument(phone: StubbedPhone) {
  phone.server.network.setOnline(false);
  const pageId = await phone
    .getCore()
    .fileRepository.saveBytes(new Uint8Array([1, 2, 3]), 'image/jpeg');
  await phone.commitOperations(
    createDocumentInsert(buildDocument({page_paths: [pageId]})),
  );
  await phone.getSession().signOut();
  phone.server.network.setOnline(true);
  return pageId;
}

describe('sign-in', () => {
  test.each([
    [buildErrorResponse(401, 'invalid_credentials'), 'invalid_credentials'],
    [buildErrorResponse(403, 'account_disabled', true), 'account_disabled'],
    [buildErrorResponse(429, 'too_many_attempts'), 'throttled'],
    [buildErrorResponse(503, 'database_unavailable'), 'server_error'],
    [{status: 200, data: '<html></html>'}, 'no_connection'],
  ])('reports %j as %s', async (response, expectedError) => {
    const phone = await startStubbedPhone();
    await phone.getSession().signOut();
    phone.server.handlers['/auth/login'] = () => response;
    expect(await phone.signIn('driver')).toBe(expectedError);
  });

  test('accepts the older snapshot of a restored server', async () => {
    const phone = await startStubbedPhone({revision: 9});
    await phone.getSession().signOut();
    phone.server.state.snapshot = buildSnapshot({revision: 2, stops: []});
    await phone.signIn('driver');
    expect(phone.getState().work.stops.size).toBe(0);
  });

  test('resends acknowledged entries that no snapshot has confirmed', async () => {
    const phone = await startStubbedPhone();
    await phone.commitOperations(buildArrival());
    await phone.getSession().signOut();
    await phone.signIn('driver');
    expect(phone.server.listRequests('/outbox')).toHaveLength(2);
  });
});

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests', async () => {
    const phone = await startStubbedPhone();
    phone.server.network.setOnline(false);
    await phone.commitOperations(buildArrival());
    expireAccessToken(phone);
    phone.server.network.setOnline(true);
    await phone.flushPromises();
    expect({
      refreshCount: phone.server.listRequests('/auth/refresh').length,
      pendingCount: phone.countPending(),
    }).toEqual({refreshCount: 1, pendingCount: 0});
  });

  test('ends the session when the refresh is refused', async () => {
    const phone = await startStubbedPhone();
    expireAccessToken(phone);
    phone.server.handlers['/auth/refresh'] = () =>
      buildErrorResponse(401, 'session_revoked');
    await phone.commitOperations(buildArrival());
    expect(getSessionState(phone)).toMatchObject({
      account: null,
      endReason: 'expired',
    });
  });

  test('keeps the session when the refresh fails with a server error', async () => {
    const phone = await startStubbedPhone();
    expireAccessToken(phone);
    phone.server.handlers['/auth/refresh'] = () =>
      buildErrorResponse(503, 'database_unavailable');
    await phone.commitOperations(buildArrival());
    expect(getSessionState(phone).account).not.toBeNull();
  });

  test('keeps presenting the stored refresh token while the keychain is locked', async () => {
    const phone = await startStubbedPhone();
    phone.platform.secureStorage.setLocked(true);
    phone.server.handlers['/manifest'] = () =>
      buildErrorResponse(401, 'invalid_token');
    await phone.getCore().syncEngine.syncNow();
    await phone.getCore().syncEngine.syncNow();
    expect(
      phone.server
        .listRequests('/auth/refresh')
        .map(config => JSON.parse(config.data).refresh_token),
    ).toEqual(['refresh-1', 'refresh-1']);
  });
});

test('a disabled account ends the session', async () => {
  const phone = await startStubbedPhone();
  phone.server.handlers['/outbox'] = () =>
    buildErrorResponse(403, 'account_disabled', true);
  await phone.commitOperations(buildArrival());
  expect(getSessionState(phone)).toMatchObject({
    account: null,
    endReason: 'disabled',
  });
});

test('a keychain session without its database is ignored, as after an iOS reinstall', async () => {
  const phone = await startStubbedPhone();
  await phone.platform.database.executeTransaction([
    {sql: 'DELETE FROM owner'},
  ]);
  await phone.restartApp();
  expect(getSessionState(phone).account).toBeNull();
});

test('the outbox resumes when the same driver signs in again', async () => {
  const phone = await startStubbedPhone();
  await signOutWithUnsentDocument(phone);
  await phone.signIn('driver');
  expect(phone.server.listRequests('/outbox')).toHaveLength(1);
});

describe('when another driver signs in', () => {
  test("the first driver's work is not sent", async () => {
    const phone = await startStubbedPhone();
    await signOutWithUnsentDocument(phone);
    await phone.signIn('other');
    expect([
      ...phone.server.listRequests('/files'),
      ...phone.server.listRequests('/outbox'),
    ]).toEqual([]);
  });

  test("the first driver's files remain only in the archive", async () => {
    const phone = await startStubbedPhone();
    const pageId = await signOutWithUnsentDocument(phone);
    await phone.signIn('other');
    expect(phone.platform.files.listAllPaths().sort()).toEqual([
      'archives/driver/archive.json',
      `archives/driver/files/${pageId}.jpg`,
    ]);
  });

  test("the first driver's manifest is wiped", async () => {
    const phone = await startStubbedPhone();
    await phone.getSession().signOut();
    phone.server.handlers['/manifest'] = () =>
      buildErrorResponse(503, 'database_unavailable');
    await phone.signIn('other');
    expect(phone.getState().work.stops.size).toBe(0);
  });

  test('the archive is counted for Settings', async () => {
    const phone = await startStubbedPhone();
    await signOutWithUnsentDocument(phone);
    await phone.signIn('other');
    expect(getSessionState(phone).archiveCount).toBe(1);
  });

  test('the archive is sent with its files when its driver returns', async () => {
    const phone = await startStubbedPhone();
    const pageId = await signOutWithUnsentDocument(phone);
    await phone.signIn('other');
    await phone.getSession().signOut();
    await phone.signIn('driver');
    expect(
      phone.server.listRequests('/outbox').flatMap(parseItems),
    ).toMatchObject([
      {payload: {page_paths: [pageId], upload_state: 'uploaded'}},
    ]);
  });

  test('a failed export refuses the sign-in and wipes nothing', async () => {
    const phone = await startStubbedPhone();
    await signOutWithUnsentDocument(phone);
    phone.platform.files.setDiskFull(true);
    expect(await phone.signIn('other')).toBe('storage_error');
    expect(
      await phone.platform.database.queryRows('SELECT id FROM outbox_item'),
    ).toHaveLength(1);
  });
});
