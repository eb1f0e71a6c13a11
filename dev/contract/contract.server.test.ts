import {randomUUID} from 'node:crypto';
import {MAX_OUTBOX_BATCH_ITEMS} from '@/shared/api/limits';
import {
  buildDayPlan,
  buildDelivery,
  buildPackingOrder,
  buildPickup,
  buildWorkOrder,
  listPlanRows,
} from '../seed/plan';
import {
  buildLogin,
  createHttpClient,
  MANIFEST_PATH,
  openSocket,
  ORGANIZATION_CODE,
  signIn,
} from './contractClient';
import {
  buildArrival,
  buildClose,
  buildDocumentInsert,
  buildScan,
} from './operations';
import {SERVER_STARTERS} from './servers';

const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

// Each test that writes has stops of its own, so the tests run in any order.
const pickups = {
  completed: buildPickup(),
  refused: buildPickup(),
  shared: buildPickup(),
};
const deliveries = {
  released: buildDelivery({pickup: pickups.completed}),
  held: buildDelivery({pickup: pickups.refused}),
  incomplete: buildDelivery(),
  replayed: buildDelivery(),
  closedTwice: buildDelivery(),
  afterBadItem: buildDelivery(),
  missingFile: buildDelivery(),
  live: buildDelivery(),
};
const otherDriverDelivery = buildDelivery({pickup: pickups.shared});
const packingOrder = buildPackingOrder({lines: [{sku: 'SKU-1', quantity: 2}]});
const buildPlan = (stops, packingOrders = []) =>
  buildDayPlan({workOrders: [buildWorkOrder({stops})], packingOrders});
const plans = {
  driver: buildPlan(Object.values({...pickups, ...deliveries}), [packingOrder]),
  other: buildPlan([otherDriverDelivery]),
  reader: buildPlan(
    [buildDelivery({note: 'Ring twice'})],
    [buildPackingOrder({lines: [{sku: 'SKU-2', quantity: 1}]})],
  ),
};
const organization = {
  code: ORGANIZATION_CODE,
  name: 'Contract Freight',
  dispatchPhone: '+1 312 555 0100',
  drivers: [...Object.keys(plans), 'disabled'].map(username => ({
    username,
    displayName: username,
    vehicleId: 'Van 1',
    isActive: username !== 'disabled',
  })),
};

const findStop = async (client, stop) =>
  (await client.getSnapshot()).stops.find(({id}) => id === stop.id);

describe.each(SERVER_STARTERS)('the %s server', (_name, startServer) => {
  let server, anonymous, driver;

  beforeAll(async () => {
    server = await startServer(organization, plans);
    anonymous = createHttpClient(server.url);
    driver = await signIn(server.url, 'driver');
  });
  afterAll(() => server.stop());

  describe('auth', () => {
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
      const {login} = await signIn(server.url, 'reader');
      await refreshSession(login);

      const repeated = await refreshSession(login);
      const successor = await refreshSession(repeated.data);
      const outdated = await refreshSession(login);

      expect([repeated.status, successor.status, outdated.status]).toEqual([
        200, 200, 401,
      ]);
    });

    test('logout ends the session and closes its socket with 4403', async () => {
      const {login, http, openSocket} = await signIn(server.url, 'reader');
      const socket = await openSocket();
      await socket.readMessage();

      await anonymous.post('/auth/logout', {
        refresh_token: login.refresh_token,
      });

      expect((await http.get(MANIFEST_PATH)).status).toBe(401);
      expect(await socket.closeCode).toBe(4403);
    });
  });

  describe('manifest', () => {
    test("the snapshot holds exactly the driver's planned rows", async () => {
      const reader = await signIn(server.url, 'reader');

      expect(await reader.getSnapshot()).toEqual({
        ...listPlanRows([plans.reader]),
        revision: expect.any(Number),
        date: plans.reader.manifest.date,
        organization: reader.login.organization,
        driver: reader.login.driver,
        linked_pickups: [],
        package_seats: expect.any(Array),
        paperwork_docs: [],
        piece_receipts: [],
      });
    });

    test('a current ETag gets 304', async () => {
      const {etag} = (await driver.http.get(MANIFEST_PATH)).headers;

      const response = await driver.http.get(MANIFEST_PATH, {
        headers: {'If-None-Match': etag},
      });

      expect(response.status).toBe(304);
    });
  });

  describe('outbox', () => {
    test('completing a pickup stores its receipt and releases its delivery', async () => {
      const fileId = randomUUID();
      await driver.uploadFile(fileId, PDF_BYTES);
      const stop = pickups.completed;
      const close = buildClose(stop, 'completed');

      const results = await driver.sendOperations(
        buildArrival(stop),
        buildScan(stop),
        buildDocumentInsert(stop, [fileId]),
        close,
      );

      expect(results).toEqual(Array(4).fill('applied'));
      expect((await driver.getSnapshot()).piece_receipts).toContainEqual(
        expect.objectContaining({...close.payload.receipt, source_id: stop.id}),
      );
      expect((await findStop(driver, deliveries.released)).status).toBe(
        'pending',
      );
    });

    test("closing a pickup releases another driver's delivery", async () => {
      const other = await signIn(server.url, 'other');

      await driver.sendOperations(
        buildScan(pickups.shared),
        buildClose(pickups.shared, 'partial'),
      );

      expect(await other.getSnapshot()).toMatchObject({
        stops: [{status: 'pending'}],
        linked_pickups: [
          {
            id: pickups.shared.id,
            status: 'partial',
            collected_barcodes: ['PKG-1'],
          },
        ],
      });
    });

    test('a refusal needs a reason, and leaves the delivery held', async () => {
      const results = await driver.sendOperations(
        buildClose(pickups.refused, 'refused', {refusal_reason: ' a '}),
        buildClose(pickups.refused, 'refused', {refusal_reason: 'Damaged'}),
        buildClose(deliveries.held, 'partial'),
      );

      expect(results).toEqual(['reason_required', 'applied', 'stop_held']);
    });

    test('completed needs every piece and a document', async () => {
      const stop = deliveries.incomplete;

      const results = await driver.sendOperations(
        buildClose(stop, 'completed'),
        buildScan(stop),
        buildClose(stop, 'completed'),
      );

      expect(results).toEqual([
        'pieces_missing',
        'applied',
        'paperwork_missing',
      ]);
    });

    test('a replayed batch returns the same response', async () => {
      const items = await driver.buildItems(
        buildClose(deliveries.replayed, 'partial'),
      );
      const response = await driver.sendItems(items);

      expect(response.results).toEqual([
        {id: items[0].id, status: 'applied', error_code: null},
      ]);
      expect(await driver.sendItems(items)).toEqual(response);
    });

    test('a closed stop keeps its first outcome', async () => {
      const stop = deliveries.closedTwice;

      const results = await driver.sendOperations(
        buildClose(stop, 'partial'),
        buildClose(stop, 'refused', {refusal_reason: 'Damaged'}),
      );

      expect(results).toEqual(['applied', 'already_closed']);
      expect((await findStop(driver, stop)).status).toBe('partial');
    });

    test('a malformed item does not block the next one', async () => {
      const results = await driver.sendOperations(
        {table: 'stop', op: 'update', payload: null},
        buildArrival(deliveries.afterBadItem),
      );

      expect(results).toEqual(['invalid_item', 'applied']);
    });

    test("another driver's stop is rejected", async () => {
      expect(
        await driver.sendOperations(buildArrival(otherDriverDelivery)),
      ).toEqual(['not_assigned']);
    });

    test('a document that lost its pages is a conflict', async () => {
      const items = await driver.buildItems(
        buildDocumentInsert(deliveries.missingFile, []),
      );

      expect((await driver.sendItems(items)).results).toMatchObject([
        {status: 'conflict', error_code: 'file_missing'},
      ]);
    });

    test('packed cannot exceed received', async () => {
      const buildLineUpdate = (qty_received, qty_packed) => ({
        table: 'packing_line',
        op: 'update',
        payload: {id: packingOrder.lines[0].id, qty_received, qty_packed},
      });

      expect(
        await driver.sendOperations(
          buildLineUpdate(1, 2),
          buildLineUpdate(2, 1),
        ),
      ).toEqual(['invalid_quantity', 'applied']);
    });

    test('a batch above the item limit gets 422', async () => {
      const items = Array(MAX_OUTBOX_BATCH_ITEMS + 1).fill({});

      expect(await driver.http.post('/outbox', {items})).toMatchObject({
        status: 422,
        data: {error_code: 'limit_exceeded'},
      });
    });
  });

  describe('files', () => {
    test('an upload is idempotent, and only its owner can download it', async () => {
      const other = await signIn(server.url, 'other');
      const id = randomUUID();
      await driver.uploadFile(id, PDF_BYTES);

      expect(await driver.uploadFile(id, PDF_BYTES)).toMatchObject({
        status: 200,
        data: {id, size_bytes: PDF_BYTES.length},
      });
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

  describe('socket', () => {
    test('it reports the revision, and answers a ping', async () => {
      const {revision} = await driver.getSnapshot();
      const socket = await driver.openSocket();

      expect(await socket.readMessage()).toEqual({type: 'ready', revision});
      socket.sendMessage({type: 'ping'});
      expect(await socket.readMessage()).toEqual({type: 'pong'});
    });

    test('it announces a change', async () => {
      const socket = await driver.openSocket();
      const ready = await socket.readMessage();

      const {revision} = await driver.sendItems(
        await driver.buildItems(buildArrival(deliveries.live)),
      );

      expect(await socket.readMessage()).toMatchObject({
        type: 'manifest:changed',
        from_revision: ready.revision,
        revision,
      });
    });

    test('an invalid token closes it with 4401', async () => {
      const socket = await openSocket(server.url, 'invalid');

      expect(await socket.closeCode).toBe(4401);
    });
  });
});
