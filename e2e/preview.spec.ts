import {buildDelivery, buildWorkOrder, expect, test} from './support';

test('the session and the manifest survive a restart without a network', async ({
  page,
  phone,
  driver,
}) => {
  await driver.assignPlan({
    workOrders: [buildWorkOrder({number: 'WO-7', stops: [buildDelivery()]})],
  });
  await phone.signIn(driver);
  await expect(page.getByText('WO-7')).toBeVisible();

  await phone.updateSettings({isOnline: false});
  await phone.launch();

  await expect(
    page.getByText('Offline – showing saved manifest'),
  ).toBeVisible();
  await expect(page.getByText('WO-7')).toBeVisible();
});
