import {buildDelivery, buildPickup} from '../support';
import {LONG_TEXT_PIECE, LONG_TEXT_STOP} from './support/longText';
import {test} from './support/sceneFixtures';

test('a partial pickup of 300 pieces', async ({
  page,
  phone,
  screens,
  startRun,
  captureScene,
}) => {
  const pickup = buildPickup({
    ...LONG_TEXT_STOP,
    pieces: [
      LONG_TEXT_PIECE,
      ...Array.from({length: 299}, (_, index) => `PKG-${index + 1}`),
    ],
  });
  await startRun(pickup);
  await screens.arriveAt(pickup);
  await captureScene('scan-300-pieces', '0 of 300 scanned');
  await screens.typeCodes('PKG-1', 'PKG-2', LONG_TEXT_PIECE.barcode, 'PKG-2');
  await captureScene('scan-duplicate', /^Duplicate/);
  await screens.typeCodes('NL-9999');
  await captureScene('scan-unknown', /^Unknown code/);
  await screens.pressButtons('Add as extra');
  await captureScene('scan-extra-sheet', 'Add NL-9999 as extra?');
  await page.keyboard.press('Escape');
  await phone.updateSettings({cameraPermission: 'blocked'});
  await captureScene('scan-camera-denied', /^Camera off/);

  await screens.pressButtons('Continue with 297 missing');
  await screens.selectOption('Floor');
  await captureScene('seats-over-capacity', /^Floor holds 2/);
  await screens.pressButtons(
    'Put 3 pieces in Floor',
    'Continue',
    /^Take photo/,
  );
  await captureScene('photo-camera-denied', 'Camera off');
  await screens.pressButtons('Back', 'Continue without paperwork');
  await screens.selectOption('Partial');
  await captureScene('outcome-partial', 'How did it go?');
  await screens.pressButtons('Continue');
  await captureScene('confirm-partial', 'Close as partial');
  await screens.pressButtons('Confirm');
  await captureScene('work-order-all-closed', 'Every stop is closed.');
  await screens.getStopRow(pickup).click();
  await captureScene('stop-partial', 'Open receipt');
  await screens.pressButtons('Back', 'Back');
  await phone.getTab('Receipts').click();
  await captureScene('receipts-long-name', '297 short');
});

test('a refused delivery of one piece', async ({
  page,
  phone,
  screens,
  startRun,
  captureScene,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await phone.updateSettings({isCameraBroken: true});
  await screens.arriveAt(delivery);
  await captureScene('scan-camera-failed', /^The camera didn't start/);
  await screens.typeCodes('PKG-1');
  await screens.expectStep('Seats');
  await captureScene('seats-one-piece', 'Continue without seats');
  await screens.openStep('Scan');
  await screens.pressButtons(/^Scanned PKG-1/);
  await captureScene('scan-undo-sheet', 'Undo PKG-1?');
  await page.keyboard.press('Escape');

  await screens.openStep('Arrive');
  await screens.pressButtons("Can't complete this stop");
  await screens.selectOption('Damaged');
  await captureScene('refusal-sheet', 'Why was it refused?');
  await screens.pressButtons('Mark refused');
  await captureScene('confirm-refused', 'Close as refused');
  await screens.pressButtons('Confirm');
  await screens.getStopRow(delivery).click();
  await captureScene('stop-refused', 'Open receipt');
  await screens.pressButtons('Back', 'Back');
  await phone.getTab('Receipts').click();
  await captureScene('receipts-refused', '1 returned');
});
