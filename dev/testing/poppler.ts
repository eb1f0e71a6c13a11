import {execFileSync} from 'node:child_process';
import {PNG} from 'pngjs';

type PixelFilter = (red: number, green: number, blue: number) => boolean;

export const isInkPixel: PixelFilter = (red, green, blue) =>
  red < 60 && green < 90 && blue > 90 && blue - red > 60;

export const isGreenPixel: PixelFilter = (red, green, blue) =>
  green > 150 && red < 100 && blue < 100;

export const isYellowPixel: PixelFilter = (red, green, blue) =>
  red > 200 && green > 200 && blue < 100;

export function runPoppler(command: string, input: Uint8Array, args: string[]) {
  return execFileSync(command, args, {input, maxBuffer: 64 * 1024 * 1024});
}

/** Returns each page's text in reading order, with runs of white space collapsed. */
export function extractPdfPages(pdf: Uint8Array): string[] {
  return runPoppler('pdftotext', pdf, ['-raw', '-', '-'])
    .toString()
    .split('\f')
    .slice(0, -1)
    .map(text => text.replace(/\s+/g, ' ').trim());
}

export function readPdfInfo(pdf: Uint8Array): string {
  return runPoppler('pdfinfo', pdf, ['-']).toString();
}

/** Returns the bounding box, in points, of the rendered pixels that pass `filter`, or null without any. */
export function findPixelBounds(
  pdf: Uint8Array,
  pageIndex: number,
  filter: PixelFilter,
) {
  const pixelsPerPoint = 2;
  const {data, width} = PNG.sync.read(
    runPoppler('pdftoppm', pdf, [
      ...['-png', '-singlefile', '-r', `${72 * pixelsPerPoint}`],
      ...['-f', `${pageIndex + 1}`, '-'],
    ]),
  );
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let offset = 0; offset < data.length; offset += 4) {
    if (
      filter(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0)
    ) {
      const x = (offset / 4) % width;
      const y = Math.floor(offset / 4 / width);
      left = x < left ? x : left;
      top = y < top ? y : top;
      right = x >= right ? x + 1 : right;
      bottom = y + 1;
    }
  }
  return right === 0
    ? null
    : {
        x: left / pixelsPerPoint,
        y: top / pixelsPerPoint,
        width: (right - left) / pixelsPerPoint,
        height: (bottom - top) / pixelsPerPoint,
      };
}
