import {
  buildLogin,
  createHttpClient,
  MANIFEST_PATH,
  signIn,
} from './contractClient';
import {buildPlan, SERVER_STARTERS} from './servers';

describe.each(SERVER_STARTERS)('the %s server', (_name, startServer) => {
  let server, anonymous, driver;

  beforeAll(async () => {
    server = await startServer({driver: buildPlan()});
    anonymous = createHttpClient(server.url);
    driver = await signIn(server.url, 'driver');
  });
  afterAll(() => server.stop());

  const refreshSession = ({refresh_token}) =>
    anonymous.post('/auth/refresh', {refresh_token});

  test('login ignores case and surrounding spaces in the code and username', async () => {
    const response = await anonymous.post('/auth/login', {
      ...buildLogin(' DRIVER '),
      organization_code: ' contract ',
    });

    expect(response.data).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      driver: {
        id: driver.login.driver.id,
        display_name: 'driver',
        vehicle_id: 'Van 1',
      },
      organization: {
        id: expect.any(String),
        code: 'CONTRACT',
        name: 'Contract Freight',
        dispatch_phone: '+1 312 555 0100',
      },
    });
  });

  test('a wrong password gets 401, also for a disabled account', async () => {
    expect(
      await anonymous.post(
        '/auth/login',
        buildLogin('disabled', 'wrong password'),
      ),
    ).toMatchObject({status: 401, data: {error_code: 'invalid_credentials'}});
  });

  test('a disabled account gets 403 with the disabled flag', async () => {
    expect(
      await anonymous.post('/auth/login', buildLogin('disabled')),
    ).toMatchObject({
      status: 403,
      data: {error_code: 'account_disabled', disabled: true},
    });
  });

  test('a request without a token gets 401', async () => {
    expect(await anonymous.get(MANIFEST_PATH)).toMatchObject({
      status: 401,
      data: {error_code: 'invalid_token'},
    });
  });

  test('a refresh token works until its successor is presented', async () => {
    const {login} = await signIn(server.url, 'driver');
    await refreshSession(login);

    const repeated = await refreshSession(login);
    const successor = await refreshSession(repeated.data);
    const outdated = await refreshSession(login);

    expect([repeated.status, successor.status, outdated.status]).toEqual([
      200, 200, 401,
    ]);
  });

  test('logout ends the session and closes its socket with 4403', async () => {
    const {login, http, openSocket} = await signIn(server.url, 'driver');
    const socket = await openSocket();
    await socket.readMessage();

    await anonymous.post('/auth/logout', {
      refresh_token: login.refresh_token,
    });

    expect((await http.get(MANIFEST_PATH)).status).toBe(401);
    expect(await socket.closeCode).toBe(4403);
  });
});
