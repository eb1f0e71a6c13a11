import type {labelLookup as english} from '../en/labelLookup';

export const labelLookup: typeof english = {
  title: 'Escanear etiqueta',
  subtitle: 'Encuentra su parada y posición',
  found_one: '{{code}} está en {{count}} parada',
  found_other: '{{code}} está en {{count}} paradas',
  unknown: '{{code}} no está en ninguna de tus paradas',
  idle: {
    title: '¿De qué parada es?',
    description: 'Buscar una etiqueta no marca la pieza como escaneada.',
  },
  noMatch: {
    title: 'Ninguna parada tiene esta etiqueta',
    description:
      'Revisa el código, prueba otro código de la etiqueta o pregunta a despacho.',
  },
};
