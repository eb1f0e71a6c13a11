import {randomUUID} from 'node:crypto';
import {MAX_OUTBOX_BATCH_ITEMS} from '@/shared/api/limits';
import {buildDelivery, buildPackingOrder, buildPickup} from '../seed/plan';
import {buildArrival} from '../testing/operationBuilders';
import {PDF_BYTES, signIn} from './contractClient';
import {
  buildCloseWithReceipt,
  buildDocumentInsert,
  buildPieceScan,
} from './operations';
import {buildPlan, SERVER_STARTERS} from './servers';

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
};
const otherDriverDelivery = buildDelivery({pickup: pickups.shared});
const packingOrder = buildPackingOrder({lines: [{sku: 'SKU-1', quantity: 2}]});
const plans = {
  driver: buildPlan(Object.values({...pickups, ...deliveries}), [packingOrder]),
  other: buildPlan([otherDriverDelivery]),
};

const findStop = async (client, stop) =>
  (await client.getSnapshot()).stops.find(({id}) => id === stop.id);

describe.each(SERVER_STARTERS)('the %s server', (_name, startServer) => {
  let server, driver;

  beforeAll(async () => {
    server = await startServer(plans);
    driver = await signIn(server.url, 'driver');
  });
  afterAll(() => server.stop());

  test('completing a pickup stores its receipt and releases its delivery', async () => {
    const fileId = randomUUID();
    await driver.uploadFile(fileId, PDF_BYTES);
    const stop = pickups.completed;
    const close = buildCloseWithReceipt(stop, 'completed');

    const results = await driver.sendOperations(
      buildArrival(stop.id),
      buildPieceScan(stop.pieces[0]),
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
      buildPieceScan(pickups.shared.pieces[0]),
      buildCloseWithReceipt(pickups.shared, 'partial'),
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
      buildCloseWithReceipt(pickups.refused, 'refused', ' a '),
      buildCloseWithReceipt(pickups.refused, 'refused', 'Damaged'),
      buildCloseWithReceipt(deliveries.held, 'partial'),
    );

    expect(results).toEqual(['reason_required', 'applied', 'stop_held']);
  });

  test('completed needs every piece and a document', async () => {
    const stop = deliveries.incomplete;

    const results = await driver.sendOperations(
      buildCloseWithReceipt(stop, 'completed'),
      buildPieceScan(stop.pieces[0]),
      buildCloseWithReceipt(stop, 'completed'),
    );

    expect(results).toEqual(['pieces_missing', 'applied', 'paperwork_missing']);
  });

  test('a replayed batch returns the same response', async () => {
    const items = await driver.buildItems(
      buildCloseWithReceipt(deliveries.replayed, 'partial'),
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
      buildCloseWithReceipt(stop, 'partial'),
      buildCloseWithReceipt(stop, 'refused', 'Damaged'),
    );

    expect(results).toEqual(['applied', 'already_closed']);
    expect((await findStop(driver, stop)).status).toBe('partial');
  });

  test('a malformed item does not block the next one', async () => {
    const results = await driver.sendOperations(
      {table: 'stop', op: 'update', payload: null},
      buildArrival(deliveries.afterBadItem.id),
    );

    expect(results).toEqual(['invalid_item', 'applied']);
  });

  test("another driver's stop is rejected", async () => {
    expect(
      await driver.sendOperations(buildArrival(otherDriverDelivery.id)),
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
      await driver.sendOperations(buildLineUpdate(1, 2), buildLineUpdate(2, 1)),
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
