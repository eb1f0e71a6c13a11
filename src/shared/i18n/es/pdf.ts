import type {pdf as english} from '../en/pdf';

export const pdf: typeof english = {
  stopNumber: 'Parada {{seq}}',
  pageNumber: 'Página {{number}} de {{total}}',
  signedBy: 'Firmado por {{name}} · {{time}}',
  // The English word stays, so that a refusal is recognized in either language.
  refused: 'RECHAZADO / REFUSED',
  field: {
    location: 'Lugar',
    address: 'Dirección',
    driver: 'Conductor',
    vehicle: 'Vehículo',
    arrived: 'Llegada',
    closed: 'Cierre',
    prepared: 'Preparada',
    signer: 'Firmado por',
  },
  column: {
    code: 'Código',
    description: 'Descripción',
    seat: 'Posición',
    quantity: 'Cant.',
    status: 'Estado',
    scan: 'Escaneo',
  },
  count: {
    expected: 'Previsto',
    scanned: 'Escaneado',
    received: 'Recibido',
    packed: 'Empacado',
  },
  lineStatus: {
    confirmed: 'Confirmado',
    short: 'Faltante',
    returned: 'Devuelto',
    not_collected: 'No recogido',
    extra: 'Extra',
  },
  noPieces: 'No hay piezas en la lista.',
  pieceList: {
    title: 'Lista de piezas',
    notScanned: 'Sin escanear',
    signature: 'Firma',
    omitted_one: '{{count}} línea más no cabe en esta lista.',
    omitted_other: '{{count}} líneas más no caben en esta lista.',
  },
  receipt: {
    title: {
      delivery: 'Recibo de entrega',
      pickup: 'Recibo de recogida',
      packing: 'Recibo de empaque',
      refused: 'Constancia de rechazo',
    },
    completed: 'Completado',
    partial: 'Parcial',
    shortPacked: 'Empaque incompleto',
    summary: {
      delivery: 'Piezas entregadas: {{confirmed}} de {{expected}}.',
      pickup: 'Piezas recogidas: {{confirmed}} de {{expected}}.',
      packing: 'Unidades empacadas: {{confirmed}} de {{expected}}.',
    },
    refusedSummary: {
      delivery: 'No se dejó ninguna pieza.',
      pickup: 'No se recogió ninguna pieza.',
    },
    reason: 'Motivo: {{reason}}',
  },
};
