import {randomUUID} from 'node:crypto';
import {PDF_BYTES, signIn} from './contractClient';
import {buildPlan, SERVER_STARTERS} from './servers';

describe.each(SERVER_STARTERS)('the %s server', (_name, startServer) => {
  let server, driver;

  beforeAll(async () => {
    server = await startServer({driver: buildPlan(), other: buildPlan()});
    driver = await signIn(server.url, 'driver');
  });
  afterAll(() => server.stop());

  test('a repeated upload succeeds', async () => {
    const id = randomUUID();
    await driver.uploadFile(id, PDF_BYTES);

    expect(await driver.uploadFile(id, PDF_BYTES)).toMatchObject({
      status: 200,
      data: {id, size_bytes: PDF_BYTES.length},
    });
  });

  test('only its owner can download a file', async () => {
    const other = await signIn(server.url, 'other');
    const id = randomUUID();

    await driver.uploadFile(id, PDF_BYTES);

    expect((await driver.http.get(`/files/${id}`)).data).toBe(
      String(PDF_BYTES),
    );
    expect((await other.http.get(`/files/${id}`)).status).toBe(404);
  });

  test('a wrong digest gets 422', async () => {
    expect(
      await driver.uploadFile(randomUUID(), PDF_BYTES, '0'.repeat(64)),
    ).toMatchObject({status: 422, data: {error_code: 'hash_mismatch'}});
  });

  test('other content under a used id gets 409', async () => {
    const id = randomUUID();
    await driver.uploadFile(id, PDF_BYTES);

    expect(
      await driver.uploadFile(id, Buffer.concat([PDF_BYTES, PDF_BYTES])),
    ).toMatchObject({status: 409, data: {error_code: 'id_in_use'}});
  });

  test('a ping is stored once', async () => {
    const pings = [
      {id: randomUUID(), lat: 41.9, lng: -87.6, accuracy_m: 8, at: new Date()},
    ];

    const first = await driver.http.post('/pings', {pings});
    const repeated = await driver.http.post('/pings', {pings});

    expect([first.data, repeated.data]).toEqual([
      {stored_count: 1},
      {stored_count: 0},
    ]);
  });
});
