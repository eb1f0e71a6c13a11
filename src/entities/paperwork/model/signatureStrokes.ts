import {printColors, type Drawing} from '@/shared/pdf/drawing';
import {fitRectangle, type Rectangle} from '@/shared/pdf/geometry';
import {SIGNATURE_ASPECT_RATIO} from './signatureBox';

export interface Point {
  x: number;
  y: number;
}

/** The points of one touch, in pad dp. */
export type Stroke = Point[];

// A stroke with a smaller extent, in dp, is a dot.
const MIN_STROKE_EXTENT = 12;
const DRAWING_HEIGHT = 200;
const DRAWING_WIDTH = DRAWING_HEIGHT * SIGNATURE_ASPECT_RATIO;
const DRAWING_PADDING = 10;
const DRAWING_STROKE_WIDTH = 4.5;

function formatPoint(from: Point, to: Point, fraction: number): string {
  'worklet';
  const x = from.x + (to.x - from.x) * fraction;
  const y = from.y + (to.y - from.y) * fraction;
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/**
 * Returns SVG path data for a quadratic B-spline through the midpoints of
 * `stroke`, written as the equivalent cubic segments. One point yields a dot.
 */
export function createStrokePath(stroke: Stroke): string {
  'worklet';
  return stroke
    .map((point, index) => {
      const previous = stroke[index - 1] ?? point;
      const next = stroke[index + 1] ?? point;
      const start = index === 0 ? `M${formatPoint(point, point, 0)}` : '';
      const firstControl = formatPoint(point, previous, 1 / 6);
      const secondControl = formatPoint(point, next, 1 / 6);
      return `${start}C${firstControl} ${secondControl} ${formatPoint(point, next, 1 / 2)}`;
    })
    .join('');
}

function getBounds(points: Point[]): Rectangle {
  const getRange = (axis: keyof Point) => ({
    min: points.reduce((min, point) => Math.min(min, point[axis]), Infinity),
    max: points.reduce((max, point) => Math.max(max, point[axis]), -Infinity),
  });
  const [x, y] = [getRange('x'), getRange('y')];
  return {x: x.min, y: y.min, width: x.max - x.min, height: y.max - y.min};
}

/** Dots alone are not a signature. */
export function isSignature(strokes: Stroke[]): boolean {
  return strokes
    .map(getBounds)
    .some(({width, height}) => Math.hypot(width, height) >= MIN_STROKE_EXTENT);
}

/** Scales and centers `strokes`, which must satisfy `isSignature`, in a drawing of fixed size. */
export function createSignatureDrawing(strokes: Stroke[]): Drawing {
  const source = getBounds(strokes.flat());
  const target = fitRectangle(source, {
    x: DRAWING_PADDING,
    y: DRAWING_PADDING,
    width: DRAWING_WIDTH - 2 * DRAWING_PADDING,
    height: DRAWING_HEIGHT - 2 * DRAWING_PADDING,
  });
  const scale = (target.width + target.height) / (source.width + source.height);
  const transformPoint = ({x, y}: Point) => ({
    x: target.x + (x - source.x) * scale,
    y: target.y + (y - source.y) * scale,
  });

  return {
    width: DRAWING_WIDTH,
    height: DRAWING_HEIGHT,
    elements: strokes.map(stroke => ({
      type: 'path',
      pathData: createStrokePath(stroke.map(transformPoint)),
      strokeWidth: DRAWING_STROKE_WIDTH,
      color: printColors.ink,
    })),
  };
}
