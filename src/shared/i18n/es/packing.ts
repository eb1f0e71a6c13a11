import type {packing as english} from '../en/packing';

export const packing: typeof english = {
  title: 'Órdenes de empaque',
  packingOrder: 'Orden de empaque',
  openCount_one: '{{count}} abierta',
  openCount_other: '{{count}} abiertas',
  lineCount_one: '{{count}} línea',
  lineCount_other: '{{count}} líneas',
  countOf: '{{value}} de {{total}}',
  offline: 'Sin conexión – órdenes guardadas',
  changedByDispatch: 'Despacho cambió la orden de empaque',
  noLines: 'Despacho no indicó artículos en esta orden.',
  empty: {
    title: 'No hay órdenes de empaque.',
    description:
      'Las órdenes nuevas aparecen aquí en cuanto despacho las asigna.',
  },
  unavailable: {
    title: 'No se pudieron cargar tus órdenes',
    description: 'Busca un lugar con señal e inténtalo de nuevo.',
  },
  status: {
    assigned: 'Asignada',
    receiving: 'Recibiendo',
    received: 'Recibida',
    packing: 'Empacando',
    completed: 'Completada',
    shortPacked: 'Incompleta',
  },
  steps: {receive: 'Recibir', pack: 'Empacar', complete: 'Completar'},
  progress: {
    receive: '{{value}} de {{total}} recibidas',
    pack: '{{value}} de {{total}} empacadas',
  },
  scan: {
    accepted: {
      receive: '{{code}} recibido, {{value}} de {{total}}',
      pack: '{{code}} empacado, {{value}} de {{total}}',
    },
    duplicate: {
      receive: '{{code}} ya se recibió completo',
      pack: '{{code}} ya se empacó completo',
    },
    notReceived:
      '{{code}}: solo {{value}} de {{total}} recibidas. Recibe más antes de empacar.',
    unknown: 'Código desconocido: {{code}} no es de esta orden',
  },
  quantity: {
    hint: 'Toca una cantidad para escribirla.',
    decrease: 'Uno menos de {{code}}',
    increase: 'Uno más de {{code}}',
    edit: '{{code}}, {{value}} / {{total}}. Escribir la cantidad',
    label: {receive: 'Cantidad recibida', pack: 'Cantidad empacada'},
    limit: {receive: 'Esperadas: {{max}}', pack: 'Recibidas: {{max}}'},
    all: {receive: 'Recibir todo ({{max}})', pack: 'Empacar todo ({{max}})'},
    invalid: 'Escribe un número entero de {{min}} a {{max}}.',
    save: 'Guardar',
  },
  startPacking: 'Empezar a empacar',
  receiveShort_one: 'Continuar con {{count}} faltante',
  receiveShort_other: 'Continuar con {{count}} faltantes',
  leftToPack_one: 'falta {{count}}',
  leftToPack_other: 'faltan {{count}}',
  shortPack: {
    open: 'Cerrar incompleta',
    title: '¿Por qué está incompleta?',
    description_one:
      '{{count}} unidad queda como faltante en el recibo. Despacho verá este motivo.',
    description_other:
      '{{count}} unidades quedan como faltantes en el recibo. Despacho verá este motivo.',
    presets: {
      notReceived: 'No recibido',
      damaged: 'Dañado',
      wrongItem: 'Artículo incorrecto',
    },
    confirm: 'Continuar',
  },
  confirm: {
    title: 'Lista para completar',
    shortTitle: 'Cerrar como incompleta',
    consequence: 'Al confirmar se cierra la orden y se crea su recibo.',
    action: 'Confirmar',
  },
  facts: {received: 'Recibidas', packed: 'Empacadas', reason: 'Motivo'},
};
