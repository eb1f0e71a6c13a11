import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {getBundleId} from 'react-native-device-info';
import {v4 as generateUuid} from 'uuid';
import {deleteIfPresent, listIfPresent} from './fileSystem';

/** Holds the database and `FILES_DIRECTORY`. The system never purges it. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/runsheet`;
export const FILES_DIRECTORY = `${DATA_DIRECTORY}/files`;
/** Android's share provider can read only the cache directory. */
export const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
/** On the same volume as `FILES_DIRECTORY`, so that a move between them is atomic. */
const STAGING_DIRECTORY = `${DATA_DIRECTORY}/staging`;

export function generateStagingPath(): string {
  return `${STAGING_DIRECTORY}/${generateUuid()}`;
}

async function findByPrefix(directory: string, namePrefix: string) {
  const names = await listIfPresent(directory);
  return names
    .filter(name => name.startsWith(namePrefix))
    .map(name => `${directory}/${name}`);
}

/** The scanner, camera and image editor leave customers' documents in these locations. */
async function findTemporaryPaths(): Promise<string[]> {
  const matchingPaths = await Promise.all([
    findByPrefix(DocumentDirectoryPath, 'DOCUMENT_SCAN_'),
    findByPrefix(CachesDirectoryPath, 'ckcap'),
    findByPrefix(CachesDirectoryPath, 'ReactNative_cropped_image_'),
  ]);
  return [
    ...matchingPaths.flat(),
    `${CachesDirectoryPath}/mlkit_docscan_ui_client`,
    `${CachesDirectoryPath}/${getBundleId()}/com.tesla.react-native-camera-kit`,
    SHARE_DIRECTORY,
    STAGING_DIRECTORY,
  ];
}

/** Call it before any other file operation: it deletes every temporary file. */
export async function prepareDirectories(): Promise<void> {
  // A temporary file that cannot be deleted must not prevent the start.
  await Promise.allSettled((await findTemporaryPaths()).map(deleteIfPresent));
  await mkdir(DATA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
  await mkdir(STAGING_DIRECTORY);
}
