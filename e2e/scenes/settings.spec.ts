import {buildDelivery} from '../support';
import {test} from './support/sceneFixtures';

test('settings and uploads', async ({
  page,
  phone,
  screens,
  startRun,
  captureScene,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await screens.pressButtons('Back');
  await phone.getTab('Settings').click();
  await captureScene('settings', 'Location sharing');
  await screens.pressButtons(/^Appearance/);
  await captureScene('settings-appearance-sheet', 'Dark');
  await screens.selectOption('System');
  await screens.pressButtons(/Last sync/);
  await captureScene('uploads-empty', 'Everything is uploaded');
  await screens.pressButtons('Back');

  await page.route('**/outbox', route =>
    route.fulfill({
      status: 413,
      json: {error_code: 'limit_exceeded', message: 'Too large'},
    }),
  );
  await phone.getTab('Manifest').click();
  await screens.pressButtons(/WO-1001/);
  const rejection = page.waitForResponse('**/outbox');
  await screens.pressButtons('Arrive');
  await rejection;
  await screens.expectStep('Arrive');
  await phone.updateSettings({isOnline: false});
  await screens.pressButtons('Arrive');
  await screens.typeCodes('PKG-1');
  await screens.expectStep('Seats');
  await screens.pressButtons('Back', 'Back');
  await captureScene('manifest-offline-rejected', '1 upload was not accepted.');
  await screens.pressButtons('Review');
  await captureScene('uploads', 'It is too large to send.');
  await screens.pressButtons('Back');

  await phone.updateSettings({locationPermission: 'blocked'});
  await phone.getTab('Settings').click();
  await captureScene('settings-pending', '1 not accepted');
  await screens.pressButtons('Sign out');
  await captureScene('settings-sign-out-sheet', 'Sign out?');
});
