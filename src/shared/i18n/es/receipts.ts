import type {receipts as english} from '../en/receipts';

export const receipts: typeof english = {
  receiptCount_one: '{{count}} recibo',
  receiptCount_other: '{{count}} recibos',
  packingOrders: 'Órdenes de empaque',
  stopNumber: 'Parada {{seq}}',
  lineCount_one: '{{count}} línea',
  lineCount_other: '{{count}} líneas',
  confirmed: '{{confirmed}} de {{expected}}',
  short_one: 'Falta {{count}}',
  short_other: 'Faltan {{count}}',
  returned_one: '{{count}} devuelta',
  returned_other: '{{count}} devueltas',
  refused: 'Rechazada',
  emptyTitle: 'No hay recibos hoy.',
  emptyDescription:
    'Aquí aparece un recibo cuando cierras una parada o completas una orden de empaque.',
  openManifest: 'Abrir Manifiesto',
};
