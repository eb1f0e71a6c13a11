import type {Database} from '@/shared/platform';

/** Entry n takes the schema from version n to n + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE owner (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      driver_id TEXT NOT NULL
    )`,
    `CREATE TABLE snapshot (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      revision INTEGER NOT NULL,
      body TEXT NOT NULL
    )`,
    `CREATE TABLE snapshot_change (
      position INTEGER PRIMARY KEY,
      body TEXT NOT NULL
    )`,
    `CREATE TABLE outbox_item (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      driver_id TEXT NOT NULL,
      item TEXT NOT NULL,
      subject TEXT NOT NULL,
      created_at TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('pending', 'acknowledged', 'rejected')),
      acknowledged_revision INTEGER,
      attempts INTEGER NOT NULL,
      last_error TEXT
    )`,
    `CREATE TABLE draft_document (
      id TEXT PRIMARY KEY,
      body TEXT NOT NULL
    )`,
    `CREATE TABLE stored_file (
      id TEXT PRIMARY KEY,
      media_type TEXT NOT NULL,
      sha256 TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('local', 'uploaded', 'refused'))
    )`,
    `CREATE TABLE location_ping (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      driver_id TEXT NOT NULL,
      body TEXT NOT NULL
    )`,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.queryRows<{user_version: number}>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database version ${version} is newer than this app's version ${MIGRATIONS.length}`,
    );
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await database.executeTransaction(statements.map(sql => ({sql})));
  }
}
