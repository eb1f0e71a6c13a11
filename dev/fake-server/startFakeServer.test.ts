import {
  buildLogin,
  createHttpClient,
  MANIFEST_PATH,
  ORGANIZATION_CODE,
  signIn,
} from '../contract/contractClient';
import {ORGANIZATIONS} from '../seed/accounts';
import {startFakeServer} from './startFakeServer';
import {SWITCHES_PATH} from './switches';

let server, driver;

beforeEach(async () => {
  server = await startFakeServer({
    port: 0,
    organizations: [{...ORGANIZATIONS[0], code: ORGANIZATION_CODE}],
    plansByUsername: {},
  });
  driver = await signIn(server.url, 'amoreno');
});
afterEach(() => server.stop());

const updateSwitches = changes => driver.http.patch(SWITCHES_PATH, changes);

test('the offline switch cuts requests and sockets until it is turned off', async () => {
  const socket = await driver.openSocket();

  await updateSwitches({isOffline: true});
  await expect(driver.http.get(MANIFEST_PATH)).rejects.toThrow();
  expect(await socket.closeCode).toBe(1006);

  await updateSwitches({isOffline: false});
  expect((await driver.http.get(MANIFEST_PATH)).status).toBe(200);
});

test('the 401 switch refuses both tokens but not a login', async () => {
  const anonymous = createHttpClient(server.url);

  await updateSwitches({isUnauthorized: true});

  expect((await driver.http.get(MANIFEST_PATH)).status).toBe(401);
  expect((await anonymous.post('/auth/refresh', driver.login)).status).toBe(
    401,
  );
  expect(
    (await anonymous.post('/auth/login', buildLogin('amoreno'))).status,
  ).toBe(200);
});

test('the latency switch delays responses', async () => {
  await updateSwitches({latencyMs: 60_000});

  await expect(driver.http.get(MANIFEST_PATH, {timeout: 50})).rejects.toThrow(
    'timeout',
  );
});
