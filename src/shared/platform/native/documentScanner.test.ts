import {nativeModules} from '../../../../dev/testing/nativeModules';
import {documentScanner} from './documentScanner';

const scanDocument = jest.fn();
const scannedImages = ['file:///cache/mlkit_docscan_ui_client/1.jpg'];

beforeEach(() => {
  scanDocument
    .mockReset()
    .mockResolvedValue({status: 'success', scannedImages});
  nativeModules.DocumentScanner.scanDocument = scanDocument;
});

test('a cancellation resolves no pages', async () => {
  scanDocument.mockResolvedValue({status: 'cancel'});

  expect(await documentScanner.scanPages()).toEqual([]);
});

test('a double tap opens one scanner and returns its pages once', async () => {
  const results = await Promise.all([
    documentScanner.scanPages(),
    documentScanner.scanPages(),
  ]);

  expect(results).toEqual([scannedImages, []]);
  expect(scanDocument).toHaveBeenCalledTimes(1);
});

test('an unavailable scanner rejects and can be opened again', async () => {
  scanDocument.mockRejectedValueOnce(new Error('UNSUPPORTED'));

  await expect(documentScanner.scanPages()).rejects.toThrow('UNSUPPORTED');
  expect(await documentScanner.scanPages()).toEqual(scannedImages);
});
