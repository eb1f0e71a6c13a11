import {i18n} from '@/shared/i18n';
import {loadPrintContext} from '@/shared/pdf/printContext';
import {createFakeDevice} from '../../../../dev/fakes/fakeDevice';
import {
  buildDocument,
  buildPackingOrder,
  buildStop,
  buildWorkState,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {testFontSource} from '../../../../dev/testing/pdfFixtures';
import {extractPdfPages} from '../../../../dev/testing/poppler';
import {createRowPdf} from './createRowPdf';

afterEach(() => i18n.changeLanguage('en'));

const buildLine = (overrides = {}) => ({
  code: 'PKG-1',
  description: 'Carton',
  seat_label: null,
  status: 'confirmed',
  quantity: 1,
  note: null,
  ...overrides,
});

const buildLines = (count, status) =>
  Array.from({length: count}, (_, index) =>
    buildLine({code: `PKG-${index}`, status}),
  );

async function printReceipt(snapshot, lines, overrides = {}) {
  const sumQuantities = isCounted =>
    lines.filter(isCounted).reduce((sum, line) => sum + line.quantity, 0);
  const receipt = {
    id: 'receipt',
    source_type: 'stop',
    source_id: 'stop',
    pieces_expected: sumQuantities(line => line.status !== 'extra'),
    pieces_confirmed: sumQuantities(line => line.status === 'confirmed'),
    lines,
    created_at: TEST_TIME,
    ...overrides,
  };
  const context = await loadPrintContext({
    device: createFakeDevice(),
    pdf: testFontSource,
  });
  const pdf = await createRowPdf(buildWorkState(snapshot), receipt, {
    ...context,
    onProgress: () => {},
  });
  return extractPdfPages(pdf);
}

test('a receipt names the organization, stop, driver, signer and time', async () => {
  const [text] = await printReceipt(
    {
      stops: [buildStop({status: 'completed', arrived_at: TEST_TIME})],
      paperwork_docs: [buildDocument({signer_name: 'J. Okafor'})],
    },
    [buildLine()],
  );

  expect(text).toContain('Northline Freight Delivery receipt WO-1 · Stop 1');
  expect(text).toContain('Lakeview Pharmacy 1840 Harbor Rd');
  expect(text).toContain('Test Driver Van 214');
  expect(text).toContain('Signed by J. Okafor');
  expect(text).toMatch(/Jan 1\d, 2027, .*\(UTC[+-]\d\d:\d\d\)/);
});

test('a partial receipt shows seats, the shortfall and extras', async () => {
  const [text] = await printReceipt({stops: [buildStop({status: 'partial'})]}, [
    buildLine({code: 'A', seat_label: 'L2-Front'}),
    buildLine({code: 'B', status: 'short'}),
    buildLine({code: 'C', status: 'extra', description: '', note: 'Unlisted'}),
  ]);

  expect(text).toContain('Partial Pieces delivered: 1 of 2.');
  expect(text).toContain(
    'A Carton L2-Front Confirmed B Carton – Short C Unlisted – Extra',
  );
});

test('a receipt of 300 lines lists each once, under a header on every page', async () => {
  const lines = buildLines(300, 'confirmed');

  const pages = await printReceipt(
    {stops: [buildStop({status: 'completed'})]},
    lines,
  );

  expect(pages.join(' ').match(/PKG-\d+/g)).toEqual(
    lines.map(line => line.code),
  );
  pages.forEach((text, index) => {
    expect(text).toContain('Code Description Seat Status');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
});

test('texts of the maximum length are printed in full', async () => {
  const pages = await printReceipt(
    {stops: [buildStop({status: 'refused', refusal_reason: 'Ж'.repeat(2000)})]},
    [
      buildLine({
        code: 'Ю'.repeat(512),
        description: 'Ш'.repeat(2000),
        note: 'Щ '.repeat(1000),
        status: 'returned',
      }),
    ],
  );

  const countLetter = letter => pages.join('').split(letter).length - 1;
  expect(['Ю', 'Ш', 'Щ'].map(countLetter)).toEqual([512, 2000, 1000]);
  expect(countLetter('Ж')).toBeGreaterThanOrEqual(2000);
});

test.each([
  ['en', /deliver|confirm|complete/i],
  ['es', /entreg|confirm|complet/i],
])(
  'no page of a refusal in %s reads as a delivery',
  async (language, deliveryPattern) => {
    await i18n.changeLanguage(language);

    const pages = await printReceipt(
      {stops: [buildStop({status: 'refused', refusal_reason: 'Damaged'})]},
      buildLines(60, 'returned'),
    );

    expect(pages.length).toBeGreaterThan(1);
    for (const text of pages) {
      expect(text).toContain('REFUSED · Damaged');
      expect(text).not.toMatch(deliveryPattern);
    }
  },
);

test('a refused pickup marks its pieces as not collected', async () => {
  const [text] = await printReceipt(
    {
      stops: [
        buildStop({
          kind: 'pickup',
          status: 'refused',
          refusal_reason: 'Closed',
        }),
      ],
    },
    [buildLine({status: 'not_collected'})],
  );

  expect(text).toContain('Nothing was collected. Reason: Closed');
  expect(text).toContain('PKG-1 Carton – Not collected');
});

test('a short-packed receipt shows quantities and the reason', async () => {
  const [text] = await printReceipt(
    {
      packing_orders: [
        buildPackingOrder({
          status: 'completed',
          short_pack_reason: 'Out of stock',
        }),
      ],
    },
    [
      buildLine({code: 'SKU-1', quantity: 5}),
      buildLine({code: 'SKU-1', quantity: 3, status: 'short'}),
    ],
    {source_type: 'packing_order', source_id: 'packing-order'},
  );

  expect(text).toContain(
    'Short-packed Units packed: 5 of 8. Reason: Out of stock',
  );
  expect(text).toContain('SKU-1 Carton 5 Confirmed SKU-1 Carton 3 Short');
});
