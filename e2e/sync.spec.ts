import {
  buildDelivery,
  expect,
  test,
  type Phone,
  type PlannedStop,
  type Screens,
} from './support';

let stop: PlannedStop;

const RUN_STATUS_QUERY =
  'SELECT work_order.status FROM work_order JOIN stop ON work_order_id = work_order.id WHERE stop.id = $1';

test.beforeEach(async ({phone, screens, openWorkOrder}) => {
  stop = buildDelivery();
  await openWorkOrder({stops: [stop]});
  await phone.updateSettings({isOnline: false});
  await screens.startRun();
});

async function scanAndCompleteStop(screens: Screens) {
  await screens.arriveAt(stop);
  await screens.typeCodes('PKG-1');
  await screens.pressButtons('Continue without seats');
  await screens.scanDocument();
  await screens.completeStop();
  await expect(screens.getText('Every stop is closed.')).toBeVisible();
}

async function openSettings(screens: Screens, phone: Phone) {
  await screens.pressButtons('Back');
  await phone.getTab('Settings').click();
}

test('a stop completed in airplane mode is pending, then reaches the server on reconnect', async ({
  page,
  phone,
  screens,
  sql,
}) => {
  await scanAndCompleteStop(screens);
  await openSettings(screens, phone);
  await expect(page.getByText(/^[1-9]\d* pending uploads$/)).toBeVisible();

  await phone.updateSettings({isOnline: true});

  await expect(page.getByText('0 pending uploads')).toBeVisible();
  expect(await sql('SELECT status FROM stop WHERE id = $1', [stop.id])).toEqual(
    [{status: 'completed'}],
  );
});

test("the pending list names items in the driver's words", async ({
  page,
  phone,
  screens,
}) => {
  await scanAndCompleteStop(screens);
  await openSettings(screens, phone);
  await page.getByText(/pending uploads/).click();

  for (const title of [
    'WO-1001 run started',
    'Scan of PKG-1 for stop 1',
    'Paperwork for stop 1',
    'Stop 1 completed',
  ]) {
    await expect(page.getByText(title)).toBeVisible();
  }
});

test('work done offline on a stop that dispatch removed is stored as a conflict', async ({
  phone,
  screens,
  sql,
}) => {
  await sql('UPDATE stop SET removed_at = now() WHERE id = $1', [stop.id]);
  await scanAndCompleteStop(screens);

  await phone.updateSettings({isOnline: true});

  await expect
    .poll(() =>
      sql(
        `SELECT DISTINCT stop.status, error_code FROM stop JOIN outbox_conflict ON target_id = stop.id
         JOIN paperwork_doc ON stop_id = stop.id WHERE stop.id = $1`,
        [stop.id],
      ),
    )
    .toEqual([{status: 'completed', error_code: 'removed'}]);
});

test('a rejected item shows its reason, and Retry sends it again', async ({
  page,
  phone,
  screens,
  sql,
}) => {
  await page.route(
    '**/outbox',
    route =>
      route.fulfill({
        status: 413,
        json: {error_code: 'limit_exceeded', message: 'Too large'},
      }),
    {times: 1},
  );
  await phone.updateSettings({isOnline: true});
  await openSettings(screens, phone);
  await page.getByText('1 not accepted').click();
  await expect(page.getByText('It is too large to send.')).toBeVisible();

  await screens.pressButtons('Retry');

  await expect(page.getByText('Everything is uploaded')).toBeVisible();
  expect(await sql(RUN_STATUS_QUERY, [stop.id])).toEqual([
    {status: 'in_progress'},
  ]);
});

test('sign-out warns about pending uploads', async ({page, phone, screens}) => {
  await openSettings(screens, phone);
  await screens.pressButtons('Sign out');
  await expect(page.getByText('1 upload is pending.')).toBeVisible();
});

test("a driver's unsent work waits in the archive while another driver uses the phone", async ({
  page,
  phone,
  screens,
  driver,
  organization,
  sql,
}) => {
  const readStatus = () => sql(RUN_STATUS_QUERY, [stop.id]);
  await openSettings(screens, phone);
  await screens.pressAndConfirm('Sign out');
  await phone.updateSettings({isOnline: true});

  await phone.submitCredentials((await organization.addDriver()).credentials);
  await expect(page.getByText('No work assigned today.')).toBeVisible();
  await phone.getTab('Settings').click();
  await expect(page.getByText('Another driver has unsent work')).toBeVisible();
  expect(await readStatus()).toEqual([{status: 'pending'}]);

  await screens.pressAndConfirm('Sign out');
  await phone.submitCredentials(driver.credentials);
  await expect.poll(readStatus).toEqual([{status: 'in_progress'}]);
});
