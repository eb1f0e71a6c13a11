import '../../../../dev/testing/nativeModules';
import {randomBytes} from 'node:crypto';
import * as fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {
  cachesDirectory,
  deleteContainer,
  documentDirectory,
  nativeFileSystem,
  resetContainer,
} from '../../../../dev/testing/nativeFileSystem';
import {DATA_DIRECTORY, prepareDirectories} from './directories';
import {fileStorage} from './fileStorage';

beforeEach(async () => {
  resetContainer();
  await prepareDirectories();
});
afterEach(() => jest.restoreAllMocks());
afterAll(deleteContainer);

test.each([0, 1, 65_536, 65_537, 200_000])(
  'round-trips %i bytes',
  async sizeBytes => {
    const bytes = randomBytes(sizeBytes);

    await fileStorage.writeBytes('a/b/page', bytes);

    expect(bytes.equals(await fileStorage.readBytes('a/b/page'))).toBe(true);
    expect(await fileStorage.getSizeBytes('a/b/page')).toBe(sizeBytes);
  },
);

test('passes at most 64 KiB in one native call', async () => {
  const appendFile = jest.spyOn(nativeFileSystem, 'appendFile');
  const read = jest.spyOn(nativeFileSystem, 'read');

  await fileStorage.writeBytes('page', new Uint8Array(150_000));
  await fileStorage.readBytes('page');

  const expectedSizes = [65_536, 65_536, 18_928];
  expect(
    appendFile.mock.calls.map(([, base64]) =>
      Buffer.byteLength(base64, 'base64'),
    ),
  ).toEqual(expectedSizes);
  expect(read.mock.calls.map(([, length]) => length)).toEqual(expectedSizes);
});

test('rejects a file that ends before its reported size', async () => {
  await fileStorage.writeText('page', 'abc');
  jest.spyOn(nativeFileSystem, 'stat').mockResolvedValue({size: 10});

  await expect(fileStorage.readBytes('page')).rejects.toThrow(
    'ended at byte 3 of 10',
  );
});

test('a failed write keeps the previous contents and leaves no staging file', async () => {
  await fileStorage.writeText('page', 'previous');
  jest
    .spyOn(nativeFileSystem, 'appendFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(
    fileStorage.writeBytes('page', new Uint8Array(9)),
  ).rejects.toThrow('ENOSPC');

  expect(await fileStorage.readText('page')).toBe('previous');
  expect(fs.readdirSync(`${DATA_DIRECTORY}/staging`)).toEqual([]);
});

test('a copy replaces an existing file', async () => {
  await fileStorage.writeText('source', 'Łukasz 測試 🚚');
  await fileStorage.writeText('destination', 'previous');

  await fileStorage.copyFile('source', 'destination');

  expect(await fileStorage.readText('destination')).toBe('Łukasz 測試 🚚');
});

test('imports a file from a percent-encoded URI', async () => {
  const sourcePath = `${cachesDirectory}/scan 100%.jpg`;
  fs.writeFileSync(sourcePath, 'abc');

  await fileStorage.importFile(pathToFileURL(sourcePath).href, 'pages/1');

  expect(await fileStorage.computeSha256('pages/1')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
  expect(fs.existsSync(sourcePath)).toBe(false);
});

test('an upload part has a name, a type and a URI of the stored file', async () => {
  await fileStorage.writeText('pages/#1.svg', '<svg/>');

  const part = await fileStorage.createUploadPart(
    'pages/#1.svg',
    'image/svg+xml',
  );

  expect(part).toMatchObject({name: '#1.svg', type: 'image/svg+xml'});
  expect(fs.readFileSync(fileURLToPath(part.uri), 'utf8')).toBe('<svg/>');
});

test('a missing path has no size and no children, and can be deleted', async () => {
  expect(await fileStorage.getSizeBytes('missing')).toBeNull();
  expect(await fileStorage.listDirectory('missing')).toEqual([]);
  await expect(fileStorage.deletePath('missing')).resolves.toBeUndefined();
});

test('start-up deletes temporary files and keeps stored ones', async () => {
  await fileStorage.writeText('page', 'stored');
  fs.writeFileSync(`${documentDirectory}/DOCUMENT_SCAN_0_20270111.jpg`, '');
  fs.writeFileSync(`${cachesDirectory}/ckcap123.jpg`, '');
  fs.mkdirSync(`${cachesDirectory}/mlkit_docscan_ui_client`);
  fs.mkdirSync(`${cachesDirectory}/http-cache`);

  await prepareDirectories();

  expect(fs.readdirSync(documentDirectory)).toEqual(['runsheet']);
  expect(fs.readdirSync(cachesDirectory)).toEqual(['http-cache']);
  expect(await fileStorage.readText('page')).toBe('stored');
});

test('the data directory is excluded from iOS backups', async () => {
  const mkdir = jest.spyOn(nativeFileSystem, 'mkdir');

  await prepareDirectories();

  expect(mkdir).toHaveBeenCalledWith(DATA_DIRECTORY, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
