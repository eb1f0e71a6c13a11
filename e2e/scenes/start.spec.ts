import type {Route} from '@playwright/test';
import {buildWorkOrder} from '../support';
import {test} from './support/sceneFixtures';
import {BASE_VARIANT, getPreviewSettings} from './support/variants';

const MANIFEST_URL = '**/manifest?*';

test('sign-in', async ({phone, driver, screens, sql, captureScene}) => {
  await phone.launch();
  await captureScene('sign-in', 'Sign in');
  await screens.pressButtons('Sign in');
  await captureScene('sign-in-required-fields', 'Enter your password.');
  await phone.submitCredentials({...driver.credentials, password: 'wrong'});
  await captureScene('sign-in-invalid', 'Invalid credentials');

  await phone.submitCredentials(driver.credentials);
  await screens.getText('No work assigned today.').waitFor();
  await sql('DELETE FROM driver_session WHERE driver_id = $1', [driver.id]);
  await captureScene('sign-in-session-ended', /^Your session ended/);
});

test('tabs without work', async ({
  page,
  phone,
  driver,
  screens,
  captureScene,
}) => {
  const blockedRoute = new Promise<Route>(resolve => {
    void page.route(MANIFEST_URL, resolve);
  });
  await phone.signIn(driver);
  await captureScene('manifest-loading', page.getByLabel('Loading'));

  await phone.updateSettings({isOnline: false});
  await (await blockedRoute).abort();
  await page.unroute(MANIFEST_URL);
  await captureScene('manifest-unavailable', "Couldn't load your manifest");
  await phone.getTab('Packing Orders').click();
  await captureScene('packing-list-unavailable', /^Couldn't load your packing/);

  await phone.updateSettings({isOnline: true});
  await captureScene('packing-list-empty', 'No packing orders.');
  await phone.getTab('Receipts').click();
  await captureScene('receipts-empty', 'No receipts today.');
  await screens.pressButtons('Open Manifest');
  await captureScene('manifest-empty', 'No work assigned today.');

  await driver.assignPlan({workOrders: [buildWorkOrder({stops: []})]});
  await screens.pressButtons(/WO-1001/);
  await captureScene('work-order-empty', 'No stops yet');
});

test.describe('with a full disk', () => {
  test.use({
    previewSettings: {...getPreviewSettings(BASE_VARIANT), isDiskFull: true},
  });

  test('start-up failure', async ({phone, captureScene}) => {
    await phone.launch();
    await captureScene('start-up-failure', "Runsheet couldn't start");
  });
});
