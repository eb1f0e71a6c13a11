import dayjs from 'dayjs';
import {createPool} from './database';
import {seedDemoData} from './seedDemoData';
import {startTestServer} from './startTestServer';

let server, context;

beforeEach(async () => {
  server = await startTestServer();
  context = {
    pool: createPool(server.command.environment.DATABASE_URL),
    serverUrl: server.url,
    command: server.command,
    keyDirectory: server.fileDirectory,
  };
  await seedDemoData(context, new Date());
});

afterEach(async () => {
  await context.pool.end();
  await server.stop();
});

async function countRows() {
  const {rows} = await context.pool.query(
    `SELECT (SELECT count(*) FROM stop)::int AS stops,
            (SELECT count(*) FROM package_seat)::int AS seats,
            (SELECT count(*) FROM packing_order)::int AS packing_orders`,
  );
  return rows[0];
}

test('seeding again on the same day adds nothing', async () => {
  const counts = await countRows();

  await seedDemoData(context, new Date());

  expect(await countRows()).toEqual(counts);
});

test('seeding on a later day adds its stops and keeps the earlier ones', async () => {
  const counts = await countRows();

  await seedDemoData(context, dayjs().add(1, 'day').toDate());

  expect(await countRows()).toEqual({...counts, stops: 2 * counts.stops});
});
