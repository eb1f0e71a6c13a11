import {createFakeDatabase} from '../../../dev/fakes/fakeDatabase';
import {migrateDatabase} from './migrateDatabase';

test('a second migration keeps the stored rows', async () => {
  const database = await createFakeDatabase();
  await migrateDatabase(database);
  await database.executeTransaction([
    {sql: "INSERT INTO owner VALUES (1, 'driver')"},
  ]);
  await migrateDatabase(database);
  expect(await database.queryRows('SELECT driver_id FROM owner')).toEqual([
    {driver_id: 'driver'},
  ]);
});

test('a database from a newer app is refused', async () => {
  const database = await createFakeDatabase();
  await database.executeTransaction([{sql: 'PRAGMA user_version = 999'}]);
  await expect(migrateDatabase(database)).rejects.toThrow(
    'version 999 is newer',
  );
});
