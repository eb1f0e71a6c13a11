import {
  copyFile,
  exists,
  hash,
  mkdir,
  moveFile,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileStorage} from '../storage';
import {FILES_DIRECTORY, generateStagingPath} from './directories';
import {
  convertPathToUri,
  convertUriToPath,
  deleteIfPresent,
  listIfPresent,
  readFileBytes,
  writeFileBytes,
} from './fileSystem';

export function resolveStoragePath(path: string): string {
  return `${FILES_DIRECTORY}/${path}`;
}

async function writeAtomically(
  path: string,
  writeStagingFile: (stagingPath: string) => Promise<void>,
): Promise<void> {
  const absolutePath = resolveStoragePath(path);
  const stagingPath = generateStagingPath();
  try {
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await writeStagingFile(stagingPath);
    // On iOS, only the patched `moveFile` replaces an existing file.
    await moveFile(stagingPath, absolutePath);
  } catch (error) {
    await deleteIfPresent(stagingPath);
    throw error;
  }
}

export const fileStorage: FileStorage = {
  getUri: path => convertPathToUri(resolveStoragePath(path)),
  async getSizeBytes(path) {
    const absolutePath = resolveStoragePath(path);
    return (await exists(absolutePath))
      ? (await stat(absolutePath)).size
      : null;
  },
  computeSha256: path => hash(resolveStoragePath(path), 'sha256'),
  readBytes: path => readFileBytes(resolveStoragePath(path)),
  writeBytes: (path, bytes) =>
    writeAtomically(path, stagingPath => writeFileBytes(stagingPath, bytes)),
  readText: path => readFile(resolveStoragePath(path), 'utf8'),
  writeText: (path, text) =>
    writeAtomically(path, stagingPath => writeFile(stagingPath, text, 'utf8')),
  importFile: (sourceUri, path) =>
    writeAtomically(path, stagingPath =>
      moveFile(convertUriToPath(sourceUri), stagingPath),
    ),
  copyFile: (sourcePath, destinationPath) =>
    writeAtomically(destinationPath, stagingPath =>
      copyFile(resolveStoragePath(sourcePath), stagingPath),
    ),
  deletePath: path => deleteIfPresent(resolveStoragePath(path)),
  listDirectory: path => listIfPresent(resolveStoragePath(path)),
  createUploadPart: async (path, mediaType) => ({
    uri: fileStorage.getUri(path),
    name: path.slice(path.lastIndexOf('/') + 1),
    type: mediaType,
  }),
};
