import {extractPdfPages} from '../dev/testing/poppler';
import {buildPickup, expect, test} from './support';

const RECEIPT_PDF_QUERY =
  'SELECT pdf_path FROM piece_receipt WHERE source_id = $1 AND pdf_path IS NOT NULL';

test('without receipts the tab shows its empty state', async ({
  phone,
  driver,
  screens,
}) => {
  await phone.signIn(driver);

  await phone.getTab('Receipts').click();

  await expect(screens.getText('No receipts today.')).toBeVisible();
});

test("a piece's seat is printed on the receipt on the server's disk", async ({
  screens,
  startRun,
  sql,
  readServerFile,
}) => {
  const pickup = buildPickup();
  await startRun(pickup);
  await screens.arriveAt(pickup);
  await screens.typeCodes('PKG-1');
  await screens.pressButtons('Continue');
  await screens.selectOption('L2-Front');
  await screens.pressButtons('Put 1 piece in L2-Front', 'Continue');
  await screens.scanDocument();

  await screens.completeStop();

  const queryReceipts = () =>
    sql<{pdf_path: string}>(RECEIPT_PDF_QUERY, [pickup.id]);
  await expect.poll(queryReceipts).toHaveLength(1);
  const [receipt] = await queryReceipts();
  expect(extractPdfPages(await readServerFile(receipt?.pdf_path))).toEqual([
    expect.stringMatching(/Pickup receipt.*PKG-1 Carton L2-Front Confirmed/),
  ]);
});

test("a refused stop's receipt is listed as returned and opens offline", async ({
  phone,
  screens,
  scannedStop,
}) => {
  await phone.updateSettings({isOnline: false});
  await screens.refuseStop('Damaged');
  await expect(screens.getText('Every stop is closed.')).toBeVisible();
  await screens.pressButtons('Back');

  await phone.getTab('Receipts').click();
  await screens.pressButtons(new RegExp(`${scannedStop.name}.*1 returned`));

  await expect(screens.getText('WO-1001-1-receipt.pdf')).toBeVisible();
  await expect(screens.getButton('Share')).toBeVisible();
});

test('a receipt made on another phone is downloaded when it is opened', async ({
  page,
  phone,
  driver,
  screens,
  scannedStop,
  sql,
}) => {
  await screens.scanDocument();
  await screens.completeStop();
  await expect
    .poll(() => sql(RECEIPT_PDF_QUERY, [scannedStop.id]))
    .toHaveLength(1);
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => void window.preview.resetPhone()),
  ]);
  await phone.signIn(driver);

  await phone.getTab('Receipts').click();
  await screens.pressButtons(new RegExp(`${scannedStop.name}.*1 of 1`));

  await expect(screens.getButton('Share')).toBeVisible();
});
