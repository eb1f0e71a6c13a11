import type {manifest as english} from '../en/manifest';

export const manifest: typeof english = {
  findLabel: 'Escanear etiqueta',
  progress_one: '{{completed}} de {{count}} parada completada',
  progress_other: '{{completed}} de {{count}} paradas completadas',
  delivered_one: '{{count}} entregada',
  delivered_other: '{{count}} entregadas',
  offline: 'Sin conexión – manifiesto guardado',
  rejected_one: '{{count}} registro no fue aceptado.',
  rejected_other: '{{count}} registros no fueron aceptados.',
  review: 'Revisar',
  filterLabel: 'Tipo de orden',
  all: 'Todo',
  today: 'Hoy',
  stopUnit_one: 'parada',
  stopUnit_other: 'paradas',
  ofPlanned: 'de {{planned}} previstas',
  refresh: 'Actualizar',
  empty: {
    title: 'No hay trabajo asignado hoy.',
    description: 'El trabajo nuevo aparece aquí en cuanto despacho lo asigna.',
  },
  noMatches: {
    route: 'No hay rutas hoy.',
    line_haul: 'No hay troncales hoy.',
    showAll: 'Ver todo el trabajo',
  },
  unavailable: {
    title: 'No se pudo cargar tu manifiesto',
    description:
      'Aún no hay nada guardado en este teléfono. Busca un lugar con señal e inténtalo de nuevo.',
  },
};
