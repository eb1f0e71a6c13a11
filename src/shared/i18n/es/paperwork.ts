import type {paperwork as english} from '../en/paperwork';

export const paperwork: typeof english = {
  title: 'Documentos',
  kind: {
    pod: 'Comprobante de entrega',
    bol: 'Carta de porte',
    receipt: 'Recibo',
    other: 'Otro',
  },
  pageCount_one: '{{count}} página',
  pageCount_other: '{{count}} páginas',
  signedBy: 'firmado por {{name}}',
  stamped: 'Sellado',
  uploadState: {
    local: 'En este teléfono',
    uploading: 'Subiendo',
    uploaded: 'Subido',
    failed: 'Error al subir',
  },
  convert: 'Convertir a PDF',
  converting: 'Convirtiendo… {{percent}} %',
  openPdf: 'Abrir PDF',
  add: 'Agregar documentos',
  addSignature: 'Agregar firma',
  addSignatureDetail: 'En una página o lista de piezas',
  scanDocument: 'Escanear documento',
  scanDocumentDetail: 'Carta de porte, recibo u otro papel',
  takePhoto: 'Tomar foto',
  takePhotoDetail: 'Entrega en la puerta o daños',
  savingPages: 'Guardando páginas…',
  pageUnavailable: 'Esta página no está en este teléfono.',
  failure: {
    cancelled: 'Escaneo cancelado. No se agregó nada.',
    scannerUnavailable:
      'El escáner de documentos no está disponible. Toma una foto o agrega una firma.',
    cameraDenied:
      'Cámara desactivada – actívala en Ajustes o agrega una firma.',
    photoFailed: 'La cámara no tomó la foto. Inténtalo de nuevo.',
    corruptImage:
      'No se pudo leer una página. Captúrala de nuevo y revisa que haya espacio libre. Todo lo demás está guardado.',
    storageFailed:
      'No se pudo guardar una página. Libera espacio en el teléfono y captúrala de nuevo. Las anteriores están guardadas.',
    conversionFailed:
      'No se pudo crear el PDF. No se perdió nada. Libera espacio en el teléfono e inténtalo de nuevo.',
    fileMissing:
      'Este archivo no está en este teléfono. Despacho tiene todo lo que se subió.',
  },
  signature: {
    signerName: 'Nombre de quien firma',
    nameRequired: 'Escribe el nombre de quien firma.',
    nameTooLong: 'Acorta el nombre a {{maximum}} caracteres.',
    pad: 'Área de firma',
    padHint: 'Firme sobre la línea',
    signatureRequired: 'Falta la firma. Firme sobre la línea.',
    clear: 'Borrar',
    discardTitle: '¿Descartar esta firma?',
    discardDescription: 'Aún no está sellada, así que se perderá.',
    discard: 'Descartar',
    keep: 'Conservar',
  },
  placement: {
    title: 'Colocar firma',
    subtitle: 'Arrastra o pellizca la firma.',
    box: 'Posición de la firma',
    size: 'Tamaño',
    smaller: 'Más pequeña',
    larger: 'Más grande',
    previousPage: 'Página anterior',
    nextPage: 'Página siguiente',
    pageNumber: 'Pág. {{number}} de {{total}}',
    moveUp: 'Mover arriba',
    moveDown: 'Mover abajo',
    moveLeft: 'Mover a la izquierda',
    moveRight: 'Mover a la derecha',
    usePieceList: 'Usar lista de piezas',
    warning: 'Al sellarla, queda fija.',
    stamp: 'Sellar',
    loadFailedTitle: 'No se pudieron abrir las páginas',
    loadFailedDescription: 'La firma se conserva.',
  },
  photo: {
    capture: 'Capturar',
    deniedTitle: 'Cámara desactivada',
    deniedDescription:
      'Activa la cámara en Ajustes para tomar fotos. La firma funciona sin ella.',
  },
  document: {
    kind: 'Tipo',
    signedAt: 'Firmado por {{name}} · {{time}}',
    refused: 'Esta parada fue rechazada. Sus PDF lo indican en cada página.',
    uploadFailed:
      'No se pudo subir un archivo de este documento. Captúralo de nuevo o avisa a despacho.',
    removePage: 'Quitar página {{number}}',
    removeTitle: '¿Quitar la página {{number}}?',
    removeDescription: 'La página se elimina de este teléfono.',
    removeLastDescription:
      'Es la única página, así que el documento también se elimina.',
    remove: 'Quitar',
    recapture: 'Repetir captura',
    recaptureTitle: '¿Repetir la captura?',
    recaptureDescription:
      'El nuevo documento lo reemplaza. Este queda en el registro.',
    recaptureDraftDescription: 'Las páginas nuevas reemplazan a estas.',
    signAgain: 'Firmar de nuevo',
    scanAgain: 'Escanear de nuevo',
    photographAgain: 'Tomar otra foto',
    goneTitle: 'Este documento ya no está aquí',
  },
  viewer: {
    title: 'PDF',
    share: 'Compartir',
    shareFailed: 'No se pudo compartir el PDF. Inténtalo de nuevo.',
    failedTitle: 'No se pudo abrir el PDF',
    conversionFailed:
      'No se perdió nada. Libera espacio en el teléfono e inténtalo de nuevo.',
    downloadFailed: 'No está en este teléfono. Conéctate para descargarlo.',
    madeElsewhere:
      'El teléfono que lo registró aún no ha subido su PDF. Consulta a despacho.',
    displayFailed: 'El PDF no se puede mostrar aquí, pero puedes compartirlo.',
  },
};
