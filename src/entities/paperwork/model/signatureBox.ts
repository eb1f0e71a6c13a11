import type {SignatureBox} from '@/shared/api/types';
import type {Rectangle, Size} from '@/shared/pdf/geometry';

/** Width over height of every signature drawing, and therefore of its box. */
export const SIGNATURE_ASPECT_RATIO = 2.6;

const INITIAL_WIDTH = 0.42;
const MAX_INITIAL_HEIGHT = 0.25;
const INITIAL_RIGHT_EDGE = 0.95;
const INITIAL_BOTTOM_EDGE = 0.93;
const MIN_LONGER_SIDE = 0.15;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns a box at the lower right of the page at `pageIndex`, whose upright size is `pageSize`. */
export function createSignatureBox(
  pageIndex: number,
  pageSize: Size,
): SignatureBox {
  const heightPerWidth =
    pageSize.width / pageSize.height / SIGNATURE_ASPECT_RATIO;
  const w = Math.min(INITIAL_WIDTH, MAX_INITIAL_HEIGHT / heightPerWidth);
  const h = w * heightPerWidth;
  return {
    page: pageIndex,
    x: INITIAL_RIGHT_EDGE - w,
    y: INITIAL_BOTTOM_EDGE - h,
    w,
    h,
  };
}

/** The deltas are page fractions. The box stops at the page's edges. */
export function moveSignatureBox(
  box: SignatureBox,
  deltaX: number,
  deltaY: number,
): SignatureBox {
  'worklet';
  return {
    ...box,
    x: clamp(box.x + deltaX, 0, 1 - box.w),
    y: clamp(box.y + deltaY, 0, 1 - box.h),
  };
}

/** Scales the box around `anchor`, keeping its aspect ratio and keeping it on the page. */
export function scaleSignatureBox(
  box: SignatureBox,
  factor: number,
  anchor: 'center' | 'bottomRight',
): SignatureBox {
  'worklet';
  const longerSide = Math.max(box.w, box.h);
  const scale = clamp(factor, MIN_LONGER_SIDE / longerSide, 1 / longerSide);
  const w = Math.min(box.w * scale, 1);
  const h = Math.min(box.h * scale, 1);
  const anchorFraction = anchor === 'center' ? 0.5 : 1;
  return moveSignatureBox(
    {...box, w, h},
    (box.w - w) * anchorFraction,
    (box.h - h) * anchorFraction,
  );
}

/** Returns the box as a rectangle in the units of `pageSize`, or in page fractions by default. */
export function getSignatureBounds(
  {x, y, w, h}: SignatureBox,
  pageSize?: Size,
): Rectangle {
  'worklet';
  const {width, height} = pageSize ?? {width: 1, height: 1};
  return {x: x * width, y: y * height, width: w * width, height: h * height};
}
