import type {stop as english} from '../en/stop';

export const stop: typeof english = {
  kind: {pickup: 'Recogida', delivery: 'Entrega'},
  status: {
    pending: 'Pendiente',
    next: 'Siguiente',
    held: 'Retenida',
    arrived: 'En sitio',
    completed: 'Completada',
    partial: 'Parcial',
    refused: 'Rechazada',
  },
  number: 'Parada {{seq}}',
  locked: 'Bloqueada',
  hold: {
    waiting: 'Esperando la recogida #{{seq}}',
    waitingElsewhere: 'Esperando la recogida #{{seq}} de {{workOrder}}',
    refused: 'Recogida rechazada – contacta a despacho',
    removed: 'Recogida eliminada – contacta a despacho',
  },
  window: {
    from: 'Desde {{time}}',
    until: 'Hasta {{time}}',
    upcoming: 'El horario abre en {{duration}}',
    open: 'El horario cierra en {{duration}}',
    closing: 'El horario cierra en {{duration}}',
    missed: 'Fuera de horario por {{duration}}',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
  },
  navigate: 'Navegar',
  navigateFailed: 'Ninguna app de mapas pudo abrir esta dirección.',
  call: 'Llamar',
  callDispatch: 'Llamar a despacho',
  callFailed: 'No se pudo iniciar la llamada. El número es {{phoneNumber}}.',
};
