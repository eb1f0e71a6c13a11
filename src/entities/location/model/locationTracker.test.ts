import {endRun, startRun} from '@/entities/work-order/model/runActions';
import {TEST_TIME} from '../../../../dev/testing/builders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';
import {buildErrorResponse} from '../../../../dev/testing/stubServer';

type StubbedPhone = Awaited<ReturnType<typeof startStubbedPhone>>;

const DEPOT = {lat: 41.8781, lng: -87.6298};
const NORTH_250_METERS = {lat: DEPOT.lat + 0.00225, lng: DEPOT.lng};

async function startRunningPhone() {
  const phone = await startStubbedPhone();
  phone.platform.location.setPosition(DEPOT);
  await phone.getCore().work.commit(startRun('work-order'));
  await phone.flushPromises();
  return phone;
}

function listPingSeconds({server}: StubbedPhone) {
  const pings = server
    .listRequests('/pings')
    .flatMap(config => JSON.parse(config.data).pings);
  return pings.map(
    ping => (Date.parse(ping.at) - Date.parse(TEST_TIME)) / 1000,
  );
}

test('pings every 60 s while still', async () => {
  const phone = await startRunningPhone();
  await phone.advanceSeconds(190);
  expect(listPingSeconds(phone)).toEqual([60, 120, 180]);
});

test('pings once for a move of 250 m', async () => {
  const phone = await startRunningPhone();
  await phone.advanceSeconds(10);
  phone.platform.location.setPosition(NORTH_250_METERS);
  await phone.advanceSeconds(20);
  expect(listPingSeconds(phone)).toEqual([10]);
});

test('stops pinging when the run ends', async () => {
  const phone = await startRunningPhone();
  await phone.advanceSeconds(70);
  await phone.getCore().work.commit(endRun('work-order'));
  await phone.advanceSeconds(200);
  expect(listPingSeconds(phone)).toEqual([60]);
});

test('queues pings offline, across a restart, and sends them in one batch', async () => {
  const phone = await startRunningPhone();
  phone.server.network.setOnline(false);
  await phone.advanceSeconds(120);
  await phone.restartApp();
  phone.server.network.setOnline(true);
  await phone.flushPromises();
  expect(
    phone.server
      .listRequests('/pings')
      .map(config => JSON.parse(config.data).pings.length),
  ).toEqual([2]);
});

test('a refused ping does not block later ones', async () => {
  const phone = await startRunningPhone();
  phone.server.handlers['/pings'] = () =>
    buildErrorResponse(422, 'invalid_body');
  await phone.advanceSeconds(120);
  expect(listPingSeconds(phone)).toEqual([60, 120]);
});

test('never reports a position older than a minute', async () => {
  const phone = await startRunningPhone();
  await phone.advanceSeconds(1);
  phone.platform.location.setPosition(null);
  await phone.advanceSeconds(61);
  expect(phone.getCore().locationTracker.getRecentFix()).toBeNull();
});

test("a screen's watch shares nothing outside a run", async () => {
  const phone = await startStubbedPhone();
  phone.getCore().locationTracker.holdWatch();
  await phone.advanceSeconds(120);
  expect(listPingSeconds(phone)).toEqual([]);
});

test('background tracking resumes after a relaunch during a run', async () => {
  const phone = await startRunningPhone();
  await phone.restartApp();
  expect(phone.platform.location.isTrackingInBackground()).toBe(true);
});

test('background tracking never starts without the permission', async () => {
  const phone = await startStubbedPhone();
  phone.platform.permissions.setStatus('location', 'blocked');
  await phone.restartApp();
  await phone.getCore().work.commit(startRun('work-order'));
  await phone.flushPromises();
  expect(phone.platform.location.isTrackingInBackground()).toBe(false);
});

test('sign-out stops the watch and background tracking', async () => {
  const phone = await startRunningPhone();
  await phone.getSession().signOut();
  await phone.flushPromises();
  expect([
    phone.platform.location.isWatching(),
    phone.platform.location.isTrackingInBackground(),
  ]).toEqual([false, false]);
});
