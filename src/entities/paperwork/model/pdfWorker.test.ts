import {findReceipt} from '@/entities/work/model/selectors';
import {
  extractPdfPages,
  findPixelBounds,
  isInkPixel,
} from '../../../../dev/testing/poppler';
import {
  buildDocument,
  buildPackingOrder,
  buildReceiptInsert,
  buildSnapshot,
  buildStop,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {startPaperworkPhone} from '../../../../dev/testing/startPaperworkPhone';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {setDocumentKind} from './documentActions';

const COMPLETED = {status: 'completed'};
const REFUSED = {status: 'refused', reason: 'Damaged'};

const getPendingCount = phone =>
  phone.worker.store.getState().pendingRowIds.length;

function waitForProgress(phone) {
  return new Promise(resolve =>
    phone.worker.store.subscribe(
      ({active}) => active?.progress > 0 && resolve(),
    ),
  );
}

test('the documents of an open stop are not converted', async () => {
  const phone = await startPaperworkPhone();

  await phone.scanDocument();

  expect(getPendingCount(phone)).toBe(0);
});

test('closing a stop gives its documents and receipt named PDFs', async () => {
  const phone = await startPaperworkPhone();
  await phone.scanDocument();
  await phone.scanDocument();

  await phone.closeStop(COMPLETED);
  await phone.waitForConversions();

  const {documents, receipts} = phone.getWork();
  expect(
    [...documents.values(), ...receipts.values()].map(row => row.file_name),
  ).toEqual(['WO-1-1-pod.pdf', 'WO-1-1-pod-2.pdf', 'WO-1-1-receipt.pdf']);
});

test('a packing receipt from the snapshot is converted at the start', async () => {
  const receipt = {
    ...buildReceiptInsert(),
    driver_id: 'driver',
    source_type: 'packing_order',
    source_id: 'packing-order',
    pdf_path: null,
    file_name: null,
    created_at: TEST_TIME,
  };
  const phone = await startPaperworkPhone({
    packing_orders: [buildPackingOrder({status: 'completed'})],
    piece_receipts: [receipt],
  });

  await phone.waitForConversions();

  expect(phone.getWork().receipts.get('receipt').file_name).toBe(
    'PK-1-receipt.pdf',
  );
});

test('the signed page shows the signature, the signer and the time with its UTC offset', async () => {
  const phone = await startPaperworkPhone();
  await phone.scanDocument(2);
  const {id} = await phone.signDocument('Łukasz Nguyễn');

  await phone.worker.convertNow(id);

  const pdf = await phone.readPdf(phone.getLatestDocument());
  expect(findPixelBounds(pdf, 0, isInkPixel)).not.toBeNull();
  expect(extractPdfPages(pdf)).toEqual([
    expect.stringMatching(
      /Signed by Łukasz Nguyễn · Jan 1\d, 2027, .* \(UTC[+-]\d\d:\d\d\)/,
    ),
    expect.not.stringContaining('Signed by'),
  ]);
});

test('a signer name that the font lacks is stored unchanged', async () => {
  const phone = await startPaperworkPhone();
  await phone.scanDocument();
  const {id} = await phone.signDocument('測試 Jose\u0301 🦄');

  await phone.worker.convertNow(id);

  expect(phone.getLatestDocument()).toMatchObject({
    signer_name: '測試 Jose\u0301 🦄',
    pdf_path: expect.any(String),
  });
});

test('converting a draft sends it with its PDF', async () => {
  const phone = await startPaperworkPhone();
  const {id} = await phone.scanDocument();

  await phone.worker.convertNow(id);

  expect(phone.getState().drafts).toEqual([]);
  expect(phone.getState().entries.map(({item}) => item)).toMatchObject([
    {op: 'insert', payload: {id, file_name: 'WO-1-1-pod.pdf'}},
  ]);
});

test('a draft edited during its conversion is converted again', async () => {
  const phone = await startPaperworkPhone();
  const {id} = await phone.scanDocument();
  const conversion = phone.worker.convertNow(id);

  await waitForProgress(phone);
  await phone.getCore().work.commit(setDocumentKind(id, 'bol'));
  await conversion;

  expect(phone.getLatestDocument().file_name).toBe('WO-1-1-bol.pdf');
});

test('a refusal regenerates an existing PDF with REFUSED on every page', async () => {
  const phone = await startPaperworkPhone();
  await phone.worker.convertNow((await phone.scanDocument(2)).id);

  await phone.closeStop(REFUSED);
  await phone.waitForConversions();

  const document = phone.getLatestDocument();
  expect(document.file_name).toBe('WO-1-1-other.pdf');
  expect(extractPdfPages(await phone.readPdf(document))).toEqual([
    expect.stringContaining('REFUSED · Damaged'),
    expect.stringContaining('REFUSED · Damaged'),
  ]);
});

test('a PDF started before a refusal is not attached after it', async () => {
  const phone = await startPaperworkPhone();
  const {id} = await phone.scanDocument();
  await phone.getCore().work.commit(setDocumentKind(id, 'bol'));
  const conversion = phone.worker.convertNow(id);

  await waitForProgress(phone);
  await phone.closeStop(REFUSED);
  await conversion;

  expect(
    extractPdfPages(await phone.readPdf(phone.getLatestDocument())),
  ).toEqual([expect.stringContaining('REFUSED')]);
});

test('a failed conversion stays pending and is retried after the backoff', async () => {
  const phone = await startPaperworkPhone();
  await phone.closeStop(REFUSED);
  phone.platform.files.setDiskFull(true);
  await phone.worker.retryNow();
  expect(getPendingCount(phone)).toBe(1);

  phone.platform.files.setDiskFull(false);
  phone.platform.clock.advanceTime(5000);
  await waitUntil(() => getPendingCount(phone) === 0);

  expect(findReceipt(phone.getWork(), 'stop').pdf_path).not.toBeNull();
});

test('an unreadable page does not hold up the receipt', async () => {
  const phone = await startPaperworkPhone();
  const {id, page_paths} = await phone.scanDocument();
  const {path} = phone.getCore().fileRepository.findFile(page_paths[0]);
  await phone.platform.files.writeText(path, 'not an image');

  await phone.closeStop(COMPLETED);
  await phone.worker.retryNow();

  expect(phone.worker.store.getState().pendingRowIds).toEqual([id]);
});

test('a rejected PDF update does not start another conversion', async () => {
  const phone = await startPaperworkPhone();
  await phone.closeStop(REFUSED);
  await phone.waitForConversions();
  await phone.flushPromises();

  const update = phone.getState().entries.at(-1);
  await phone
    .getCore()
    .work.updateEntries([
      {...update, status: 'rejected', acknowledgedRevision: null},
    ]);

  expect(findReceipt(phone.getWork(), 'stop').pdf_path).toBeNull();
  expect(getPendingCount(phone)).toBe(0);
});

test('a document without pages is not pending', async () => {
  const phone = await startPaperworkPhone({
    stops: [buildStop({status: 'completed'})],
    paperwork_docs: [buildDocument({page_paths: [], upload_state: 'failed'})],
  });

  expect(getPendingCount(phone)).toBe(0);
});

test('a stopped worker attaches nothing', async () => {
  const phone = await startPaperworkPhone();
  const conversion = phone.worker.convertNow((await phone.scanDocument()).id);

  await waitForProgress(phone);
  phone.worker.stop();
  await conversion;

  expect(phone.getLatestDocument().pdf_path).toBeNull();
});

test("another driver's receipt is not converted", async () => {
  const receipt = {
    ...buildReceiptInsert(),
    driver_id: 'other',
    source_type: 'stop',
    source_id: 'stop',
    pdf_path: null,
    file_name: null,
    created_at: TEST_TIME,
  };
  const phone = await startPaperworkPhone({
    stops: [buildStop({status: 'completed'})],
    piece_receipts: [receipt],
  });

  expect(getPendingCount(phone)).toBe(0);
});

test('a signed document gets its PDF after dispatch removes the stop', async () => {
  const phone = await startPaperworkPhone();
  await phone.scanDocument();
  const {id} = await phone.signDocument('Receiver');
  phone.server.network.setOnline(false);

  await phone
    .getCore()
    .work.storeSnapshot(buildSnapshot({revision: 9, stops: []}));
  await phone.waitForConversions();

  expect(phone.getState().entries.at(-1).item).toMatchObject({
    op: 'update',
    payload: {id, file_name: 'WO-1-1-pod.pdf'},
  });
});

test('Retry makes a PDF again whose file went missing', async () => {
  const phone = await startPaperworkPhone();
  await phone.closeStop(REFUSED);
  await phone.waitForConversions();
  await phone.flushPromises();
  const {work} = phone.getCore();
  const update = phone.getState().entries.at(-1);
  await work.updateEntries([
    {
      ...update,
      status: 'rejected',
      acknowledgedRevision: null,
      lastError: 'file_missing',
    },
  ]);

  await work.retryRejectedEntries('stop');
  await phone.worker.retryNow();

  expect(findReceipt(phone.getWork(), 'stop').pdf_path).toEqual(
    expect.not.stringContaining(update.item.payload.pdf_path),
  );
  expect(findReceipt(phone.getWork(), 'stop').pdf_path).not.toBeNull();
});
