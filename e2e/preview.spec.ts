import {buildDelivery, buildWorkOrder, expect, test} from './support';

test('the session and the manifest survive a restart without a network', async ({
  page,
  phone,
  driver,
}) => {
  await driver.assignPlan({workOrders: [buildWorkOrder({number: 'WO-7'})]});
  await phone.signIn(driver);
  await expect(page.getByText('WO-7')).toBeVisible();

  await phone.updateSettings({isOnline: false});
  await phone.launch();

  await expect(
    page.getByText('Offline – showing saved manifest'),
  ).toBeVisible();
  await expect(page.getByText('WO-7')).toBeVisible();
});

test('a test login in the panel fills in the sign-in form', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await page.setViewportSize({width: 1280, height: 900});
  await page.reload();
  const app = page.frameLocator('iframe');
  await expect(app.getByLabel('Username')).toBeVisible();

  await page.getByRole('button', {name: 'BAYSIDE kchen'}).click();

  await expect(app.getByLabel('Organization code')).toHaveValue('BAYSIDE');
  await expect(app.getByLabel('Username')).toHaveValue('kchen');
});

test('a stop can be closed with only the panel for hardware', async ({
  page,
  phone,
  driver,
  sql,
}) => {
  const stop = buildDelivery({pieces: ['PKG-1'], lat: 43.03, lng: -87.93});
  await driver.assignPlan({
    workOrders: [buildWorkOrder({number: 'WO-7', stops: [stop]})],
  });
  await phone.signIn(driver);
  await page.setViewportSize({width: 1280, height: 900});
  await page.reload();
  const app = page.frameLocator('iframe');
  const tapButton = (name: string | RegExp) =>
    app.getByRole('button', {name}).click();

  await tapButton('WO-7');
  await tapButton('Start run');
  await tapButton(/^Arrive$/);
  await page.getByRole('button', {name: 'PKG-1'}).click();
  await tapButton('Continue without seats');
  await tapButton('Scan document');
  await tapButton(/^Continue$/);
  await tapButton(/^Continue$/);
  await tapButton(/^Confirm$/);

  await expect
    .poll(() =>
      sql('SELECT status, arrival_lat FROM stop WHERE id = $1', [stop.id]),
    )
    .toEqual([{status: 'completed', arrival_lat: 43.03}]);
});

test('the text size reaches layouts that depend on it', async ({
  page,
  phone,
  driver,
}) => {
  await phone.signIn(driver);
  await phone.getTab('Settings').click();
  await expect(page.getByText('AM', {exact: true})).toBeVisible();

  await phone.updateSettings({fontScale: 2});

  await expect(page.getByText('AM', {exact: true})).toBeHidden();
});
