import type {Locator, Page} from '@playwright/test';
import type {Rectangle} from '@/shared/pdf/geometry';
import {
  extractPdfPages,
  findPixelBounds,
  isInkPixel,
} from '../dev/testing/poppler';
import {expect, test} from './support';

const ADD_SIGNATURE = /^Add signature/;

const isScannedPaperPixel = (red: number, _green: number, blue: number) =>
  red > 250 && red - blue >= 3;
const isPrintPixel = (red: number, _green: number, blue: number) =>
  red < 80 && blue < 80;

function getFractions(
  inner: Rectangle | null,
  outer: Rectangle | null,
): Rectangle {
  if (!inner || !outer) {
    throw new Error('inner or outer is not visible');
  }
  return {
    x: (inner.x - outer.x) / outer.width,
    y: (inner.y - outer.y) / outer.height,
    width: inner.width / outer.width,
    height: inner.height / outer.height,
  };
}

const getBox = (page: Page) =>
  page.getByRole('img', {name: 'Signature position'});

const measureOnPage = async (page: Page, locator = getBox(page)) =>
  getFractions(
    await locator.boundingBox(),
    await page.getByTestId('placement-page').boundingBox(),
  );

async function getCenter(locator: Locator) {
  await locator.hover();
  const bounds = await locator.boundingBox();
  if (!bounds) {
    throw new Error(`${locator} is not visible`);
  }
  return {x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2};
}

async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
  const {mouse} = locator.page();
  const {x, y} = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, {steps: 10});
  await mouse.up();
}

test.describe('placement', () => {
  test.use({previewSettings: {scannerResult: 'threePages'}, hasTouch: true});
  test.beforeEach(async ({page, screens, scannedStop}) => {
    await screens.scanDocument();
    await screens.pressButtons(ADD_SIGNATURE);
    await expect(
      screens.getText(`${scannedStop.name} · 1 piece`),
    ).toBeVisible();
    await screens.drawSignature('J. Okafor');
    await screens.pressButtons('Done');
    await expect(getBox(page)).toBeVisible();
  });

  test('the box stops at the edge of the page', async ({
    page,
    screens,
    waitForDocuments,
  }) => {
    await dragBy(getBox(page), 90, 200);
    await screens.pressButtons('Stamp');

    await waitForDocuments({
      signature_box: {
        x: expect.closeTo(1 - 0.42),
        y: expect.closeTo(1 - 0.125),
      },
    });
  });

  test('the handle enlarges the box', async ({page}) => {
    await dragBy(page.getByTestId('resize-handle'), -80, -30);

    await expect
      .poll(async () => (await measureOnPage(page)).width)
      .toBeGreaterThan(0.55);
  });

  test('a size button shrinks the box', async ({page, screens}) => {
    await screens.pressButtons('Smaller');

    await expect
      .poll(async () => (await measureOnPage(page)).width)
      .toBeCloseTo(0.35);
  });

  test('a pinch enlarges the box', async ({page}) => {
    const {x, y} = await getCenter(page.getByTestId('placement-page'));
    const session = await page.context().newCDPSession(page);

    for (let radius = 30; radius <= 120; radius += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: radius === 30 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {x: x - radius, y},
          {x: x + radius, y},
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await expect
      .poll(async () => (await measureOnPage(page)).width)
      .toBeGreaterThan(0.55);
  });

  test('the signature is printed on the chosen page only', async ({
    screens,
    waitForDocuments,
    readServerFile,
  }) => {
    await screens.pressButtons('Next page', 'Stamp', 'Convert to PDF');

    const [document] = await waitForDocuments({
      signature_box: {page: 1},
      pdf_path: expect.any(String),
    });
    const pdf = await readServerFile(document?.pdf_path);
    expect(
      [0, 1, 2].map(index => findPixelBounds(pdf, index, isInkPixel) !== null),
    ).toEqual([false, true, false]);
  });

  test('a piece list can be signed in place of the scan, which is kept', async ({
    screens,
  }) => {
    await screens.pressButtons('Sign a piece list instead');
    await expect(screens.getText('Piece list')).toBeVisible();
    await screens.pressButtons('Stamp');

    await expect(screens.getText('3 pages')).toBeVisible();
    await expect(screens.getText('1 page · signed by J. Okafor')).toBeVisible();
  });

  test('a full disk at Stamp keeps the signature for another try', async ({
    phone,
    screens,
    waitForDocuments,
  }) => {
    await phone.updateSettings({isDiskFull: true});
    await screens.pressButtons('Stamp');
    await expect(screens.getText(/Free up space on the phone/)).toBeVisible();

    await phone.updateSettings({isDiskFull: false});
    await screens.pressButtons('Stamp');

    await waitForDocuments({stamped: true, signer_name: 'J. Okafor'});
  });
});

test('a sideways scan prints upright, with the signature where the preview showed it', async ({
  page,
  phone,
  screens,
  waitForDocuments,
  readServerFile,
}) => {
  await phone.updateSettings({scannerResult: 'sideways'});
  await screens.scanDocument();
  await screens.pressButtons(ADD_SIGNATURE);
  await screens.drawSignature('J. Okafor');
  await screens.pressButtons('Done');
  await dragBy(getBox(page), -120, -90);
  await expect
    .poll(async () => (await measureOnPage(page)).x)
    .toBeLessThan(0.3);
  await screens.getButton('Stamp').hover();
  const previewInk = await measureOnPage(page, getBox(page).locator('path'));

  await screens.pressButtons('Stamp', 'Convert to PDF');

  const [document] = await waitForDocuments({pdf_path: expect.any(String)});
  const pdf = await readServerFile(document?.pdf_path);
  const measureInPdf = (filter: typeof isInkPixel) =>
    getFractions(
      findPixelBounds(pdf, 0, filter),
      findPixelBounds(pdf, 0, isScannedPaperPixel),
    );
  const headingTop = 113 / 1650;
  expect(measureInPdf(isPrintPixel).y).toBeCloseTo(headingTop, 2);
  const printedInk = measureInPdf(isInkPixel);
  for (const key of ['x', 'y', 'width', 'height'] as const) {
    // The browser's bounds of a stroked path include a margin for its joins.
    expect(Math.abs(printedInk[key] - previewInk[key]), key).toBeLessThan(0.02);
  }
});

test.describe('pad', () => {
  test.beforeEach(async ({screens, scannedStop}) => {
    await screens.pressButtons(ADD_SIGNATURE);
    await expect(
      screens.getText(`${scannedStop.name} · 1 piece`),
    ).toBeVisible();
  });

  test('a dot and a blank name are refused, each with its reason', async ({
    page,
    screens,
  }) => {
    await screens.getField('Signer name').fill('   ');
    await page.getByLabel('Signature pad').click();
    await screens.pressButtons('Done');

    await expect(screens.getText("Type the signer's name.")).toBeVisible();
    await expect(screens.getText(/A signature is needed/)).toBeVisible();
  });

  test('Clear removes the strokes', async ({screens}) => {
    await screens.drawSignature('J. Okafor');
    await screens.pressButtons('Clear', 'Done');

    await expect(screens.getText(/A signature is needed/)).toBeVisible();
  });

  test('going back from the placement keeps the signature and asks before discarding it', async ({
    screens,
  }) => {
    await screens.drawSignature('J. Okafor');
    await screens.pressButtons('Done', 'Back', 'Back');
    await expect(screens.getText('Discard this signature?')).toBeVisible();

    await screens.pressButtons('Keep it', 'Done', 'Stamp');

    await expect(screens.getText('1 page · signed by J. Okafor')).toBeVisible();
  });

  test('a double tap on Done does not stamp', async ({page, screens}) => {
    await screens.drawSignature('J. Okafor');
    await expect(screens.getButton('Done')).toBeEnabled();

    await screens.getButton('Done').dblclick();
    await screens.pressButtons('Larger');

    await expect(getBox(page)).toBeVisible();
  });

  test('a signed piece list is shown and printed after a restart', async ({
    phone,
    screens,
    scannedStop,
    waitForDocuments,
    readServerFile,
  }) => {
    await screens.drawSignature('Łukasz Тест 測試');
    await screens.pressButtons('Done', 'Stamp');
    await screens.expectStep('Paperwork');

    await phone.launch();
    await screens.pressButtons(/WO-1001/);
    await screens.getStopRow(scannedStop).click();
    await screens.openStep('Paperwork');
    await screens.pressButtons(/^Proof of delivery/);
    await expect(screens.getText('Piece list')).toBeVisible();
    await screens.pressButtons('Convert to PDF');

    const [document] = await waitForDocuments({
      signer_name: 'Łukasz Тест 測試',
      pdf_path: expect.any(String),
    });
    expect(extractPdfPages(await readServerFile(document?.pdf_path))).toEqual([
      expect.stringMatching(
        /Piece list.*PKG-1 Carton Scanned.*Signed by Łukasz Тест/,
      ),
    ]);
  });
});
