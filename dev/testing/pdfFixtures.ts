import {readFile} from 'node:fs/promises';
import {PDFDocument, rgb} from 'pdf-lib';
import type {FontSource} from '@/shared/pdf/fonts';
import {runPoppler} from './poppler';

export const testFontSource: FontSource = {
  readFont: async weight =>
    new Uint8Array(
      await readFile(
        `assets/fonts/DejaVuSans${weight === 'bold' ? '-Bold' : ''}.ttf`,
      ),
    ),
};

// The corner of the stored image that each EXIF orientation displays at the top left.
const TOP_LEFT_CORNERS = [
  'top left',
  'top right',
  'bottom right',
  'bottom left',
  'top left',
  'bottom left',
  'bottom right',
  'top right',
];

function createExifSegment(orientation: number) {
  const tiffHeader = '4d4d002a00000008';
  const directory = `0001011200030000000100${`0${orientation}`}000000000000`;
  return Buffer.from(`ffe10022457869660000${tiffHeader}${directory}`, 'hex');
}

/**
 * Returns a JPEG with the EXIF `orientation`. Upright, it is a yellow page of
 * 300 x 400 pixels with a green mark of 100 x 50 at its top left.
 */
export async function createPageJpeg(orientation = 1): Promise<Uint8Array> {
  const isTransposed = orientation >= 5;
  const [width, height] = isTransposed ? [400, 300] : [300, 400];
  const mark = isTransposed
    ? {width: 50, height: 100}
    : {width: 100, height: 50};
  const corner = TOP_LEFT_CORNERS[orientation - 1] ?? '';

  const document = await PDFDocument.create();
  const page = document.addPage([width, height]);
  page.drawRectangle({width, height, color: rgb(1, 1, 0)});
  page.drawRectangle({
    ...mark,
    x: corner.includes('left') ? 0 : width - mark.width,
    y: corner.includes('bottom') ? 0 : height - mark.height,
    color: rgb(0, 0.8, 0),
  });
  const jpeg = runPoppler('pdftoppm', await document.save(), [
    '-jpeg',
    '-r',
    '72',
    '-',
  ]);
  return new Uint8Array(
    Buffer.concat([
      jpeg.subarray(0, 2),
      createExifSegment(orientation),
      jpeg.subarray(2),
    ]),
  );
}
