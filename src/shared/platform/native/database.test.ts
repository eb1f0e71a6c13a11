import '../../../../dev/testing/nativeModules';
import {createFakeDatabase} from '../../../../dev/fakes/fakeDatabase';
import {openDatabase} from './database';

// Runs op-sqlite's JavaScript, including its batch queue, over a stand-in for its JSI object.
jest.mock('@op-engineering/op-sqlite', () => {
  global.__OPSQLiteProxy = {};
  return jest.requireActual('@op-engineering/op-sqlite');
});

let database;

beforeEach(async () => {
  const sqlite = await createFakeDatabase();
  global.__OPSQLiteProxy.open = () => ({
    execute: async (sql, parameters) => ({
      rows: await sqlite.queryRows(sql, parameters),
    }),
    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      await sqlite.executeTransaction(
        commands.map(([sql, parameters]) => ({sql, parameters})),
      );
    },
    flushPendingReactiveQueries: async () => {},
  });
  database = await openDatabase();
  await database.executeTransaction([
    {sql: 'CREATE TABLE item (id TEXT PRIMARY KEY)'},
  ]);
});

const createInsert = id => ({
  sql: 'INSERT INTO item VALUES (?)',
  parameters: [id],
});

test('a query sees a transaction that was started before it', async () => {
  database.executeTransaction([createInsert('a')]);

  expect(await database.queryRows('SELECT id FROM item')).toEqual([{id: 'a'}]);
});

test('a failed transaction rejects and does not block the next one', async () => {
  await expect(
    database.executeTransaction([createInsert('a'), createInsert('a')]),
  ).rejects.toThrow('UNIQUE');
  await database.executeTransaction([createInsert('b')]);

  expect(await database.queryRows('SELECT id FROM item')).toEqual([{id: 'b'}]);
});

test('an empty transaction resolves', async () => {
  await expect(database.executeTransaction([])).resolves.toBeUndefined();
});

test('foreign keys are enforced', async () => {
  expect(await database.queryRows('PRAGMA foreign_keys')).toEqual([
    {foreign_keys: 1},
  ]);
});
