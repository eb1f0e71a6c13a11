import {buildFileWrite, REUPLOAD_FILES} from '@/entities/file/model/storedFile';
import {buildPingInsert} from '@/entities/location/model/pingQueue';
import {
  buildEntryInsert,
  RESEND_ACKNOWLEDGED_ENTRIES,
} from '@/entities/outbox/model/outboxRepository';
import {buildDraftWrite} from '@/entities/work/model/draftRepository';
import {RESET_SNAPSHOT_REVISION} from '@/entities/work/model/snapshotRepository';
import type {Database, FileStorage} from '@/shared/platform';
import {deleteArchive, exportArchive, unpackArchive} from './archive';

const DRIVER_TABLES = [
  'owner',
  'snapshot',
  'snapshot_change',
  'outbox_item',
  'draft_document',
  'stored_file',
  'location_ping',
];

export async function findDatabaseOwner(
  database: Database,
): Promise<string | null> {
  const [owner] = await database.queryRows<{driver_id: string}>(
    'SELECT driver_id FROM owner',
  );
  return owner?.driver_id ?? null;
}

/**
 * One transaction wipes the old owner's rows and restores the new owner's, so a crash
 * at any point leaves each driver's work in the database or in a verified archive.
 * The old owner's files lose their records, and the session's first clean-up deletes them.
 */
async function replaceOwner(
  database: Database,
  storage: FileStorage,
  ownerId: string | null,
  driverId: string,
) {
  if (ownerId !== null) {
    await exportArchive(database, storage, ownerId);
  }
  const archive = await unpackArchive(storage, driverId);
  await database.executeTransaction([
    ...DRIVER_TABLES.map(table => ({sql: `DELETE FROM ${table}`})),
    {
      sql: 'INSERT INTO owner (id, driver_id) VALUES (1, ?)',
      parameters: [driverId],
    },
    ...archive.entries.map(buildEntryInsert),
    ...archive.drafts.map(buildDraftWrite),
    ...archive.files.map(buildFileWrite),
    ...archive.pings.map(ping => buildPingInsert(driverId, ping)),
  ]);
  await deleteArchive(storage, driverId);
}

/** Prepares the phone's data for a driver who has just signed in. */
export async function claimDatabase(
  database: Database,
  storage: FileStorage,
  driverId: string,
): Promise<void> {
  const ownerId = await findDatabaseOwner(database);
  if (ownerId !== driverId) {
    await replaceOwner(database, storage, ownerId, driverId);
  }
  // Restoring the server from a backup ends every session, so after a sign-in the server may lack recent work.
  await database.executeTransaction([
    RESET_SNAPSHOT_REVISION,
    RESEND_ACKNOWLEDGED_ENTRIES,
    REUPLOAD_FILES,
  ]);
}
