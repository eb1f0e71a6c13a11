import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  version: 'Runsheet {{version}} ({{build}})',
  archives_one:
    'Otro conductor tiene trabajo sin subir en este teléfono. Se subirá cuando vuelva a iniciar sesión aquí.',
  archives_other:
    'Otros {{count}} conductores tienen trabajo sin subir en este teléfono. Se subirá cuando vuelvan a iniciar sesión aquí.',
  location: {
    title: 'Compartir ubicación',
    sharing: 'Activo durante tu recorrido',
    sharedAt: 'Activo durante tu recorrido · {{time}}',
    idle: 'Inactivo hasta iniciar un recorrido',
    requestable: 'Inactivo – toca para permitir la ubicación',
    blocked: 'Inactivo – toca para permitirla en Ajustes',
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
      'Hay 1 registro por subir. Se queda en este teléfono y solo se sube cuando vuelvas a iniciar sesión aquí.',
    pending_other:
      'Hay {{count}} registros por subir. Se quedan en este teléfono y solo se suben cuando vuelvas a iniciar sesión aquí.',
    runInProgress:
      'El reloj de tu recorrido sigue, pero dejas de compartir tu ubicación.',
  },
  trackingNotification: {
    title: 'Recorrido en curso',
    description: 'Runsheet comparte tu ubicación con despacho.',
  },
};
