import {v4 as createUuid} from 'uuid';
import type {DriverApi} from '@/shared/api/driverApi';
import {isPermanentFailure} from '@/shared/api/errors';
import {MAX_FILE_BYTES} from '@/shared/api/limits';
import type {Database, FileStorage} from '@/shared/platform';
import {
  buildFileDelete,
  buildFilePath,
  buildFileWrite,
  FILE_DIRECTORY,
  loadStoredFiles,
  MEDIA_TYPES,
  type MediaType,
  type StoredFile,
} from './storedFile';

interface FileRepositoryDependencies {
  database: Database;
  files: FileStorage;
  api: DriverApi;
}

export type FileRepository = Awaited<ReturnType<typeof openFileRepository>>;

/** Immutable pages, signatures and PDFs, by id. */
export async function openFileRepository({
  database,
  files,
  api,
}: FileRepositoryDependencies) {
  const filesById = new Map(
    (await loadStoredFiles(database)).map(file => [file.id, file]),
  );
  const filesAtOpen = [...filesById.values()];
  const pathsAtOpen = (await files.listDirectory(FILE_DIRECTORY)).map(
    name => `${FILE_DIRECTORY}/${name}`,
  );

  async function recordFile(file: StoredFile): Promise<StoredFile> {
    await database.executeTransaction([buildFileWrite(file)]);
    filesById.set(file.id, file);
    return file;
  }

  /** A full disk must not stop uploads. If the status is not stored, the next start repeats the upload, which is idempotent. */
  async function recordUpload(file: StoredFile) {
    const uploadedFile = {...file, status: 'uploaded' as const};
    await recordFile(uploadedFile).catch(() =>
      filesById.set(file.id, uploadedFile),
    );
  }

  async function createFile(
    mediaType: MediaType,
    writeContent: (path: string) => Promise<void>,
  ): Promise<string> {
    const id = createUuid();
    const path = buildFilePath(id, mediaType);
    await writeContent(path);
    const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
    if (sizeBytes > MAX_FILE_BYTES) {
      await files.deletePath(path);
      throw new Error(
        `File of ${sizeBytes} bytes exceeds the limit of ${MAX_FILE_BYTES}`,
      );
    }
    await recordFile({
      id,
      mediaType,
      path,
      sha256: await files.computeSha256(path),
      status: 'local',
    });
    return id;
  }

  async function downloadFile(id: string): Promise<StoredFile> {
    const download = await api.getFile(id, MEDIA_TYPES);
    const mediaType = download.mediaType as MediaType;
    const path = buildFilePath(id, mediaType);
    await files.writeBytes(path, download.bytes);
    return recordFile({
      id,
      mediaType,
      path,
      sha256: await files.computeSha256(path),
      status: 'uploaded',
    });
  }

  async function isOnDisk(file: StoredFile): Promise<boolean> {
    return (await files.getSizeBytes(file.path)) !== null;
  }

  return {
    /** Resolves the new file's id. */
    saveBytes: (bytes: Uint8Array, mediaType: MediaType) =>
      createFile(mediaType, path => files.writeBytes(path, bytes)),

    /** Moves a temporary file into storage and resolves its id. */
    importFile: (sourceUri: string, mediaType: MediaType) =>
      createFile(mediaType, path => files.importFile(sourceUri, path)),

    findFile: (id: string): StoredFile | undefined => filesById.get(id),

    /** Downloads a file that this phone lacks, such as one captured on another phone. */
    async loadFile(id: string): Promise<StoredFile> {
      const file = filesById.get(id);
      return file && (await isOnDisk(file)) ? file : downloadFile(id);
    },

    /** Resolves false when the file can never reach the server, and rejects when a retry may succeed. */
    async uploadFile(id: string): Promise<boolean> {
      const file = filesById.get(id);
      // A file without a record was never stored here, so its id came from the server.
      if (!file || file.status === 'uploaded') {
        return true;
      }
      // React Native reports the upload of a missing file as a network failure.
      if (!(await isOnDisk(file))) {
        return false;
      }
      try {
        await api.postFile(
          id,
          file.sha256,
          await files.createUploadPart(file.path, file.mediaType),
        );
      } catch (error) {
        if (!isPermanentFailure(error)) {
          throw error;
        }
        await recordFile({...file, status: 'refused'});
        return false;
      }
      await recordUpload(file);
      return true;
    },

    /** Considers only files that existed when the repository opened: a newer one may be on its way into a draft. */
    async deleteUnreferencedFiles(
      referencedIds: ReadonlySet<string>,
    ): Promise<void> {
      const isKept = (file: StoredFile) =>
        referencedIds.has(file.id) || file.status === 'refused';
      const keptPaths = new Set(
        filesAtOpen.filter(isKept).map(file => file.path),
      );
      const unreferencedFiles = filesAtOpen.filter(file => !isKept(file));
      unreferencedFiles.forEach(file => filesById.delete(file.id));
      await database.executeTransaction(unreferencedFiles.map(buildFileDelete));
      for (const path of pathsAtOpen.filter(
        candidate => !keptPaths.has(candidate),
      )) {
        await files.deletePath(path);
      }
    },
  };
}
