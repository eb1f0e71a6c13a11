import {buildDelivery, buildPickup, expect, test} from './support';

const CAMERA_OFF_NOTE = 'Camera off – type codes or enable in Settings.';
const SCAN_EVENT_QUERY =
  'SELECT code, result FROM scan_event WHERE target_id = $1 ORDER BY at';

test.describe('with the camera permission denied', () => {
  test.use({previewSettings: {cameraPermission: 'blocked'}});

  test('only the typed field shows, and a typed code counts', async ({
    page,
    screens,
    startRun,
  }) => {
    const pickup = buildPickup({pieces: ['PKG-1', 'PKG-2']});
    await startRun(pickup);
    await screens.arriveAt(pickup);
    await expect(screens.getText(CAMERA_OFF_NOTE)).toBeVisible();
    await expect(page.getByLabel('Camera viewfinder')).toBeHidden();

    await screens.getCodeField().fill('pkg-1');
    await screens.pressButtons('Submit');

    await expect(screens.getText('1 of 2 scanned')).toBeVisible();
  });

  test('the camera starts on return from Settings with the permission', async ({
    page,
    phone,
    screens,
    startRun,
  }) => {
    const pickup = buildPickup();
    await startRun(pickup);
    await screens.arriveAt(pickup);

    await screens.pressButtons('Open Settings');
    await phone.updateSettings({cameraPermission: 'granted'});
    await phone.enterForeground();

    await expect(page.getByLabel('Camera viewfinder')).toBeVisible();
  });
});

test('a failed camera can be tried again', async ({
  page,
  phone,
  screens,
  startRun,
}) => {
  const pickup = buildPickup();
  await startRun(pickup);
  await phone.updateSettings({isCameraBroken: true});
  await screens.arriveAt(pickup);
  await expect(screens.getText(/^The camera didn't start/)).toBeVisible();

  await phone.updateSettings({isCameraBroken: false});
  await screens.pressButtons('Try again');

  await expect(page.getByLabel('Camera viewfinder')).toBeVisible();
});

test('a label in view is one read, and the same code again is a duplicate', async ({
  page,
  phone,
  screens,
  startRun,
  sql,
}) => {
  await page.clock.install();
  const pickup = buildPickup({pieces: ['PKG-1', 'PKG-2', 'PKG-3']});
  await startRun(pickup);
  await screens.arriveAt(pickup);

  await phone.setVisibleLabel('PKG-1');
  await expect(screens.getText('1 of 3 scanned')).toBeVisible();
  await page.clock.runFor(3000);
  await phone.scanLabel('PKG-2');
  await screens.typeCodes('PKG-1');

  await expect(
    screens.getText('Duplicate: PKG-1 is already scanned'),
  ).toBeVisible();
  await expect(screens.getText('2 of 3 scanned')).toBeVisible();
  expect(await phone.getHapticPatterns()).toEqual([
    'success',
    'success',
    'warning',
  ]);
  await expect
    .poll(() => sql(SCAN_EVENT_QUERY, [pickup.id]))
    .toEqual([
      {code: 'PKG-1', result: 'accepted'},
      {code: 'PKG-2', result: 'accepted'},
      {code: 'PKG-1', result: 'duplicate'},
    ]);
});

test('a wedge scanner sends codes back to back into the field', async ({
  page,
  screens,
  startRun,
}) => {
  const pickup = buildPickup({pieces: ['PKG-1', 'PKG-2']});
  await startRun(pickup);
  await screens.arriveAt(pickup);

  await screens.getCodeField().focus();
  await page.keyboard.type('pkg-1\n\npkg-2\n\n');

  await expect(screens.getText('2 of 2 scanned')).toBeVisible();
  await expect(screens.getText('PKG-2 scanned')).toBeVisible();
  await expect(screens.getCodeField()).toBeFocused();
});

test("another stop's label is named, and becomes an extra only with a note", async ({
  screens,
  startRun,
  sql,
}) => {
  const pickup = buildPickup();
  await startRun(pickup, buildDelivery({pieces: ['PKG-9']}));
  await screens.arriveAt(pickup);

  await screens.typeCodes('PKG-9');
  await expect(
    screens.getText('PKG-9 belongs to stop 2, Mercer Dental'),
  ).toBeVisible();
  await screens.pressButtons('Add as extra');
  await expect(screens.getButton('Add piece')).toBeDisabled();
  await screens.getField('Note (required)').fill('Added at the dock');
  await screens.pressButtons('Add piece');

  await expect(screens.getText('1 to go · 1 extra')).toBeVisible();
  await expect
    .poll(() =>
      sql(
        'SELECT barcode, extra_note FROM piece WHERE stop_id = $1 AND NOT expected',
        [pickup.id],
      ),
    )
    .toEqual([{barcode: 'PKG-9', extra_note: 'Added at the dock'}]);
});

test('an undo is recorded, and scanning the last piece again does not advance twice', async ({
  screens,
  startRun,
  sql,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await screens.arriveAt(delivery);
  await screens.typeCodes('PKG-1');
  await screens.expectStep('Seats');

  await screens.openStep('Scan');
  await screens.pressButtons(/^Scanned PKG-1/, 'Undo scan');
  await expect(screens.getText('0 of 1 scanned')).toBeVisible();
  await screens.typeCodes('PKG-1');

  await expect
    .poll(async () =>
      (await sql(SCAN_EVENT_QUERY, [delivery.id])).map(({result}) => result),
    )
    .toEqual(['accepted', 'undone', 'accepted']);
  await screens.expectStep('Scan');
});

test('a stop of 300 pieces renders only the rows near the screen', async ({
  page,
  screens,
  startRun,
}) => {
  const pickup = buildPickup({
    pieces: Array.from({length: 300}, (_, index) => `PKG-${index + 1}`),
  });
  await startRun(pickup);
  await screens.arriveAt(pickup);

  await screens.typeCodes('PKG-300');

  await expect(screens.getText('1 of 300 scanned')).toBeVisible();
  expect(await page.getByLabel('Not scanned').count()).toBeLessThan(40);
});

test('a label scanned from Manifest shows its stop and seat without scanning the piece', async ({
  phone,
  driver,
  screens,
  startRun,
  sql,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await sql(
    "UPDATE piece SET seat_id = (SELECT id FROM package_seat WHERE org_id = $2 AND label = 'L2-Front') WHERE stop_id = $1",
    [delivery.id, driver.organizationId],
  );
  await screens.pressButtons('Back', 'Scan a label');

  await phone.scanLabel('pkg-1');

  const match = screens.getButton(/Mercer Dental WO-1001 · Stop 1 · Delivery/);
  await expect(match).toContainText('L2-Front');
  await match.click();
  await screens.pressButtons('Arrive');
  await expect(screens.getText('0 of 1 scanned')).toBeVisible();
});

test('the camera is released while another screen covers it', async ({
  page,
  screens,
  startRun,
}) => {
  await startRun(buildDelivery());
  await screens.pressButtons('Back', 'Scan a label');
  await screens.typeCodes('PKG-1');
  await expect(page.getByLabel('Camera viewfinder')).toBeVisible();

  await screens.pressButtons(/Mercer Dental WO-1001/);

  await expect(page.getByLabel('Camera viewfinder')).not.toBeAttached();
});
