export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Calls run one at a time, in call order. */
export interface Database {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Resolves when every statement is committed, and rejects after a rollback. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

/** A multipart file part: React Native's URI form on a phone, a Blob elsewhere. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/**
 * The app's private files. Every `path` is relative to the storage root, which
 * iOS moves between app versions. Writes are atomic and create parent directories.
 */
export interface FileStorage {
  /** Returns a URI for an image or PDF view. It must not be stored. */
  getUri(path: string): string;
  /** Resolves null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Resolves the lowercase hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Moves a temporary file from the camera, scanner or image resizer into storage. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves the names of the direct children, or none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  createUploadPart(path: string, mediaType: string): Promise<UploadPart>;
}

/** One secret in the device keychain. A rejection does not mean that it is absent. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface SettingsStorage {
  readSetting(key: string): Promise<string | null>;
  writeSetting(key: string, value: string): Promise<void>;
}
