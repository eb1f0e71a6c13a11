export const receipts = {
  receiptCount_one: '{{count}} receipt',
  receiptCount_other: '{{count}} receipts',
  packingOrders: 'Packing orders',
  stopNumber: 'Stop {{seq}}',
  lineCount_one: '{{count}} line',
  lineCount_other: '{{count}} lines',
  confirmed: '{{confirmed}} of {{expected}}',
  short_one: '{{count}} short',
  short_other: '{{count}} short',
  returned_one: '{{count}} returned',
  returned_other: '{{count}} returned',
  refused: 'Refused',
  emptyTitle: 'No receipts today.',
  emptyDescription:
    'A receipt appears here when you close a stop or complete a packing order.',
  openManifest: 'Open Manifest',
};
