import type {workOrder as english} from '../en/workOrder';

export const workOrder: typeof english = {
  kind: {route: 'Ruta', line_haul: 'Troncal'},
  status: {
    pending: 'Pendiente',
    in_progress: 'En curso',
    completed: 'Completada',
  },
  progress_one: '{{completed}} de {{count}} parada',
  progress_other: '{{completed}} de {{count}} paradas',
  partialCount_one: '{{count}}\u00a0parcial',
  partialCount_other: '{{count}}\u00a0parciales',
  refusedCount_one: '{{count}}\u00a0rechazada',
  refusedCount_other: '{{count}}\u00a0rechazadas',
  removed: 'Despacho cambió la orden de trabajo',
  locationDenied:
    'Ubicación desactivada. Puedes seguir, pero las paradas se registran sin ella.',
  allowLocation: 'Permitir ubicación',
  run: {
    start: 'Iniciar recorrido',
    end: 'Terminar',
    resume: 'Reanudar recorrido',
    started: 'Inicio',
    ended: 'Fin',
    elapsed: 'Tiempo',
    planned: 'Previsto',
    overPlan: 'Exceso',
  },
  endRun: {
    title: '¿Terminar el recorrido?',
    description: 'Se detiene el tiempo y dejas de compartir tu ubicación.',
    openStops_one:
      'Queda {{count}} parada abierta. Seguirá abierta y podrás reanudar el recorrido.',
    openStops_other:
      'Quedan {{count}} paradas abiertas. Seguirán abiertas y podrás reanudar el recorrido.',
    pendingUploads_one:
      'Hay {{count}} registro por subir. Después del recorrido, abre Runsheet donde tengas señal para subirlo.',
    pendingUploads_other:
      'Hay {{count}} registros por subir. Después del recorrido, abre Runsheet donde tengas señal para subirlos.',
    runTime: 'Duración',
    runTimeValue: '{{elapsed}} de {{planned}} previstas',
    completed: 'Paradas completadas',
    completedValue: '{{completed}} de {{total}}',
    delivered: 'Entregadas',
    partial: 'Parciales',
    refused: 'Rechazadas',
    keepRunning: 'Seguir',
  },
  nextStop: {
    arrive: 'Llegar',
    continue: 'Continuar',
    open: 'Abrir parada',
    note: 'Nota: {{note}}',
  },
  allClosed: 'Todas las paradas están cerradas.',
  showEarlier: 'Ver {{count}} paradas anteriores',
  noStops: {
    title: 'Aún no hay paradas',
    description: 'Las paradas aparecen aquí en cuanto despacho las agrega.',
  },
  search: {
    open: 'Buscar paradas',
    close: 'Cerrar búsqueda',
    label: 'Nombre, dirección o código',
    noMatches: 'Ninguna parada coincide',
    noMatchesHint: 'Revisa lo escrito o prueba con parte de la dirección.',
  },
  map: {
    show: 'Ver mapa',
    hide: 'Ver lista',
    backToList: 'Volver a la lista',
    loading: 'Cargando el mapa…',
    unavailable: 'Mapa no disponible',
    notConfigured:
      'Esta versión de la app no tiene mapa. La lista de paradas sigue funcionando.',
    noCoordinates:
      'Estas paradas no tienen ubicación. La lista de paradas sigue funcionando.',
    failed: 'No se pudo cargar el mapa. La lista de paradas sigue funcionando.',
    incomplete: 'No se pudieron cargar partes del mapa.',
    otherStops_one: '{{count}} parada más aquí',
    otherStops_other: '{{count}} paradas más aquí',
    unplotted_one: '{{count}} parada no aparece en el mapa.',
    unplotted_other: '{{count}} paradas no aparecen en el mapa.',
  },
};
