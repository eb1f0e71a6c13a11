import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Runsheet',
  back: 'Atrás',
  close: 'Cerrar',
  continue: 'Continuar',
  done: 'Listo',
  retry: 'Reintentar',
  loading: 'Cargando',
  openSettings: 'Abrir Ajustes',
  saveFailed:
    'No se pudo guardar. Libera espacio en el teléfono e inténtalo de nuevo.',
  pieceCount_one: '{{count}} pieza',
  pieceCount_other: '{{count}} piezas',
  stepPosition: 'Paso {{position}} de {{total}}',
  reason: {
    details: 'Agregar detalles',
    required: 'Elige un motivo o escribe al menos {{minimum}} caracteres.',
    tooLong: 'Acorta el motivo a {{maximum}} caracteres.',
  },
  tabs: {
    Manifest: 'Manifiesto',
    PackingOrders: 'Empaque',
    Receipts: 'Recibos',
    Settings: 'Ajustes',
  },
  failure: {
    startupTitle: 'Runsheet no pudo iniciar',
    signInAgain: 'Volver a iniciar sesión',
    crashTitle: 'Algo salió mal',
    description:
      'Tu trabajo guardado sigue en este teléfono. Si vuelve a pasar, revisa que haya espacio libre y avisa a despacho.',
  },
};
