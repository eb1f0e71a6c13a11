import {buildDelivery} from '../seed/plan';
import {buildArrival} from '../testing/operationBuilders';
import {openSocket, signIn} from './contractClient';
import {buildPlan, SERVER_STARTERS} from './servers';

const stop = buildDelivery();

describe.each(SERVER_STARTERS)('the %s server', (_name, startServer) => {
  let server, driver;

  beforeAll(async () => {
    server = await startServer({driver: buildPlan([stop])});
    driver = await signIn(server.url, 'driver');
  });
  afterAll(() => server.stop());

  test('a socket reports the revision once it is authenticated', async () => {
    const {revision} = await driver.getSnapshot();
    const socket = await driver.openSocket();

    expect(await socket.readMessage()).toEqual({type: 'ready', revision});
  });

  test('a socket answers a ping', async () => {
    const socket = await driver.openSocket();
    await socket.readMessage();

    socket.sendMessage({type: 'ping'});

    expect(await socket.readMessage()).toEqual({type: 'pong'});
  });

  test('a socket announces a change', async () => {
    const socket = await driver.openSocket();
    const ready = await socket.readMessage();

    const {revision} = await driver.sendItems(
      await driver.buildItems(buildArrival(stop.id)),
    );

    expect(await socket.readMessage()).toMatchObject({
      type: 'manifest:changed',
      from_revision: ready.revision,
      revision,
    });
  });

  test('an invalid token closes the socket with 4401', async () => {
    const socket = await openSocket(server.url, 'invalid');

    expect(await socket.closeCode).toBe(4401);
  });
});
