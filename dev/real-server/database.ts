import {randomUUID} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/runsheet_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const INVALID_CATALOG_NAME = '3D000';

/** Returns `DATABASE_URL`, optionally with another database name. */
function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  // Unlike SQLx, `pg` has no default user where USER is unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({connectionString: databaseUrl, max: 2});
  // An idle connection that PostgreSQL closes leaves the pool; unhandled, it ends the process.
  pool.on('error', () => {});
  return pool;
}

async function executeStatement(databaseUrl: string, statement: string) {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

function describeDatabaseError(error: unknown): Error {
  const {host, username} = new URL(getDatabaseUrl());
  return new Error(
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused role "${username}": ${error.message}. Set DATABASE_URL to a role with CREATEDB.`
      : `Cannot connect to PostgreSQL at ${host} (${(error as NodeJS.ErrnoException).code ?? error}). Start it, or set DATABASE_URL.`,
  );
}

function executeMaintenance(statement: string) {
  return executeStatement(
    getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    statement,
  ).catch(error => {
    throw describeDatabaseError(error);
  });
}

/** Creates the database that `DATABASE_URL` names, unless it exists. */
export async function ensureDatabase(): Promise<string> {
  const url = getDatabaseUrl();
  try {
    await executeStatement(url, 'SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== INVALID_CATALOG_NAME) {
      throw describeDatabaseError(error);
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await executeMaintenance(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  return url;
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase() {
  const name = `runsheet_temporary_${randomUUID().replaceAll('-', '')}`;
  await executeMaintenance(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => executeMaintenance(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
