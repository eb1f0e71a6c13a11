import fc from 'fast-check';
import {createPageJpeg, testFontSource} from '../../../dev/testing/pdfFixtures';
import {
  extractPdfPages,
  findPixelBounds,
  isGreenPixel,
  isInkPixel,
  isYellowPixel,
  readPdfInfo,
} from '../../../dev/testing/poppler';
import {createPdf, getPageFrame} from './createPdf';
import {printColors} from './drawing';
import {loadFonts} from './fonts';
import {readJpegHeader} from './jpeg';
import {getPaperSize} from './paperSize';
import {layoutText} from './textLayout';

const DIAGONAL_SIGNATURE = {
  width: 90,
  height: 40,
  elements: [
    {
      type: 'path',
      pathData: 'M0 0C30 10 60 30 90 40',
      strokeWidth: 1,
      color: printColors.ink,
    },
  ],
};

async function createJpegPage(orientation) {
  const bytes = await createPageJpeg(orientation);
  return {bytes, ...readJpegHeader(bytes)};
}

async function createTestPdf(overrides) {
  return createPdf(
    {
      title: 'Title',
      author: 'Author',
      paperSize: getPaperSize('US'),
      signature: null,
      alert: null,
      getFooter: () => ({caption: null, reference: '', pageNumber: ''}),
      ...overrides,
    },
    await loadFonts(testFontSource),
    () => {},
  );
}

async function createTextPdf(text, weight = 'regular') {
  const {width, height} = getPageFrame(getPaperSize('US'));
  const fonts = await loadFonts(testFontSource);
  const elements = layoutText(
    fonts,
    text,
    {x: 0, y: 0, width},
    {fontSize: 9, weight},
  );
  return createTestPdf({title: text, pages: [{width, height, elements}]});
}

function measureOnPage(pdf, pageIndex, filter) {
  const page = findPixelBounds(pdf, pageIndex, isYellowPixel);
  const bounds = findPixelBounds(pdf, pageIndex, filter);
  return {
    x: (bounds.x - page.x) / page.width,
    y: (bounds.y - page.y) / page.height,
    width: bounds.width / page.width,
    height: bounds.height / page.height,
  };
}

const closeToBounds = bounds =>
  Object.fromEntries(
    Object.entries(bounds).map(([key, value]) => [
      key,
      expect.closeTo(value, 2),
    ]),
  );

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a page with EXIF orientation %i is upright',
  async orientation => {
    const pdf = await createTestPdf({
      pages: [await createJpegPage(orientation)],
    });

    expect(measureOnPage(pdf, 0, isGreenPixel)).toEqual(
      closeToBounds({x: 0, y: 0, width: 1 / 3, height: 1 / 8}),
    );
  },
);

test('the signature fills its box on a rotated page, and only on that page', async () => {
  const bounds = {x: 0.6, y: 0.8, width: 0.3, height: 0.1};

  const pdf = await createTestPdf({
    pages: [await createJpegPage(1), await createJpegPage(6)],
    signature: {pageIndex: 1, drawing: DIAGONAL_SIGNATURE, bounds},
  });

  expect(measureOnPage(pdf, 1, isInkPixel)).toEqual(closeToBounds(bounds));
  expect(findPixelBounds(pdf, 0, isInkPixel)).toBeNull();
});

test('a JPEG inside a larger buffer is embedded', async () => {
  const page = await createJpegPage(1);
  const bytes = new Uint8Array([0, 0, ...page.bytes]).subarray(2);

  const pdf = await createTestPdf({pages: [{...page, bytes}]});

  expect(findPixelBounds(pdf, 0, isGreenPixel)).not.toBeNull();
});

test.each([
  ['US', '(letter)'],
  ['MX', '(letter)'],
  ['DE', '(A4)'],
])('the paper of %s is %s', async (countryCode, paperName) => {
  const pdf = await createTestPdf({
    paperSize: getPaperSize(countryCode),
    pages: [await createJpegPage(1)],
  });

  expect(readPdfInfo(pdf)).toContain(paperName);
});

test.each([
  ['Łukasz', 'Łukasz'],
  ['Nguyễn', 'Nguyễn'],
  ['Тест', 'Тест'],
  ['Jose\u0301', 'José'],
  ['3:27\u202fPM', '3:27 PM'],
  ['office (first) \\ floor', 'office (first) \\ floor'],
  ['A\u001dB\r\nC', 'A B C'],
  ['A 測試 🦄', 'A \ufffd\ufffd \ufffd'],
])('the text %j is extracted as %j', async (text, expectedText) => {
  expect(extractPdfPages(await createTextPdf(text))).toEqual([expectedText]);
});

test('digits after Hebrew text keep their order', async () => {
  const [text] = extractPdfPages(await createTextPdf('הרצל 1234'));

  expect(text).toContain('1234');
});

test.each(['regular', 'bold'])(
  'every script of the %s font can be printed',
  async weight => {
    const fonts = await loadFonts(testFontSource);
    const elements = Array.from({length: 0x20000 / 16}, (_, block) =>
      String.fromCodePoint(block * 16 + 5, block * 16 + 10),
    )
      .filter(text => fonts[weight].getCharacterWidth([...text][0]) !== null)
      .flatMap(text =>
        layoutText(fonts, text, {x: 0, y: 0, width: 99}, {fontSize: 9, weight}),
      );

    const pdf = await createTestPdf({
      pages: [{width: 99, height: 99, elements}],
    });

    expect(extractPdfPages(pdf)).toHaveLength(1);
  },
);

test('arbitrary text yields a readable PDF', async () => {
  const codeUnit = fc.nat(0x33ff).map(code => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom('\ud83d', '👩‍👧', '\0'));

  await fc.assert(
    fc.asyncProperty(fc.string({unit, minLength: 200}), async text => {
      expect(extractPdfPages(await createTextPdf(text))).toHaveLength(1);
    }),
    {seed: 1, numRuns: 8},
  );
});
