import type {scan as english} from '../en/scan';

export const scan: typeof english = {
  viewfinder: 'Visor de la cámara',
  hint: 'Escanea o escribe un código',
  typeCode: 'Escribir código',
  submit: 'Enviar',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  cameraOff: 'Cámara desactivada – escribe los códigos o actívala en Ajustes.',
  cameraFailed: 'La cámara no inició. Aún puedes escribir los códigos.',
  codeError: {
    empty: 'Primero escribe un código.',
    tooLong:
      'No es un código de etiqueta: tiene más de {{maximum}} caracteres.',
  },
};
