import {
  buildDocument,
  buildSnapshot,
  buildStop,
} from '../../../../dev/testing/builders';
import {
  buildArrival,
  buildClose,
} from '../../../../dev/testing/operationBuilders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';

const draft = buildDocument({upload_state: 'local'});

async function startOfflinePhone(snapshot = {}) {
  const phone = await startStubbedPhone(snapshot);
  phone.server.network.setOnline(false);
  return phone;
}

test('an action survives an offline restart', async () => {
  const phone = await startOfflinePhone();
  await phone.commitOperations(buildArrival());
  await phone.restartApp();
  expect(phone.getState().work.stops.get('stop')?.status).toBe('arrived');
});

test('an action that SQLite refuses is not displayed', async () => {
  const phone = await startOfflinePhone();
  phone.platform.database.setDiskFull(true);
  await expect(phone.commitOperations(buildArrival())).rejects.toThrow(
    'disk is full',
  );
  expect(phone.getState().work.stops.get('stop')?.status).toBe('pending');
});

test('onStored runs before a microtask that the store change queued', async () => {
  const {work} = (await startOfflinePhone()).getCore();
  const calls = [];
  const unsubscribe = work.store.subscribe(() =>
    queueMicrotask(() => calls.push('render')),
  );
  await work.commit(
    () => ({operations: [buildArrival()]}),
    () => calls.push(work.store.getState().work.stops.get('stop')?.status),
  );
  unsubscribe();
  expect(calls).toEqual(['arrived', 'render']);
});

test('onStored does not run for an action that SQLite refuses', async () => {
  const phone = await startOfflinePhone();
  phone.platform.database.setDiskFull(true);
  const onStored = jest.fn();
  await expect(
    phone
      .getCore()
      .work.commit(() => ({operations: [buildArrival()]}), onStored),
  ).rejects.toThrow('disk is full');
  expect(onStored).not.toHaveBeenCalled();
});

test('the second of two concurrent actions sees the first', async () => {
  const {work} = (await startOfflinePhone()).getCore();
  const [, second] = await Promise.all([
    work.commit(() => ({operations: [buildArrival()]})),
    work.commit(state => ({
      operations: [],
      status: state.stops.get('stop')?.status,
    })),
  ]);
  expect(second.status).toBe('arrived');
});

test('an acknowledged action stays displayed over an earlier snapshot', async () => {
  const phone = await startStubbedPhone();
  await phone.commitOperations(buildArrival());
  await phone.getCore().work.storeSnapshot(buildSnapshot({revision: 1}));
  expect(phone.getState().work.stops.get('stop')?.status).toBe('arrived');
});

test('an acknowledged entry is deleted by a snapshot of its revision', async () => {
  const phone = await startStubbedPhone();
  await phone.commitOperations(buildArrival());
  await phone.getCore().work.storeSnapshot(buildSnapshot({revision: 2}));
  expect(
    await phone.platform.database.queryRows('SELECT id FROM outbox_item'),
  ).toEqual([]);
});

test('an older snapshot does not replace a newer one', async () => {
  const phone = await startStubbedPhone({revision: 5});
  await phone
    .getCore()
    .work.storeSnapshot(buildSnapshot({revision: 4, stops: []}));
  expect(phone.getState().work.stops.size).toBe(1);
});

test('a new snapshot keeps the identity of unchanged rows', async () => {
  const phone = await startStubbedPhone({
    stops: [buildStop(), buildStop({id: 'other'})],
  });
  const stop = phone.getState().work.stops.get('stop');
  await phone.getCore().work.storeSnapshot(
    buildSnapshot({
      revision: 2,
      stops: [buildStop(), buildStop({id: 'other', note: 'New'})],
    }),
  );
  expect(phone.getState().work.stops.get('stop')).toBe(stop);
});

test('a merged change survives an offline restart', async () => {
  const phone = await startOfflinePhone();
  await phone.getCore().work.storeChange(1, 2, {
    work_orders: [],
    pieces: [],
    stops: [buildStop({note: 'Side door'})],
  });
  await phone.restartApp();
  expect(phone.getState().work).toMatchObject({
    revision: 2,
    stops: new Map([['stop', buildStop({note: 'Side door'})]]),
  });
});

test('a draft survives a restart without being enqueued', async () => {
  const phone = await startOfflinePhone();
  await phone
    .getCore()
    .work.commit(() => ({operations: [], savedDrafts: [draft]}));
  await phone.restartApp();
  expect(phone.getState()).toMatchObject({
    entries: [],
    work: {documents: new Map([['document', draft]])},
  });
});

test('closing a stop enqueues its draft before the close', async () => {
  const phone = await startOfflinePhone();
  await phone
    .getCore()
    .work.commit(() => ({operations: [], savedDrafts: [draft]}));
  await phone.commitOperations(buildClose('completed'));
  expect(phone.getState().entries.map(entry => entry.item.table)).toEqual([
    'paperwork_doc',
    'stop',
  ]);
});

test('a draft is enqueued, at the last revision that had its stop, when the stop leaves the snapshot', async () => {
  const phone = await startOfflinePhone({revision: 3});
  await phone
    .getCore()
    .work.commit(() => ({operations: [], savedDrafts: [draft]}));
  await phone
    .getCore()
    .work.storeSnapshot(buildSnapshot({revision: 4, stops: []}));
  expect(phone.getState().entries).toMatchObject([
    {item: {table: 'paperwork_doc', base_revision: 3}},
  ]);
});

test('pages that arrive after their stop was removed are enqueued at revision 0', async () => {
  const phone = await startOfflinePhone({revision: 4, stops: []});
  await phone
    .getCore()
    .work.commit(() => ({operations: [], savedDrafts: [draft]}));
  expect(phone.getState().entries).toMatchObject([
    {item: {table: 'paperwork_doc', base_revision: 0}},
  ]);
});
