import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  version: 'Runsheet {{version}} ({{build}})',
  archives_one:
    'Otro conductor tiene trabajo sin enviar en este teléfono. Se enviará cuando vuelva a iniciar sesión aquí.',
  archives_other:
    'Otros {{count}} conductores tienen trabajo sin enviar en este teléfono. Se enviará cuando vuelvan a iniciar sesión aquí.',
  location: {
    title: 'Compartir ubicación',
    sharing: 'Activo durante tu recorrido',
    sharedAt: 'Activo durante tu recorrido · {{time}}',
    idle: 'Inactivo hasta iniciar un recorrido',
    requestable: 'Inactivo – toca para permitir la ubicación',
    blocked: 'Inactivo – toca para permitirla en los Ajustes del teléfono',
  },
  appearance: {
    title: 'Apariencia',
    system: 'Sistema',
    light: 'Clara',
    dark: 'Oscura',
  },
  language: {title: 'Idioma', system: 'Sistema', en: 'English', es: 'Español'},
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    description: 'Necesitas conexión para volver a entrar.',
    pending_one:
      'Hay 1 envío pendiente. Se queda en este teléfono y solo se envía cuando vuelvas a iniciar sesión aquí.',
    pending_other:
      'Hay {{count}} envíos pendientes. Se quedan en este teléfono y solo se envían cuando vuelvas a iniciar sesión aquí.',
    runInProgress:
      'El reloj de tu recorrido sigue, pero dejas de compartir tu ubicación.',
  },
  trackingNotification: {
    title: 'Recorrido en curso',
    description: 'Runsheet comparte tu ubicación con despacho.',
  },
};
