import type {Rectangle, Size} from './geometry';

export type FontWeight = 'regular' | 'bold';

/** `y` is the baseline. `text` holds only characters that the font can print. */
export interface TextElement {
  type: 'text';
  x: number;
  y: number;
  text: string;
  fontSize: number;
  weight: FontWeight;
  color: string;
}

export interface RectangleElement extends Rectangle {
  type: 'rect';
  color: string;
}

/** `pathData` must not contain `Q` segments, which pdf-lib draws with the wrong curvature. */
interface PathElement {
  type: 'path';
  pathData: string;
  strokeWidth: number;
  color: string;
}

/** Every `color` has the form `#RRGGBB`. */
export type DrawingElement = TextElement | RectangleElement | PathElement;

/** Vector content that renders identically on screen, as an SVG file and in a PDF. */
export interface Drawing extends Size {
  elements: DrawingElement[];
}

/** Paper is white in both appearances, so these colors are independent of the theme. */
export const printColors = {
  paper: '#FFFFFF',
  text: '#1F2D38',
  secondaryText: '#566470',
  rule: '#DCE3EA',
  inset: '#F1F4F7',
  ink: '#12306B',
  selection: '#174EA6',
  success: '#166534',
  successTint: '#DFF5E4',
  warning: '#704500',
  warningTint: '#FFF1D1',
  danger: '#B00020',
  dangerTint: '#FDE7EB',
} as const;
