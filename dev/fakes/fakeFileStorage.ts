import type {FileStorage} from '@/shared/platform';
import {decodeDataUri, encodeDataUri} from './dataUri';

export interface FakeFileStorage extends FileStorage {
  /** While full, every write rejects with ENOSPC and changes nothing. */
  setDiskFull(isFull: boolean): void;
  listAllPaths(): string[];
}

interface FakeFileStorageOptions {
  initialFiles?: Iterable<[path: string, bytes: Uint8Array]>;
  /** Awaited for each write, and with null `bytes` for each deletion. */
  onChange?(path: string, bytes: Uint8Array | null): Promise<void>;
}

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new Uint8Array(bytes));
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** `importFile` takes a base64 data URI, and `getUri` returns one. */
export function createFakeFileStorage({
  initialFiles,
  onChange,
}: FakeFileStorageOptions = {}): FakeFileStorage {
  const files = new Map(initialFiles);
  const uriCache = new WeakMap<Uint8Array, string>();
  let isDiskFull = false;

  function getBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return new Uint8Array(bytes);
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    if (isDiskFull) {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
    const copy = new Uint8Array(bytes);
    files.set(path, copy);
    await onChange?.(path, copy);
  }

  const listDescendants = (directory: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    getUri(path) {
      const bytes = files.get(path) ?? new Uint8Array();
      const uri = uriCache.get(bytes) ?? encodeDataUri(bytes);
      uriCache.set(bytes, uri);
      return uri;
    },
    getSizeBytes: async path => files.get(path)?.length ?? null,
    computeSha256: async path => computeSha256(getBytes(path)),
    readBytes: async path => getBytes(path),
    writeBytes,
    readText: async path => new TextDecoder().decode(getBytes(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    importFile: async (sourceUri, path) =>
      writeBytes(path, decodeDataUri(sourceUri)),
    copyFile: async (sourcePath, destinationPath) =>
      writeBytes(destinationPath, getBytes(sourcePath)),
    async deletePath(path) {
      for (const filePath of [path, ...listDescendants(path)]) {
        if (files.delete(filePath)) {
          await onChange?.(filePath, null);
        }
      }
    },
    async listDirectory(path) {
      const names = listDescendants(path).map(descendant =>
        descendant.slice(path.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    createUploadPart: async (path, mediaType) =>
      new Blob([getBytes(path)], {type: mediaType}),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    listAllPaths: () => [...files.keys()],
  };
}
