import DocumentScannerPlugin from 'react-native-document-scanner-plugin';
import type {DocumentScanner} from '../media';

let isScannerOpen = false;

export const documentScanner: DocumentScanner = {
  async scanPages() {
    // On Android, a second call replaces the first one's result callback and loses its pages.
    if (isScannerOpen) {
      return [];
    }
    isScannerOpen = true;
    try {
      // The quality applies on iOS only, where the default of 100 writes about three times the bytes.
      const {scannedImages = []} = await DocumentScannerPlugin.scanDocument({
        croppedImageQuality: 85,
      });
      return scannedImages;
    } finally {
      isScannerOpen = false;
    }
  },
};
