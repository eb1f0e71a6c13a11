import {loadPrintContext} from '@/shared/pdf/printContext';
import {createFakeDevice} from '../../../../dev/fakes/fakeDevice';
import {
  buildPackingLine,
  buildPackingOrder,
  buildPiece,
  buildWorkState,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {testFontSource} from '../../../../dev/testing/pdfFixtures';
import {createPieceListPages} from './pieceList';
import {createSignatureBox} from './signatureBox';

const buildPieces = count =>
  Array.from({length: count}, (_, index) =>
    buildPiece({id: `piece-${index}`, barcode: `PKG-${index}`}),
  );

const listTexts = pages =>
  pages.flatMap(page => page.elements).flatMap(element => element.text ?? []);

async function createPages(
  snapshot,
  target = {targetType: 'stop', targetId: 'stop'},
) {
  const context = await loadPrintContext({
    device: createFakeDevice(),
    pdf: testFontSource,
  });
  return createPieceListPages(
    buildWorkState(snapshot),
    target,
    TEST_TIME,
    context,
  );
}

test('each piece is listed with its scan state', async () => {
  const pieces = [
    buildPiece({id: 'a', barcode: 'A', scanned_at: TEST_TIME}),
    buildPiece({id: 'b', barcode: 'B'}),
    buildPiece({
      id: 'c',
      barcode: 'C',
      expected: false,
      scanned_at: TEST_TIME,
      description: '',
      extra_note: 'Added',
    }),
  ];

  expect(listTexts(await createPages({pieces})).join('|')).toContain(
    'A|Carton|Scanned|B|Carton|Not scanned|C|Added|Extra',
  );
});

test('the list of a delivery states no outcome', async () => {
  const pages = await createPages({
    pieces: [buildPiece({scanned_at: TEST_TIME})],
  });

  expect(listTexts(pages).join(' ')).not.toMatch(
    /deliver|complete|confirm|receiv|partial|refus/i,
  );
});

test('300 pieces appear once each, in order', async () => {
  const pieces = buildPieces(300);

  const texts = listTexts(await createPages({pieces}));

  expect(texts.filter(text => text.startsWith('PKG-'))).toEqual(
    pieces.map(piece => piece.barcode),
  );
});

test('no text lies under the initial signature box', async () => {
  const [page] = await createPages({pieces: buildPieces(300)});
  const boxTop = createSignatureBox(0, page).y * page.height;

  const elements = page.elements.filter(element => element.y > boxTop);

  expect(listTexts([{elements}])).toEqual(['Signature']);
});

test('a list longer than a document says how many lines it omits', async () => {
  const pages = await createPages({pieces: buildPieces(2000)});

  const texts = listTexts(pages);
  const omittedCount =
    2000 - texts.filter(text => text.startsWith('PKG-')).length;
  expect(pages.length).toBeLessThanOrEqual(30);
  expect(texts.at(-1)).toBe(
    `${omittedCount} more lines do not fit on this list.`,
  );
});

test("a packing order's list shows each line's quantities", async () => {
  const pages = await createPages(
    {
      packing_orders: [buildPackingOrder()],
      packing_lines: [
        buildPackingLine({qty_expected: 9, qty_received: 8, qty_packed: 7}),
      ],
    },
    {targetType: 'packing_order', targetId: 'packing-order'},
  );

  expect(listTexts(pages).join('|')).toContain('SKU-1|9|8|7');
});
