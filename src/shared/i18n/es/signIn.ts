import type {signIn as english} from '../en/signIn';

export const signIn: typeof english = {
  tagline: 'Tus paradas, escaneos y documentos.',
  label: {
    organization_code: 'Código de la organización',
    username: 'Usuario',
    password: 'Contraseña',
  },
  required: {
    organization_code: 'Escribe el código de tu organización.',
    username: 'Escribe tu usuario.',
    password: 'Escribe tu contraseña.',
  },
  error: {
    invalid_credentials: 'Credenciales no válidas',
    account_disabled: 'Cuenta desactivada',
    no_connection: 'Sin conexión',
    throttled: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    server_error:
      'El servidor tiene un problema. Inténtalo de nuevo en un momento.',
    storage_error:
      'No se pudo guardar en este teléfono. Libera espacio e inténtalo de nuevo.',
  },
  sessionEnded:
    'Tu sesión terminó. Inicia sesión de nuevo para subir el trabajo guardado.',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  submit: 'Iniciar sesión',
  help: '¿No tienes acceso? Pídelo a despacho.',
};
