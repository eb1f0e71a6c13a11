import {createFakeClock} from './fakeClock';
import {createFakeDatabase} from './fakeDatabase';
import {createFakeFileStorage} from './fakeFileStorage';
import {createFakeLocation, FIX_INTERVAL_MS} from './fakeLocation';
import {createFakeCorePlatform} from './createFakeCorePlatform';

const CREATE_TABLE = {sql: 'CREATE TABLE item (id TEXT PRIMARY KEY)'};
const INSERT_ITEM = {sql: 'INSERT INTO item VALUES (?)', parameters: ['a']};

test('a failed transaction rolls back all of its statements', async () => {
  const database = await createFakeDatabase();
  await database.executeTransaction([CREATE_TABLE]);

  await expect(
    database.executeTransaction([INSERT_ITEM, INSERT_ITEM]),
  ).rejects.toThrow('UNIQUE');

  expect(await database.queryRows('SELECT id FROM item')).toEqual([]);
});

test('a database reopens from the bytes of its last commit', async () => {
  const onCommit = jest.fn();
  const database = await createFakeDatabase({onCommit});
  await database.executeTransaction([CREATE_TABLE, INSERT_ITEM]);

  const reopened = await createFakeDatabase({
    initialBytes: onCommit.mock.lastCall[0],
  });

  expect(await reopened.queryRows('SELECT id FROM item')).toEqual([{id: 'a'}]);
});

test('deleting a directory keeps siblings that share its name prefix', async () => {
  const files = createFakeFileStorage();
  await files.writeText('drafts/a/page', 'text');
  await files.writeText('drafts/ab/page', 'text');

  await files.deletePath('drafts/a');

  expect(await files.listDirectory('drafts')).toEqual(['ab']);
});

test('an imported file has the digest of its source', async () => {
  const files = createFakeFileStorage();
  await files.writeText('source', 'abc');

  await files.importFile(files.getUri('source'), 'copy');

  expect(await files.computeSha256('copy')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('a position watch reports a fix per interval until it is stopped', () => {
  const clock = createFakeClock();
  const listener = jest.fn();
  const stopWatch = createFakeLocation(clock).watchPosition(listener);

  clock.advanceTime(2 * FIX_INTERVAL_MS);
  stopWatch();
  clock.advanceTime(2 * FIX_INTERVAL_MS);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('a socket opened while offline closes with code 1006', async () => {
  const {network} = await createFakeCorePlatform({serverUrl: ''});
  network.setOnline(false);

  const closeCode = await new Promise(onClose =>
    network.openSocket('', {onOpen() {}, onMessage() {}, onClose}),
  );

  expect(closeCode).toBe(1006);
});
