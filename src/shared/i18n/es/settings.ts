import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  trackingNotification: {
    title: 'Recorrido en curso',
    description: 'Runsheet comparte tu ubicación con despacho.',
  },
};
