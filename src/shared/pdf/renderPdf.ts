import * as pdf from 'pdf-lib';
import {
  printColors,
  type Drawing,
  type FontWeight,
  type TextElement,
} from './drawing';
import {fontEngine, splitTextRuns} from './fontEngine';
import type {PrintFonts} from './fonts';
import {fitRectangle, type Rectangle, type Size} from './geometry';
import type {JpegHeader} from './jpeg';
import {yieldToEventLoop} from './yieldToEventLoop';

export interface JpegImage extends JpegHeader {
  bytes: Uint8Array;
}

/** `content` is fitted to `frame`, which is in points from the sheet's top left corner. */
export interface Layer {
  content: Drawing | JpegImage;
  frame: Rectangle;
}

export interface PdfContent {
  title: string;
  author: string;
  paperSize: Size;
  /** Each entry holds one sheet's layers, bottom first. */
  sheets: Layer[][];
  /** Printed diagonally across every sheet. The bold font must cover it. */
  watermark: string | null;
}

interface Canvas {
  page: pdf.PDFPage;
  fonts: Record<FontWeight, {font: pdf.PDFFont; key: pdf.PDFName}>;
}

type Matrix = [number, number, number, number, number, number];

// Indexed by EXIF orientation minus 1. Each matrix maps the stored image onto the upright unit square.
const ORIENTATION_MATRICES: Matrix[] = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [1, 0, 0, -1, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [0, -1, 1, 0, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [0, 1, -1, 0, 1, 0],
];

// Both values bound the time between two yields to the event loop.
const ELEMENTS_PER_TICK = 40;
const OBJECTS_PER_TICK = 2;

function parseColor(color: string): pdf.RGB {
  const getChannel = (offset: number) =>
    parseInt(color.slice(offset, offset + 2), 16) / 255;
  return pdf.rgb(getChannel(1), getChannel(3), getChannel(5));
}

function drawText({page, fonts}: Canvas, element: TextElement) {
  const {font, key} = fonts[element.weight];
  const runs = splitTextRuns(element.text);
  page.pushOperators(
    pdf.beginText(),
    pdf.setFillingColor(parseColor(element.color)),
    pdf.setFontAndSize(key, element.fontSize),
    pdf.moveText(element.x, -element.y),
    ...runs.map(run => pdf.showText(font.encodeText(run))),
    pdf.endText(),
  );
}

/** Draws with the drawing's top left corner at the origin, so its `y` values are negated. */
async function drawElements(canvas: Canvas, {elements}: Drawing) {
  for (const [index, element] of elements.entries()) {
    if (index % ELEMENTS_PER_TICK === 0) {
      await yieldToEventLoop();
    }
    if (element.type === 'text') {
      drawText(canvas, element);
    } else if (element.type === 'rect') {
      canvas.page.drawRectangle({
        x: element.x,
        y: -element.y - element.height,
        width: element.width,
        height: element.height,
        color: parseColor(element.color),
      });
    } else {
      canvas.page.drawSvgPath(element.pathData, {
        borderColor: parseColor(element.color),
        borderWidth: element.strokeWidth,
        borderLineCap: pdf.LineCapStyle.Round,
      });
    }
  }
}

async function drawJpeg(page: pdf.PDFPage, jpeg: JpegImage) {
  // pdf-lib ignores a typed array's byteOffset.
  const bytes = jpeg.bytes.byteOffset === 0 ? jpeg.bytes : jpeg.bytes.slice();
  const image = await page.doc.embedJpg(bytes);
  const matrix = ORIENTATION_MATRICES[jpeg.orientation - 1];
  if (!matrix) {
    throw new RangeError(`orientation ${jpeg.orientation} is outside 1 to 8`);
  }
  page.pushOperators(
    pdf.concatTransformationMatrix(jpeg.width, 0, 0, jpeg.height, 0, 0),
    pdf.translate(0, -1),
    pdf.concatTransformationMatrix(...matrix),
  );
  page.drawImage(image, {width: 1, height: 1});
}

async function drawLayer(canvas: Canvas, {content, frame}: Layer) {
  const {page} = canvas;
  const bounds = fitRectangle(content, frame);
  const scale = bounds.width / content.width;
  page.pushOperators(
    pdf.pushGraphicsState(),
    pdf.translate(bounds.x, page.getHeight() - bounds.y),
    pdf.scale(scale, scale),
    pdf.setLineJoin(pdf.LineJoinStyle.Round),
  );
  await ('elements' in content
    ? drawElements(canvas, content)
    : drawJpeg(page, content));
  page.pushOperators(pdf.popGraphicsState());
}

function drawWatermark({page, fonts}: Canvas, text: string) {
  const {font} = fonts.bold;
  const textWidth = page.getWidth();
  const size = textWidth / font.widthOfTextAtSize(text, 1);
  page.pushOperators(
    pdf.pushGraphicsState(),
    pdf.translate(page.getWidth() / 2, page.getHeight() / 2),
    pdf.rotateDegrees(45),
  );
  page.drawText(text, {
    font,
    size,
    x: -textWidth / 2,
    y: -size / 3,
    color: parseColor(printColors.danger),
    opacity: 0.16,
  });
  page.pushOperators(pdf.popGraphicsState());
}

/** Import this module dynamically: it loads pdf-lib. `onProgress` receives a fraction from 0 to 1. */
export async function renderPdf(
  content: PdfContent,
  fonts: PrintFonts,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  await yieldToEventLoop();
  const document = await pdf.PDFDocument.create({updateMetadata: false});
  document.registerFontkit(fontEngine);
  document.setTitle(content.title);
  document.setAuthor(content.author);
  document.setCreator('Runsheet');
  async function embedFont(weight: FontWeight) {
    await yieldToEventLoop();
    return document.embedFont(fonts[weight].bytes, {subset: true});
  }
  const regularFont = await embedFont('regular');
  const boldFont = await embedFont('bold');

  for (const [sheetIndex, layers] of content.sheets.entries()) {
    const {width, height} = content.paperSize;
    const page = document.addPage([width, height]);
    const addFont = (font: pdf.PDFFont) => ({
      font,
      key: page.node.newFontDictionary(font.name, font.ref),
    });
    const canvas = {
      page,
      fonts: {regular: addFont(regularFont), bold: addFont(boldFont)},
    };
    for (const layer of layers) {
      await drawLayer(canvas, layer);
    }
    if (content.watermark !== null) {
      drawWatermark(canvas, content.watermark);
    }
    onProgress((sheetIndex + 1) / content.sheets.length);
  }

  for (const font of [regularFont, boldFont]) {
    await yieldToEventLoop();
    await font.embed();
  }
  return document.save({objectsPerTick: OBJECTS_PER_TICK});
}
