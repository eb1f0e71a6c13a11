import {PAGE_PADDING} from './createPdf';
import {printColors, type RectangleElement, type TextElement} from './drawing';
import type {PrintFonts} from './fonts';
import {LINE_HEIGHT_RATIO, layoutText, type TextStyle} from './textLayout';

export type ReportTone = 'success' | 'warning' | 'danger';

export interface ReportField {
  label: string;
  value: string;
}

export interface ReportColumn {
  title: string;
  /** The fractions of all columns add up to 1. */
  widthFraction: number;
  align?: 'right';
}

export interface ReportRow {
  cells: string[];
  /** Colors the last cell. */
  tone?: ReportTone;
}

/** A horizontal strip that no page break divides. Element positions are relative to its top. */
export interface Band {
  height: number;
  elements: (TextElement | RectangleElement)[];
}

/** Bands that stay on one page unless they are taller than a page. */
export type Section = Band[];

export interface SectionContext {
  fonts: PrintFonts;
  /** The width between the page's paddings. */
  width: number;
}

interface Cell {
  text: string;
  widthFraction: number;
  style: TextStyle;
}

const CELL_PADDING = 8;
const BODY_STYLE: TextStyle = {fontSize: 9};
const LABEL_STYLE: TextStyle = {
  fontSize: 7.5,
  color: printColors.secondaryText,
};

const createSpacer = (height: number): Band => ({height, elements: []});

function fillBands(context: SectionContext, color: string, bands: Band[]) {
  return bands.map(({height, elements}): Band => {
    // The overlap hides antialiased seams between adjacent bands.
    const size = {width: context.width, height: height + 0.4};
    return {
      height,
      elements: [
        {type: 'rect', x: PAGE_PADDING, y: 0, ...size, color},
        ...elements,
      ],
    };
  });
}

const createRule = (context: SectionContext, color: string, height: number) =>
  fillBands(context, color, [createSpacer(height)]);

/** Returns one band per text line, so that a cell of any length can continue on the next page. */
function layoutCells(
  {fonts, width}: SectionContext,
  cells: Cell[],
  padding = CELL_PADDING,
): Band[] {
  const fontSize = Math.max(...cells.map(cell => cell.style.fontSize));
  const bands: Band[] = [];
  let x = PAGE_PADDING;

  for (const {text, widthFraction, style} of cells) {
    const frame = {
      x: x + padding,
      y: 0,
      width: width * widthFraction - 2 * padding,
    };
    layoutText(fonts, text, frame, style).forEach((line, lineIndex) => {
      const band = (bands[lineIndex] ??= createSpacer(
        fontSize * LINE_HEIGHT_RATIO,
      ));
      band.elements.push({...line, y: fontSize});
    });
    x += width * widthFraction;
  }
  return bands;
}

export function layoutHeading(
  context: SectionContext,
  heading: {organizationName: string; title: string; reference: string},
): Section {
  const titleStyle: TextStyle = {fontSize: 16, weight: 'bold', maxLineCount: 3};
  return [
    createSpacer(12),
    ...layoutCells(
      context,
      [
        {
          text: heading.organizationName,
          widthFraction: 0.55,
          style: titleStyle,
        },
        {
          text: heading.title,
          widthFraction: 0.45,
          style: {...titleStyle, align: 'right'},
        },
      ],
      0,
    ),
    ...layoutCells(
      context,
      [
        {
          text: heading.reference,
          widthFraction: 1,
          style: {
            fontSize: 10,
            color: printColors.secondaryText,
            align: 'right',
          },
        },
      ],
      0,
    ),
    createSpacer(8),
    ...createRule(context, printColors.text, 1.2),
    createSpacer(14),
  ];
}

export function layoutBanner(
  context: SectionContext,
  banner: {tone: ReportTone; title: string; details: string[]},
): Section {
  const color = printColors[banner.tone];
  const layoutLine = (text: string, style: TextStyle) =>
    layoutCells(
      context,
      [{text, widthFraction: 1, style: {...style, color}}],
      12,
    );
  return [
    ...fillBands(context, printColors[`${banner.tone}Tint`], [
      createSpacer(9),
      ...layoutLine(banner.title, {fontSize: 13, weight: 'bold'}),
      ...banner.details.flatMap(detail => layoutLine(detail, {fontSize: 9.5})),
      createSpacer(9),
    ]),
    createSpacer(14),
  ];
}

function layoutLabeledValues(
  context: SectionContext,
  fields: ReportField[],
  valueStyle: TextStyle,
  padding: number,
): Band[] {
  const layoutRow = (key: keyof ReportField, style: TextStyle) =>
    layoutCells(
      context,
      fields.map(field => ({
        text: field[key],
        widthFraction: 1 / fields.length,
        style,
      })),
      padding,
    );
  return [
    ...layoutRow('label', LABEL_STYLE),
    ...layoutRow('value', valueStyle),
  ];
}

export function layoutFields(
  context: SectionContext,
  fields: ReportField[],
): Section {
  return [
    ...layoutLabeledValues(context, fields, {fontSize: 10}, CELL_PADDING),
    createSpacer(10),
  ];
}

export function layoutTotals(
  context: SectionContext,
  totals: ReportField[],
): Section {
  return [
    ...createRule(context, printColors.rule, 0.2),
    createSpacer(10),
    ...layoutLabeledValues(
      context,
      totals,
      {fontSize: 16, weight: 'bold'},
      CELL_PADDING,
    ),
    createSpacer(10),
  ];
}

export function layoutTableHeader(
  context: SectionContext,
  columns: ReportColumn[],
): Section {
  const cells = columns.map(({title, widthFraction, align}): Cell => ({
    text: title,
    widthFraction,
    style: {...LABEL_STYLE, weight: 'bold', align},
  }));
  return fillBands(context, printColors.inset, [
    createSpacer(5),
    ...layoutCells(context, cells),
    createSpacer(4),
  ]);
}

export function layoutTableRow(
  context: SectionContext,
  columns: ReportColumn[],
  row: ReportRow,
): Section {
  const cells = columns.map(({widthFraction, align}, index): Cell => ({
    text: row.cells[index] ?? '',
    widthFraction,
    style:
      row.tone && index === columns.length - 1
        ? {...BODY_STYLE, align, weight: 'bold', color: printColors[row.tone]}
        : {...BODY_STYLE, align},
  }));
  return [
    createSpacer(4),
    ...layoutCells(context, cells),
    createSpacer(3),
    ...createRule(context, printColors.rule, 0.2),
  ];
}

export function layoutNote(context: SectionContext, text: string): Section {
  return [
    createSpacer(10),
    ...layoutCells(context, [{text, widthFraction: 1, style: BODY_STYLE}]),
  ];
}
