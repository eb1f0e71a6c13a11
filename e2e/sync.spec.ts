import type {Page} from '@playwright/test';
import type {TestDriver} from '../dev/real-server/createTestOrganization';
import {
  buildDelivery,
  buildWorkOrder,
  expect,
  type Phone,
  test,
} from './support';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** Signs in to one work order with one stop, and goes offline once it is stored. */
async function startOffline(page: Page, phone: Phone, driver: TestDriver) {
  const stop = buildDelivery();
  const workOrder = buildWorkOrder({stops: [stop]});
  await driver.assignPlan({workOrders: [workOrder]});
  await phone.signIn(driver);
  await expect(page.getByText('WO-1001')).toBeVisible();
  await phone.updateSettings({isOnline: false});
  return {stop, workOrder};
}

async function startRun(page: Page) {
  await page.getByText('WO-1001').click();
  await getButton(page, 'Start run').click();
  await expect(getButton(page, 'End run')).toBeVisible();
}

async function completeStop(page: Page, phone: Phone) {
  await getButton(page, 'Arrive').click();
  await phone.scanLabel('PKG-1');
  await page.getByText('Scan document').waitFor();
  await getButton(page, /Scan document/).click();
  await getButton(page, 'Continue').click();
  await page.getByText('How did it go?').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Every stop is closed.')).toBeVisible();
}

async function openSettings(page: Page, phone: Phone) {
  await getButton(page, 'Back').click();
  await phone.getTab('Settings').click();
}

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
}

test('a stop completed in airplane mode is pending, then reaches the server on reconnect', async ({
  page,
  phone,
  driver,
  sql,
}) => {
  const {stop} = await startOffline(page, phone, driver);
  await startRun(page);
  await completeStop(page, phone);
  await openSettings(page, phone);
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
  driver,
}) => {
  await startOffline(page, phone, driver);
  await startRun(page);
  await completeStop(page, phone);
  await openSettings(page, phone);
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
  page,
  phone,
  driver,
  sql,
}) => {
  const {stop} = await startOffline(page, phone, driver);
  await sql('UPDATE stop SET removed_at = now() WHERE id = $1', [stop.id]);
  await startRun(page);
  await completeStop(page, phone);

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
  driver,
  sql,
}) => {
  const {workOrder} = await startOffline(page, phone, driver);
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
  await startRun(page);
  await openSettings(page, phone);
  await page.getByText('1 not accepted').click();
  await expect(page.getByText('It is too large to send.')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Everything is uploaded')).toBeVisible();
  expect(
    await sql('SELECT status FROM work_order WHERE id = $1', [workOrder.id]),
  ).toEqual([{status: 'in_progress'}]);
});

test('sign-out warns about pending uploads', async ({page, phone, driver}) => {
  await startOffline(page, phone, driver);
  await startRun(page);
  await openSettings(page, phone);
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 upload is pending.')).toBeVisible();
});

test("a driver's unsent work waits in the archive while another driver uses the phone", async ({
  page,
  phone,
  driver,
  organization,
  sql,
}) => {
  const {workOrder} = await startOffline(page, phone, driver);
  const readStatus = () =>
    sql('SELECT status FROM work_order WHERE id = $1', [workOrder.id]);
  await startRun(page);
  await openSettings(page, phone);
  await signOut(page);
  await phone.updateSettings({isOnline: true});

  await phone.submitCredentials((await organization.addDriver()).credentials);
  await expect(page.getByText('No work assigned today.')).toBeVisible();
  await phone.getTab('Settings').click();
  await expect(page.getByText('Another driver has unsent work')).toBeVisible();
  expect(await readStatus()).toEqual([{status: 'pending'}]);

  await signOut(page);
  await phone.submitCredentials(driver.credentials);
  await expect.poll(readStatus).toEqual([{status: 'in_progress'}]);
});
