import {PAGE_PADDING} from './createPdf';
import {printColors, type Drawing, type DrawingElement} from './drawing';
import type {PrintFonts} from './fonts';
import type {Rectangle, Size} from './geometry';
import {
  layoutBanner,
  layoutFields,
  layoutHeading,
  layoutNote,
  layoutTableHeader,
  layoutTableRow,
  layoutTotals,
  type Band,
  type ReportColumn,
  type ReportField,
  type ReportRow,
  type ReportTone,
  type Section,
} from './reportSections';
import {layoutText} from './textLayout';
import {yieldToEventLoop} from './yieldToEventLoop';

export interface ReportHeading {
  organizationName: string;
  reference: string;
  /** Each entry is one row of fields. */
  fields: ReportField[][];
}

/** A generated form: a heading, labeled values and one table that continues over any number of pages. */
export interface Report extends ReportHeading {
  title: string;
  banner: {tone: ReportTone; title: string; details: string[]} | null;
  totals: ReportField[];
  columns: ReportColumn[];
  rows: ReportRow[];
  note: string | null;
  /** Reserves `bounds`, in page fractions, on the first page, above a labeled line. */
  signatureField: {label: string; bounds: Rectangle} | null;
}

const ROWS_PER_TICK = 100;
const BOTTOM_PADDING = 12;

const measureSection = (section: Section) =>
  section.reduce((height, band) => height + band.height, 0);

function createPaginator(size: Size, firstPageBottom: number) {
  let page: Drawing = {...size, elements: []};
  const pages = [page];
  let y = 0;
  let bottom = firstPageBottom;

  function addBand({height, elements}: Band) {
    page.elements.push(...elements.map(item => ({...item, y: item.y + y})));
    y += height;
  }

  function startPage(header: Section) {
    page = {...size, elements: []};
    pages.push(page);
    y = BOTTOM_PADDING;
    bottom = size.height - BOTTOM_PADDING;
    header.forEach(addBand);
  }

  /** `pageHeader` starts every page that `section` causes to be added. */
  function addSection(section: Section, pageHeader: Section = []) {
    const height = measureSection(section);
    if (y + height > bottom && height < size.height / 2) {
      startPage(pageHeader);
    }
    for (const band of section) {
      if (y + band.height > bottom) {
        startPage(pageHeader);
      }
      addBand(band);
    }
  }

  return {pages, addSection};
}

function layoutSignatureField(
  {label, bounds}: NonNullable<Report['signatureField']>,
  fonts: PrintFonts,
  size: Size,
): DrawingElement[] {
  const line = {
    x: bounds.x * size.width,
    y: (bounds.y + bounds.height) * size.height,
    width: bounds.width * size.width,
  };
  const color = printColors.secondaryText;
  return [
    {type: 'rect', ...line, height: 0.6, color},
    ...layoutText(fonts, label, {...line, y: line.y + 4}, {fontSize: 8, color}),
  ];
}

/** Returns the report's pages, each of `size` points. */
export async function layoutReport(
  report: Report,
  fonts: PrintFonts,
  size: Size,
): Promise<Drawing[]> {
  const {columns, signatureField} = report;
  const context = {fonts, width: size.width - 2 * PAGE_PADDING};
  const {pages, addSection} = createPaginator(
    {width: size.width, height: size.height},
    (signatureField?.bounds.y ?? 1) * size.height - BOTTOM_PADDING,
  );

  addSection(layoutHeading(context, report));
  if (report.banner) {
    addSection(layoutBanner(context, report.banner));
  }
  report.fields.forEach(fields => addSection(layoutFields(context, fields)));
  addSection(layoutTotals(context, report.totals));

  const tableHeader = layoutTableHeader(context, columns);
  for (const [index, row] of report.rows.entries()) {
    const section = layoutTableRow(context, columns, row);
    if (index === 0) {
      addSection([...tableHeader, ...section]);
    } else {
      addSection(section, tableHeader);
    }
    if ((index + 1) % ROWS_PER_TICK === 0) {
      await yieldToEventLoop();
    }
  }

  if (report.note !== null) {
    addSection(layoutNote(context, report.note));
  }
  if (signatureField) {
    pages[0]?.elements.push(
      ...layoutSignatureField(signatureField, fonts, size),
    );
  }
  return pages;
}
