import {extractPdfPages, readPdfInfo} from '../dev/testing/poppler';
import {expect, test} from './support';

const ADD_SIGNATURE = /^Add signature/;
const SCAN_DOCUMENT = /^Scan document/;
const TAKE_PHOTO = /^Take photo/;
const DOCUMENT_CARD = /^Proof of delivery/;
const ANY_FILE_ID = expect.any(String);

test.beforeEach(({screens, scannedStop}) =>
  expect(screens.getText(`${scannedStop.name}`)).toBeVisible(),
);

test('scanning, stamping and converting yields one stamped PDF', async ({
  screens,
  waitForDocuments,
  readServerFile,
}) => {
  await screens.scanDocument();
  await screens.pressButtons(ADD_SIGNATURE);
  await screens.drawSignature('J. Okafor');

  await screens.pressButtons('Done', 'Stamp', 'Convert to PDF');

  await expect(screens.getButton('Open PDF')).toHaveCount(1);
  await expect(screens.getButton(DOCUMENT_CARD)).toContainText(
    /WO-1001-1-pod\.pdf.*Stamped.*Uploaded/,
  );
  const [document] = await waitForDocuments({
    stamped: true,
    file_name: 'WO-1001-1-pod.pdf',
  });
  const pdf = await readServerFile(document?.pdf_path);
  expect(readPdfInfo(pdf)).toContain('(letter)');
  expect(extractPdfPages(pdf)).toEqual([
    expect.stringContaining('Signed by J. Okafor'),
  ]);
});

test('a PDF made offline is shared under its file name', async ({
  phone,
  screens,
}) => {
  await phone.updateSettings({isOnline: false});
  await screens.scanDocument();
  await screens.pressButtons('Convert to PDF');
  await expect(screens.getButton('Open PDF')).toBeVisible();
  await expect(screens.getText('On this phone')).toBeVisible();

  await screens.pressButtons('Open PDF', 'Share');

  await expect
    .poll(() => phone.getExternalAppCalls())
    .toMatchObject([{fileName: 'WO-1001-1-pod.pdf'}]);
});

test("a draft's kind and remaining pages reach the server at Confirm", async ({
  phone,
  screens,
  waitForDocuments,
  readServerFile,
}) => {
  await phone.updateSettings({scannerResult: 'threePages'});
  await screens.scanDocument();
  await screens.pressButtons(DOCUMENT_CARD);
  await screens.selectOption('Bill of lading');
  await screens.pressButtons('Remove page 1', 'Remove');
  await expect(screens.getText('Page 1 of 2')).toBeVisible();

  await screens.pressButtons('Back');
  await screens.completeStop();

  const [document] = await waitForDocuments({
    kind: 'bol',
    file_name: 'WO-1001-1-bol.pdf',
  });
  expect(
    extractPdfPages(await readServerFile(document?.pdf_path)),
  ).toHaveLength(2);
});

test('a recapture supersedes a stamped document, which stays on record', async ({
  screens,
  waitForDocuments,
}) => {
  await screens.pressButtons(ADD_SIGNATURE);
  await screens.drawSignature('Wrong Signer');
  await screens.pressButtons(
    'Done',
    'Stamp',
    DOCUMENT_CARD,
    'Recapture',
    'Sign again',
  );
  await screens.drawSignature('J. Okafor');

  await screens.pressButtons('Done', 'Stamp');
  await expect(screens.getText(/^Signed by J. Okafor/)).toBeVisible();
  await screens.pressButtons('Back');

  await expect(screens.getButton(DOCUMENT_CARD)).toHaveText([/J\. Okafor/]);
  const [original, replacement] = await waitForDocuments(
    {signer_name: 'Wrong Signer'},
    {signer_name: 'J. Okafor'},
  );
  expect(replacement?.supersedes_id).toBe(original?.id);
});

test('a refusal replaces the PDF on the server with one marked REFUSED', async ({
  phone,
  screens,
  waitForDocuments,
  readServerFile,
}) => {
  await phone.updateSettings({scannerResult: 'threePages'});
  await screens.scanDocument();
  await screens.pressButtons('Convert to PDF');
  await waitForDocuments({kind: 'pod', pdf_path: ANY_FILE_ID});

  await screens.refuseStop('Damaged');

  const [document] = await waitForDocuments({
    kind: 'other',
    file_name: 'WO-1001-1-other.pdf',
  });
  expect(extractPdfPages(await readServerFile(document?.pdf_path))).toEqual(
    Array(3).fill(expect.stringContaining('REFUSED · Damaged')),
  );
});

test('without a scanner, a photo completes the stop', async ({
  phone,
  screens,
  scannedStop,
  sql,
  waitForDocuments,
}) => {
  await phone.updateSettings({scannerResult: 'unavailable'});
  await screens.pressButtons(SCAN_DOCUMENT);
  await expect(
    screens.getText(/scanner isn't available. Take a photo or add a signature/),
  ).toBeVisible();

  await screens.pressButtons(TAKE_PHOTO, 'Capture');
  await screens.completeStop();

  await waitForDocuments({pdf_path: ANY_FILE_ID});
  expect(
    await sql('SELECT status FROM stop WHERE id = $1', [scannedStop.id]),
  ).toEqual([{status: 'completed'}]);
});

test('with the camera denied, a signature completes the stop', async ({
  phone,
  screens,
  scannedStop,
  sql,
  waitForDocuments,
}) => {
  await phone.updateSettings({cameraPermission: 'blocked'});
  await screens.pressButtons(TAKE_PHOTO);
  await expect(screens.getText('Camera off')).toBeVisible();

  await screens.pressButtons('Add signature');
  await screens.drawSignature('J. Okafor');
  await screens.pressButtons('Done', 'Stamp');
  await screens.completeStop();

  await waitForDocuments({stamped: true, pdf_path: ANY_FILE_ID});
  expect(
    await sql('SELECT status FROM stop WHERE id = $1', [scannedStop.id]),
  ).toEqual([{status: 'completed'}]);
});

for (const {cause, settings, message} of [
  {
    cause: 'a cancelled scan',
    settings: {scannerResult: 'cancelled'},
    message: /Scan cancelled/,
  },
  {
    cause: 'a corrupt image',
    settings: {scannerResult: 'corrupt'},
    message: /A page couldn't be read/,
  },
  {
    cause: 'a full disk',
    settings: {isDiskFull: true},
    message: /Free up space on the phone/,
  },
] as const) {
  test(`${cause} is explained, adds nothing and keeps the earlier scan`, async ({
    phone,
    screens,
  }) => {
    await screens.scanDocument();
    await phone.updateSettings(settings);

    await screens.pressButtons(SCAN_DOCUMENT);

    await expect(screens.getText(message)).toBeVisible();
    await expect(screens.getButton(DOCUMENT_CARD)).toHaveCount(1);
  });
}

test('a conversion that fails on a full disk can be repeated', async ({
  phone,
  screens,
  waitForDocuments,
}) => {
  await screens.scanDocument();
  await phone.updateSettings({isDiskFull: true});
  await screens.pressButtons('Convert to PDF');
  await expect(screens.getText(/Couldn't create the PDF/)).toBeVisible();

  await phone.updateSettings({isDiskFull: false});
  await screens.pressButtons('Convert to PDF');

  await waitForDocuments({pdf_path: ANY_FILE_ID});
});
