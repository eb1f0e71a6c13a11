import type {Size} from './geometry';

/** `width` and `height` describe the upright image, after `orientation` is applied. */
export interface JpegHeader extends Size {
  /** The EXIF orientation, 1 to 8. */
  orientation: number;
}

const START_OF_IMAGE = 0xffd8;
const EXIF_SEGMENT = 0xffe1;
const FILL_BYTES = 0xffff;
// Baseline, extended and progressive frames: the encodings that PDF readers decode.
const FRAME_SEGMENTS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_IDENTIFIER = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const DIRECTORY_ENTRY_BYTES = 12;
const FIRST_TRANSPOSED_ORIENTATION = 5;

/** Malformed EXIF data yields orientation 1, which is how image views display it. */
function readOrientation(view: DataView, start: number, end: number): number {
  const isLittleEndian = view.getUint16(start) === LITTLE_ENDIAN_MARK;
  const directory = start + view.getUint32(start + 4, isLittleEndian);
  const entryCount =
    directory + 2 <= end ? view.getUint16(directory, isLittleEndian) : 0;

  for (let index = 0; index < entryCount; index += 1) {
    const entry = directory + 2 + index * DIRECTORY_ENTRY_BYTES;
    if (
      entry + DIRECTORY_ENTRY_BYTES <= end &&
      view.getUint16(entry, isLittleEndian) === ORIENTATION_TAG
    ) {
      const orientation = view.getUint16(entry + 8, isLittleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : 1;
    }
  }
  return 1;
}

function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === START_OF_IMAGE >> 8 && bytes[1] === START_OF_IMAGE % 256;
}

/** Throws when `bytes` has no readable JPEG frame header. */
export function readJpegHeader(bytes: Uint8Array): JpegHeader {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let orientation = 1;
  let offset = 2;

  while (isJpeg(bytes) && offset + 9 <= bytes.length) {
    const marker = view.getUint16(offset);
    if (FRAME_SEGMENTS.includes(marker)) {
      const height = view.getUint16(offset + 5);
      const width = view.getUint16(offset + 7);
      return orientation >= FIRST_TRANSPOSED_ORIENTATION
        ? {width: height, height: width, orientation}
        : {width, height, orientation};
    }
    const end =
      marker === FILL_BYTES
        ? offset + 1
        : offset + 2 + view.getUint16(offset + 2);
    if (
      marker === EXIF_SEGMENT &&
      view.getUint32(offset + 4) === EXIF_IDENTIFIER
    ) {
      orientation = readOrientation(view, offset + 10, end);
    }
    offset = end;
  }
  throw new Error(`No JPEG frame header in ${bytes.length} bytes`);
}
