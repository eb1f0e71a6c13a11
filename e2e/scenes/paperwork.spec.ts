import {buildDelivery} from '../support';
import {test} from './support/sceneFixtures';

const DOCUMENT_CARD = /^Proof of delivery/;

test.beforeEach(async ({screens, startRun}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await screens.arriveAt(delivery);
  await screens.pressButtons('Continue with 1 missing');
});

test('scanned pages and photos', async ({
  page,
  phone,
  screens,
  captureScene,
}) => {
  await phone.updateSettings({scannerResult: 'unavailable'});
  await screens.pressButtons(/^Scan document/);
  await captureScene(
    'paperwork-scanner-unavailable',
    /scanner isn't available/,
  );
  await screens.pressButtons(/^Take photo/);
  await captureScene('photo', 'Capture');
  await screens.pressButtons('Back');

  await phone.updateSettings({scannerResult: 'threePages'});
  await screens.scanDocument();
  await screens.pressButtons(DOCUMENT_CARD);
  await captureScene('document-draft', 'Page 1 of 3');
  await screens.pressButtons('Remove page 1');
  await captureScene('document-remove-page-sheet', 'Remove page 1?');
  await screens.pressButtons('Remove', 'Back');

  await page.route('**/files', route =>
    route.fulfill({
      status: 413,
      json: {error_code: 'limit_exceeded', message: 'Too large'},
    }),
  );
  await screens.pressButtons('Convert to PDF');
  await captureScene('paperwork-upload-failed', 'Upload failed');
  await screens.pressButtons(DOCUMENT_CARD);
  await captureScene('document-upload-failed', /couldn't be uploaded/);
});

test('a signed piece list', async ({page, screens, captureScene}) => {
  await screens.pressButtons(/^Add signature/, 'Done');
  await captureScene('signature-required', "Type the signer's name.");
  await screens.drawSignature('Maria-Guadalupe Featherstonehaugh de la Cruz');
  await screens.pressButtons('Back');
  await captureScene('signature-discard-sheet', 'Discard this signature?');
  await screens.pressButtons('Keep it', 'Done');
  await captureScene(
    'signature-piece-list',
    page.getByLabel('Signature position'),
  );
  await screens.pressButtons('Stamp', 'Convert to PDF');
  await captureScene('paperwork-converted', 'Open PDF');
  await screens.pressButtons(DOCUMENT_CARD);
  await captureScene('document-stamped', 'Recapture');
  await screens.pressButtons('Recapture');
  await captureScene('document-recapture-sheet', 'Recapture this document?');
});
