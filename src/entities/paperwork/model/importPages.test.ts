import {encodeDataUri} from '../../../../dev/fakes/dataUri';
import {createPageJpeg} from '../../../../dev/testing/pdfFixtures';
import {startPaperworkPhone} from '../../../../dev/testing/startPaperworkPhone';
import {addPages} from './documentActions';
import {importPages} from './importPages';

async function startImporter(resizeToJpeg) {
  const phone = await startPaperworkPhone();
  const dependencies = {
    files: phone.platform.files,
    fileRepository: phone.getCore().fileRepository,
    imageResizer: {resizeToJpeg: (...args) => resizeToJpeg(phone, ...args)},
  };
  return {phone, importUris: uris => importPages(dependencies, uris)};
}

test.each([
  ['the resizer refuses', () => Promise.reject(new Error('Cannot decode'))],
  ['is no JPEG', async () => encodeDataUri(new Uint8Array([1, 2, 3]))],
])(
  'an image that %s is reported, and the other pages are kept',
  async (_, resizeCorrupt) => {
    const pageUri = encodeDataUri(await createPageJpeg());
    const {importUris} = await startImporter(async (_phone, uri) =>
      uri === 'corrupt' ? resizeCorrupt() : pageUri,
    );

    const {pageIds, failure} = await importUris(['first', 'corrupt', 'third']);

    expect(pageIds).toHaveLength(2);
    expect(failure).toBe('corruptImage');
  },
);

test('a disk that fills up is reported, and the earlier pages are kept', async () => {
  const pageUri = encodeDataUri(await createPageJpeg());
  const {importUris} = await startImporter(async (phone, uri) => {
    phone.platform.files.setDiskFull(uri === 'second');
    return pageUri;
  });

  const {pageIds, failure} = await importUris(['first', 'second']);

  expect(pageIds).toHaveLength(1);
  expect(failure).toBe('storageFailed');
});

test('ten pages that compress badly make a PDF of at most 8 MB', async () => {
  const jpeg = await createPageJpeg();
  // Padding after the image stands in for detail: 1.2 MB at 2,200 pixels.
  const {phone, importUris} = await startImporter(
    async (_phone, _uri, sidePixels) => {
      const bytes = new Uint8Array(Math.round(sidePixels ** 2 / 4));
      bytes.set(jpeg);
      return encodeDataUri(bytes);
    },
  );
  const {pageIds} = await importUris(Array(10).fill('page'));
  const target = {targetType: 'stop', targetId: 'stop'};
  await phone
    .getCore()
    .work.commit(
      addPages({target, source: 'scanner', pageIds, replacedId: null}),
    );

  await phone.worker.convertNow(phone.getLatestDocument().id);

  expect(pageIds).toHaveLength(10);
  expect(
    (await phone.readPdf(phone.getLatestDocument())).length,
  ).toBeLessThanOrEqual(8_000_000);
});
