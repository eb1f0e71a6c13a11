import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** The app container of one test file. Its space and accent exercise URI encoding. */
const containerDirectory = join(tmpdir(), `runsheet contáiner ${process.pid}`);
export const documentDirectory = join(containerDirectory, 'Documents');
export const cachesDirectory = join(containerDirectory, 'Caches');

export function deleteContainer(): void {
  fs.rmSync(containerDirectory, {recursive: true, force: true});
}

export function resetContainer(): void {
  deleteContainer();
  fs.mkdirSync(documentDirectory, {recursive: true});
  fs.mkdirSync(cachesDirectory);
}

const assetDirectory = join(__dirname, '../../assets');

/** The native half of react-native-fs, on the real file system. A missing path rejects, as on a phone. */
export const nativeFileSystem = {
  getConstants: () => ({
    DocumentDirectoryPath: documentDirectory,
    CachesDirectoryPath: cachesDirectory,
    MainBundlePath: assetDirectory,
  }),
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => ({size: fs.statSync(path).size}),
  mkdir: async (path: string) => fs.mkdirSync(path, {recursive: true}),
  readDir: async (path: string) => fs.readdirSync(path).map(name => ({name})),
  unlink: async (path: string) => fs.rmSync(path, {recursive: true}),
  moveFile: async (source: string, destination: string) =>
    fs.renameSync(source, destination),
  // iOS does not overwrite the destination.
  copyFile: async (source: string, destination: string) =>
    fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL),
  copyFileAssets: async (assetPath: string, destination: string) =>
    fs.copyFileSync(join(assetDirectory, assetPath), destination),
  readFile: async (path: string) => fs.readFileSync(path, 'base64'),
  read: async (path: string, length: number, position: number) =>
    fs.readFileSync(path).toString('base64', position, position + length),
  writeFile: async (path: string, base64: string) =>
    fs.writeFileSync(path, base64, 'base64'),
  appendFile: async (path: string, base64: string) =>
    fs.appendFileSync(path, base64, 'base64'),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
};
