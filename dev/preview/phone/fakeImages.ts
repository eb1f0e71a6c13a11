import type {DocumentScanner, ImageResizer} from '@/shared/platform';
import {decodeDataUri, encodeDataUri} from '../../fakes/dataUri';
import type {ScannerResult} from '../controls';
import {drawBillOfLading, getCanvasContext} from './drawBillOfLading';
import {getSettings} from './previewStore';

const JPEG_START = [0xff, 0xd8];
/** An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise to display. */
// prettier-ignore
const EXIF_ORIENTATION_6 = [
  0xff, 0xe1, 0x00, 0x22, 0x45, 0x78, 0x69, 0x66, 0x00, 0x00,
  0x4d, 0x4d, 0x00, 0x2a, 0x00, 0x00, 0x00, 0x08, 0x00, 0x01,
  0x01, 0x12, 0x00, 0x03, 0x00, 0x00, 0x00, 0x01, 0x00, 0x06, 0x00, 0x00,
  0x00, 0x00, 0x00, 0x00,
];

export const encodeJpeg = (canvas: HTMLCanvasElement) =>
  canvas.toDataURL('image/jpeg', 0.8);

function encodeSidewaysJpeg(page: HTMLCanvasElement) {
  const canvas = document.createElement('canvas');
  canvas.width = page.height;
  canvas.height = page.width;
  const context = getCanvasContext(canvas);
  context.translate(0, page.width);
  context.rotate(-Math.PI / 2);
  context.drawImage(page, 0, 0);
  const segments = decodeDataUri(encodeJpeg(canvas)).slice(JPEG_START.length);
  return encodeDataUri(
    new Uint8Array([...JPEG_START, ...EXIF_ORIENTATION_6, ...segments]),
  );
}

const PAGE_SOURCES: Record<ScannerResult, () => string[]> = {
  billOfLading: () => [encodeJpeg(drawBillOfLading(1, 1))],
  threePages: () =>
    [1, 2, 3].map(page => encodeJpeg(drawBillOfLading(page, 3))),
  sideways: () => [encodeSidewaysJpeg(drawBillOfLading(1, 1))],
  corrupt: () => [encodeDataUri(new Uint8Array([...JPEG_START, 1, 2, 3]))],
  cancelled: () => [],
  unavailable() {
    throw new Error('The document scanner is unavailable');
  },
};

export const fakeDocumentScanner: DocumentScanner = {
  scanPages: async () => PAGE_SOURCES[getSettings().scannerResult](),
};

export const fakeImageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, maxSidePixels) {
    const image = new Image();
    image.src = sourceUri;
    await image.decode();
    const scale = maxSidePixels / Math.max(image.width, image.height);
    if (scale >= 1) {
      // Redrawing would apply the EXIF orientation, which Android's resizer keeps as a tag.
      return sourceUri;
    }
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(image.width * scale);
    canvas.height = Math.round(image.height * scale);
    getCanvasContext(canvas).drawImage(
      image,
      0,
      0,
      canvas.width,
      canvas.height,
    );
    return encodeJpeg(canvas);
  },
};
