import type {Database, SqlStatement} from '@/shared/platform';

export const FILE_DIRECTORY = 'files';

// iOS loads an image file only when its name has an extension.
const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/svg+xml': 'svg',
  'application/pdf': 'pdf',
};

export type MediaType = keyof typeof EXTENSIONS;
export const MEDIA_TYPES = Object.keys(EXTENSIONS) as MediaType[];

export interface StoredFile {
  id: string;
  mediaType: MediaType;
  sha256: string;
  /** `refused`: the server will not take it, so this phone holds the only copy. */
  status: 'local' | 'uploaded' | 'refused';
  /** Relative to the `FileStorage` root. */
  path: string;
}

export function buildFilePath(id: string, mediaType: MediaType): string {
  return `${FILE_DIRECTORY}/${id}.${EXTENSIONS[mediaType]}`;
}

export async function loadStoredFiles(
  database: Database,
): Promise<StoredFile[]> {
  const rows = await database.queryRows<Omit<StoredFile, 'path'>>(
    'SELECT id, media_type AS mediaType, sha256, status FROM stored_file',
  );
  return rows.map(row => ({
    ...row,
    path: buildFilePath(row.id, row.mediaType),
  }));
}

export function buildFileWrite(file: StoredFile): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO stored_file (id, media_type, sha256, status) VALUES (?, ?, ?, ?)',
    parameters: [file.id, file.mediaType, file.sha256, file.status],
  };
}

export function buildFileDelete(file: StoredFile): SqlStatement {
  return {sql: 'DELETE FROM stored_file WHERE id = ?', parameters: [file.id]};
}

export const REUPLOAD_FILES: SqlStatement = {
  sql: "UPDATE stored_file SET status = 'local' WHERE status = 'uploaded'",
};
