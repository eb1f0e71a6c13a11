import {printColors, type Drawing, type DrawingElement} from './drawing';
import type {PrintFonts} from './fonts';
import {fitRectangle, type Rectangle, type Size} from './geometry';
import type {JpegImage, Layer} from './renderPdf';
import {layoutText} from './textLayout';

interface PdfSignature {
  pageIndex: number;
  drawing: Drawing;
  /** Fractions of the upright page. */
  bounds: Rectangle;
}

export interface PdfSpecification {
  title: string;
  author: string;
  paperSize: Size;
  pages: (Drawing | JpegImage)[];
  signature: PdfSignature | null;
  /** The margin texts of the page at `pageIndex`. */
  getFooter(pageIndex: number): {
    caption: string | null;
    reference: string;
    pageNumber: string;
  };
  /** Printed in the top margin of every page, with `label` also as a watermark. */
  alert: {label: string; detail: string} | null;
}

const SIDE_MARGIN = 24;
const TOP_MARGIN = 40;
const BOTTOM_MARGIN = 52;
const PAGE_NUMBER_WIDTH = 90;
const ALERT_HEIGHT = 20;

/** The horizontal padding of text inside the page frame. */
export const PAGE_PADDING = 18;

/** Returns the area of a sheet that a page is fitted to. The margins hold the alert and the footer. */
export function getPageFrame({width, height}: Size): Rectangle {
  return {
    x: SIDE_MARGIN,
    y: TOP_MARGIN,
    width: width - 2 * SIDE_MARGIN,
    height: height - TOP_MARGIN - BOTTOM_MARGIN,
  };
}

function layoutMargins(
  {paperSize, alert, getFooter}: PdfSpecification,
  fonts: PrintFonts,
  pageIndex: number,
): Drawing {
  const x = SIDE_MARGIN + PAGE_PADDING;
  const width = paperSize.width - 2 * x;
  const footer = getFooter(pageIndex);
  const footerFrame = {x, y: paperSize.height - 26, width};
  const footerStyle = {
    fontSize: 7,
    color: printColors.secondaryText,
    maxLineCount: 1,
  };
  const elements: DrawingElement[] = [
    ...layoutText(
      fonts,
      footer.caption ?? '',
      {x, y: paperSize.height - BOTTOM_MARGIN + 3, width},
      {fontSize: 8, weight: 'bold', align: 'right', maxLineCount: 2},
    ),
    ...layoutText(
      fonts,
      footer.reference,
      {...footerFrame, width: width - PAGE_NUMBER_WIDTH},
      footerStyle,
    ),
    ...layoutText(fonts, footer.pageNumber, footerFrame, {
      ...footerStyle,
      align: 'right',
    }),
  ];

  if (alert) {
    const y = TOP_MARGIN - ALERT_HEIGHT - 4;
    elements.push(
      {
        type: 'rect',
        x,
        y,
        width,
        height: ALERT_HEIGHT,
        color: printColors.danger,
      },
      ...layoutText(
        fonts,
        `${alert.label} · ${alert.detail}`,
        {x: x + 8, y: y + 3.5, width: width - 16},
        {
          fontSize: 10,
          weight: 'bold',
          color: printColors.paper,
          maxLineCount: 1,
        },
      ),
    );
  }
  return {...paperSize, elements};
}

function createSignatureLayer(
  {drawing, bounds}: PdfSignature,
  page: Rectangle,
): Layer {
  return {
    content: drawing,
    frame: {
      x: page.x + bounds.x * page.width,
      y: page.y + bounds.y * page.height,
      width: bounds.width * page.width,
      height: bounds.height * page.height,
    },
  };
}

/** `onProgress` receives a fraction from 0 to 1. */
export async function createPdf(
  specification: PdfSpecification,
  fonts: PrintFonts,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const {title, author, paperSize, pages, signature, alert} = specification;
  const sheets = pages.map((content, pageIndex): Layer[] => {
    const frame = fitRectangle(content, getPageFrame(paperSize));
    return [
      {content, frame},
      ...(signature?.pageIndex === pageIndex
        ? [createSignatureLayer(signature, frame)]
        : []),
      {
        content: layoutMargins(specification, fonts, pageIndex),
        frame: {x: 0, y: 0, ...paperSize},
      },
    ];
  });
  const {renderPdf} = await import('./renderPdf');
  return renderPdf(
    {title, author, paperSize, sheets, watermark: alert?.label ?? null},
    fonts,
    onProgress,
  );
}
