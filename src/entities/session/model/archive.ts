import {
  loadStoredFiles,
  type StoredFile,
} from '@/entities/file/model/storedFile';
import {loadPings} from '@/entities/location/model/pingQueue';
import {
  listDocumentFileIds,
  listOperationFileIds,
  type OutboxEntry,
} from '@/entities/outbox/model/outboxEntry';
import {loadEntries} from '@/entities/outbox/model/outboxRepository';
import {loadDrafts} from '@/entities/work/model/draftRepository';
import type {LocationPing, PaperworkDoc} from '@/shared/api/types';
import type {Database, FileStorage} from '@/shared/platform';

const ARCHIVE_DIRECTORY = 'archives';

/** What a driver had not sent when another driver signed in. */
export interface Archive {
  /** Stored data outlives a release: a new format needs a new version and a migration. */
  version: 1;
  entries: OutboxEntry[];
  drafts: PaperworkDoc[];
  pings: LocationPing[];
  files: StoredFile[];
}

const EMPTY_ARCHIVE: Archive = {
  version: 1,
  entries: [],
  drafts: [],
  pings: [],
  files: [],
};

function buildArchivePath(driverId: string, path = 'archive.json'): string {
  return `${ARCHIVE_DIRECTORY}/${driverId}/${path}`;
}

async function collectUnsentWork(
  database: Database,
  driverId: string,
): Promise<Archive> {
  const entries = (await loadEntries(database, driverId)).filter(
    entry => entry.status !== 'acknowledged',
  );
  const drafts = await loadDrafts(database);
  const fileIds = new Set([
    ...entries.flatMap(entry => listOperationFileIds(entry.item)),
    ...drafts.flatMap(listDocumentFileIds),
  ]);
  const files = (await loadStoredFiles(database)).filter(
    file => fileIds.has(file.id) || file.status === 'refused',
  );
  return {
    version: 1,
    entries,
    drafts,
    files,
    pings: await loadPings(database, driverId),
  };
}

/** A missing source is skipped: its document will be sent as failed. */
async function copyAndVerify(
  storage: FileStorage,
  sourcePath: string,
  destinationPath: string,
) {
  if ((await storage.getSizeBytes(sourcePath)) === null) {
    return;
  }
  await storage.copyFile(sourcePath, destinationPath);
  if (
    (await storage.computeSha256(sourcePath)) !==
    (await storage.computeSha256(destinationPath))
  ) {
    throw new Error(`Copy ${destinationPath} differs from ${sourcePath}`);
  }
}

export function deleteArchive(
  storage: FileStorage,
  driverId: string,
): Promise<void> {
  return storage.deletePath(`${ARCHIVE_DIRECTORY}/${driverId}`);
}

/** Resolves only after the archive has been read back. Writes nothing when everything was sent. */
export async function exportArchive(
  database: Database,
  storage: FileStorage,
  driverId: string,
): Promise<void> {
  const archive = await collectUnsentWork(database, driverId);
  await deleteArchive(storage, driverId);
  if (
    [archive.entries, archive.drafts, archive.pings, archive.files].every(
      rows => rows.length === 0,
    )
  ) {
    return;
  }
  for (const file of archive.files) {
    await copyAndVerify(
      storage,
      file.path,
      buildArchivePath(driverId, file.path),
    );
  }
  const text = JSON.stringify(archive);
  await storage.writeText(buildArchivePath(driverId), text);
  if ((await storage.readText(buildArchivePath(driverId))) !== text) {
    throw new Error(
      `The archive of driver ${driverId} differs from what was written`,
    );
  }
}

/** Copies a driver's archived files back into storage, and resolves the rows to restore. */
export async function unpackArchive(
  storage: FileStorage,
  driverId: string,
): Promise<Archive> {
  if ((await storage.getSizeBytes(buildArchivePath(driverId))) === null) {
    return EMPTY_ARCHIVE;
  }
  const archive: Archive = JSON.parse(
    await storage.readText(buildArchivePath(driverId)),
  );
  for (const file of archive.files) {
    await copyAndVerify(
      storage,
      buildArchivePath(driverId, file.path),
      file.path,
    );
  }
  return archive;
}

export async function countOtherDriversArchives(
  storage: FileStorage,
  driverId: string,
): Promise<number> {
  const driverIds = await storage.listDirectory(ARCHIVE_DIRECTORY);
  return driverIds.filter(id => id !== driverId).length;
}
