import {buildStop} from '../../../../dev/testing/builders';
import {buildArrival} from '../../../../dev/testing/operationBuilders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';

const changedRows = {
  work_orders: [],
  pieces: [],
  stops: [buildStop({note: 'Side door'})],
};

async function startConnectedPhone() {
  const phone = await startStubbedPhone();
  phone.server.sockets[0]?.listener.onOpen();
  phone.server.pushMessage({type: 'ready', revision: 1});
  await phone.flushPromises();
  phone.server.requests.length = 0;
  return phone;
}

test('the access token goes in the first socket message', async () => {
  const {server} = await startConnectedPhone();
  expect(server.sockets[0]?.sentMessages).toEqual([
    {type: 'authenticate', access_token: 'access-1'},
  ]);
});

test('a change that follows the stored revision is merged without a request', async () => {
  const phone = await startConnectedPhone();
  phone.server.pushMessage({
    type: 'manifest:changed',
    from_revision: 1,
    revision: 2,
    rows: changedRows,
  });
  await phone.flushPromises();
  expect({
    note: phone.getState().work.stops.get('stop')?.note,
    requests: phone.server.requests,
  }).toEqual({note: 'Side door', requests: []});
});

test.each([
  ['after a gap', {from_revision: 2, rows: changedRows}],
  ['without rows', {from_revision: 1, rows: null}],
  [
    'with an unknown row',
    {from_revision: 1, rows: {...changedRows, stops: [buildStop({id: 'new'})]}},
  ],
])('a change %s causes a refetch', async (_name, change) => {
  const phone = await startConnectedPhone();
  phone.server.pushMessage({type: 'manifest:changed', revision: 3, ...change});
  await phone.flushPromises();
  expect(phone.server.listRequests('/manifest')).toHaveLength(1);
});

describe('changes without rows during an outbox request', () => {
  async function startSendingPhone() {
    const phone = await startConnectedPhone();
    const {server} = phone;
    let sendResponse;
    server.handlers['/outbox'] = config =>
      new Promise(resolve => {
        sendResponse = () => resolve(server.defaultHandlers['/outbox'](config));
      });
    await phone.commitOperations(buildArrival());
    for (const revision of [2, 3]) {
      server.pushMessage({
        type: 'manifest:changed',
        from_revision: revision - 1,
        revision,
        rows: null,
      });
      await phone.flushPromises();
    }
    return {phone, sendResponse};
  }

  test('cause one refetch, after 5 s', async () => {
    const {phone} = await startSendingPhone();
    await phone.advanceSeconds(4);
    expect(phone.server.listRequests('/manifest')).toHaveLength(0);
    await phone.advanceSeconds(1);
    expect(phone.server.listRequests('/manifest')).toHaveLength(1);
  });

  test('cause the refetch as soon as the outbox is empty', async () => {
    const {phone, sendResponse} = await startSendingPhone();
    sendResponse();
    await phone.flushPromises();
    expect(phone.server.listRequests('/manifest')).toHaveLength(1);
  });
});

test('an unanswered heartbeat replaces the socket', async () => {
  const phone = await startConnectedPhone();
  await phone.advanceSeconds(25 + 10 + 1);
  expect(phone.server.sockets.map(socket => socket.isClosed)).toEqual([
    true,
    false,
  ]);
});

test('an answered heartbeat keeps the socket', async () => {
  const phone = await startConnectedPhone();
  await phone.advanceSeconds(25);
  phone.server.pushMessage({type: 'pong'});
  await phone.advanceSeconds(20);
  expect(phone.server.sockets.map(socket => socket.isClosed)).toEqual([false]);
});

test('returning to the foreground refetches', async () => {
  const phone = await startConnectedPhone();
  phone.platform.lifecycle.enterForeground();
  await phone.flushPromises();
  expect(phone.server.listRequests('/manifest')).toHaveLength(1);
});

test("midnight fetches the new date's manifest", async () => {
  const phone = await startStubbedPhone();
  const firstDate = phone.server.listRequests('/manifest')[0]?.params.date;
  phone.platform.clock.advanceTime(24 * 60 * 60 * 1000);
  await phone.flushPromises();
  expect(
    phone.server.listRequests('/manifest').at(-1)?.params.date > firstDate,
  ).toBe(true);
});

test('an offline cold start shows the stored manifest as offline', async () => {
  const phone = await startStubbedPhone();
  phone.server.network.setOnline(false);
  await phone.restartApp();
  expect({
    stopCount: phone.getState().work.stops.size,
    isOffline: phone.isOffline(),
  }).toEqual({stopCount: 1, isOffline: true});
});
