const PAGE_WIDTH = 1275;
const PAGE_HEIGHT = 1650;
const MARGIN = 90;
const INK_COLOR = '#1c2430';

const FREIGHT_ROWS = [
  ['2', 'Carton', 'Packaged goods, keep dry', '46 lb'],
  ['1', 'Carton', 'Replacement parts', '18 lb'],
  ['1', 'Crate', 'Fixtures, this side up', '72 lb'],
];

/** Draws an upright page with the aspect ratio of Letter paper. */
export function drawBillOfLading(pageNumber: number, pageCount: number) {
  const canvas = document.createElement('canvas');
  canvas.width = PAGE_WIDTH;
  canvas.height = PAGE_HEIGHT;
  const context = getCanvasContext(canvas);
  const right = PAGE_WIDTH - MARGIN;
  const drawText = (text: string, x: number, y: number, font = '28px') => {
    context.font = `${font} Roboto-Regular, sans-serif`;
    context.fillText(text, x, y);
  };
  const drawRule = (y: number, startX = MARGIN, endX = right) =>
    context.fillRect(startX, y, endX - startX, 2);

  context.fillStyle = '#fdfcf8';
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  context.fillStyle = INK_COLOR;
  drawText('BILL OF LADING', MARGIN, 160, 'bold 64px');
  drawText('No. 204-88131', right - 230, 125);
  drawText(`Page ${pageNumber} of ${pageCount}`, right - 230, 165);
  drawRule(200);

  drawText('SHIPPER', MARGIN, 270, 'bold 24px');
  drawText('Lakefront Freight, Dock 4', MARGIN, 315);
  drawText('Chicago, IL 60608', MARGIN, 355);
  drawText('TERMS', 680, 270, 'bold 24px');
  drawText('Freight prepaid', 680, 315);
  drawText('Inspect before signing', 680, 355);

  [['QTY', 'TYPE', 'DESCRIPTION', 'WEIGHT'], ...FREIGHT_ROWS].forEach(
    (cells, rowIndex) => {
      const y = 500 + rowIndex * 80;
      const font = rowIndex === 0 ? 'bold 24px' : '28px';
      [MARGIN, 220, 420, 1060].forEach((x, columnIndex) =>
        drawText(cells[columnIndex] ?? '', x, y, font),
      );
      drawRule(y + 28);
    },
  );

  drawText('Received in good order, except as noted.', MARGIN, 1260);
  drawRule(1550, MARGIN, 560);
  drawText('Date', MARGIN, 1590, '24px');
  drawRule(1550, 680);
  drawText('Signature', 680, 1590, '24px');
  return canvas;
}

export function getCanvasContext(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser provides no 2D canvas context');
  }
  return context;
}
