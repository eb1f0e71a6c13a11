import {buildDelivery, buildPackingOrder, listPlanRows} from '../seed/plan';
import {MANIFEST_PATH, signIn} from './contractClient';
import {buildPlan, SERVER_STARTERS} from './servers';

const plans = {
  driver: buildPlan(
    [buildDelivery({note: 'Ring twice'})],
    [buildPackingOrder({lines: [{sku: 'SKU-1', quantity: 1}]})],
  ),
  other: buildPlan(
    [buildDelivery()],
    [buildPackingOrder({number: 'PK-2', lines: [{sku: 'SKU-2', quantity: 2}]})],
  ),
};

describe.each(SERVER_STARTERS)('the %s server', (_name, startServer) => {
  let server, driver;

  beforeAll(async () => {
    server = await startServer(plans);
    driver = await signIn(server.url, 'driver');
  });
  afterAll(() => server.stop());

  test("the snapshot holds exactly the driver's planned rows", async () => {
    expect(await driver.getSnapshot()).toEqual({
      ...listPlanRows([plans.driver]),
      revision: expect.any(Number),
      date: plans.driver.manifest.date,
      organization: driver.login.organization,
      driver: driver.login.driver,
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
