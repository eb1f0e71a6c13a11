import {
  buildDelivery,
  buildPackingOrder,
  buildPickup,
  buildWorkOrder,
  expect,
  test,
  type PlannedStop,
} from './support';

test.describe('with the work order open', () => {
  let firstStop: PlannedStop;
  let secondStop: PlannedStop;

  test.beforeEach(async ({page, openWorkOrder}) => {
    firstStop = buildDelivery({name: 'First Clinic'});
    secondStop = buildDelivery({name: 'Second Market'});
    await openWorkOrder({stops: [firstStop, secondStop]});
    await expect(page.getByText('2 · Second Market')).toBeVisible();
  });

  test('an added stop appears', async ({page, sql}) => {
    await sql(
      "INSERT INTO stop (work_order_id, seq, kind, name, address) SELECT work_order_id, 3, 'pickup', 'Third Depot', '1 Dock Rd' FROM stop WHERE id = $1",
      [firstStop.id],
    );
    await expect(page.getByText('3 · Third Depot')).toBeVisible();
  });

  test('an edit appears', async ({page, sql}) => {
    await sql("UPDATE stop SET name = 'Renamed Market' WHERE id = $1", [
      secondStop.id,
    ]);
    await expect(page.getByText('2 · Renamed Market')).toBeVisible();
  });

  test('a reordering appears', async ({page, sql}) => {
    await sql('UPDATE stop SET seq = 3 - seq WHERE id = ANY($1)', [
      [firstStop.id, secondStop.id],
    ]);
    await expect(page.getByText('1 · Second Market')).toBeVisible();
  });

  test('a removed stop disappears', async ({page, sql}) => {
    await sql('UPDATE stop SET removed_at = now() WHERE id = $1', [
      secondStop.id,
    ]);
    await expect(page.getByText('Second Market')).toBeHidden();
  });

  test('a reassigned stop disappears', async ({page, organization, sql}) => {
    const otherWorkOrder = buildWorkOrder();
    const otherDriver = await organization.addDriver();
    await otherDriver.assignPlan({workOrders: [otherWorkOrder]});
    await sql('UPDATE stop SET work_order_id = $2 WHERE id = $1', [
      secondStop.id,
      otherWorkOrder.id,
    ]);
    await expect(page.getByText('Second Market')).toBeHidden();
  });

  test('revoking the session returns to Sign-in', async ({
    page,
    driver,
    sql,
  }) => {
    await sql('DELETE FROM driver_session WHERE driver_id = $1', [driver.id]);
    await expect(page.getByText('Your session ended.')).toBeVisible();
  });

  test('disabling the driver returns to Sign-in with the reason', async ({
    page,
    driver,
    sql,
  }) => {
    await sql('UPDATE driver SET active = false WHERE id = $1', [driver.id]);
    await expect(page.getByText('Account disabled')).toBeVisible();
  });
});

test('a new packing order appears', async ({page, phone, driver}) => {
  await phone.signIn(driver);
  await phone.getTab('Packing Orders').click();
  await expect(page.getByText('No packing orders.')).toBeVisible();
  await driver.assignPlan({
    packingOrders: [buildPackingOrder({lines: [{sku: 'SKU-1', quantity: 1}]})],
  });
  await expect(page.getByText('PK-1001')).toBeVisible();
});

test("another driver's pickup releases a held delivery", async ({
  page,
  openWorkOrder,
  organization,
  sql,
}) => {
  const pickup = buildPickup();
  const otherDriver = await organization.addDriver();
  await otherDriver.assignPlan({
    workOrders: [buildWorkOrder({number: 'WO-2002', stops: [pickup]})],
  });
  await openWorkOrder({stops: [buildDelivery({pickup})]});
  const holdLabels = page.getByText('Waiting for pickup #1 on WO-2002');
  await expect(holdLabels.first()).toBeVisible();

  await sql(
    "UPDATE stop SET status = 'partial', closed_at = now() WHERE id = $1",
    [pickup.id],
  );

  await expect(holdLabels).toHaveCount(0);
});
