import {buildPickup, buildWorkOrder} from '../support';
import {test} from './support/sceneFixtures';

test('a stop without coordinates, in a vehicle without seats, then an unreadable keychain', async ({
  page,
  phone,
  driver,
  screens,
  sql,
  startRun,
  captureScene,
}) => {
  const pickup = buildPickup({lat: null, lng: null});
  await sql('UPDATE package_seat SET removed_at = now() WHERE org_id = $1', [
    driver.organizationId,
  ]);
  await startRun(pickup);
  await screens.pressButtons('Show map');
  await captureScene('work-order-map-no-coordinates', /no map positions/);
  await screens.pressButtons('Show list');

  await phone.updateSettings({isOnline: false});
  await screens.arriveAt(pickup);
  await screens.typeCodes('PKG-1');
  await screens.pressButtons('Continue');
  await screens.openStep('Seats');
  await captureScene('seats-none', 'No seats in this vehicle');
  await screens.pressButtons('Back', 'End run');
  await captureScene('work-order-end-run-pending', /uploads are pending/);
  await page.keyboard.press('Escape');

  await page.evaluate(() => localStorage.setItem('secret', 'unreadable'));
  await phone.launch();
  await captureScene('start-up-session-unreadable', 'Sign in again');
});

test('a receipt whose PDF cannot be made', async ({
  phone,
  driver,
  screens,
  sql,
  captureScene,
}) => {
  const pickup = buildPickup();
  await driver.assignPlan({workOrders: [buildWorkOrder({stops: [pickup]})]});
  await sql(
    "UPDATE stop SET status = 'partial', closed_at = now() WHERE id = $1",
    [pickup.id],
  );
  await sql(
    "INSERT INTO piece_receipt (source_type, source_id, pieces_expected, pieces_confirmed) VALUES ('stop', $1, 1, 0)",
    [pickup.id],
  );
  await phone.signIn(driver);
  await phone.getTab('Receipts').click();
  await screens.pressButtons(/Corvid Supply/);
  await captureScene('receipt-pdf-failed', "Couldn't open the PDF");
});
