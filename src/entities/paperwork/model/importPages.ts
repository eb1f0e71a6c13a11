import type {ImageResizer} from '@/shared/platform';
import {loadPagePreview, type PageStorage} from './pageFiles';

export type ImportFailure = 'corruptImage' | 'storageFailed';

interface ImportDependencies extends PageStorage {
  imageResizer: ImageResizer;
}

const INITIAL_SIDE_PIXELS = 2200;
const MIN_SIDE_PIXELS = 900;
const SIDE_REDUCTION_FACTOR = 0.8;
// A PDF copies its JPEGs: ten pages stay below 8 MB, and thirty below the upload limit.
const MAX_PAGE_BYTES = 780_000;

class CorruptImageError extends Error {}

function rejectAsCorrupt(cause: unknown): never {
  throw new CorruptImageError('The captured image cannot be decoded', {cause});
}

async function importPage(
  dependencies: ImportDependencies,
  sourceUri: string,
  maxSidePixels: number,
): Promise<string> {
  const {imageResizer, fileRepository, files} = dependencies;
  const resizedUri = await imageResizer
    .resizeToJpeg(sourceUri, maxSidePixels)
    .catch(rejectAsCorrupt);
  const fileId = await fileRepository.importFile(resizedUri, 'image/jpeg');
  const {path} = await fileRepository.loadFile(fileId);
  const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
  if (sizeBytes > MAX_PAGE_BYTES && maxSidePixels > MIN_SIDE_PIXELS) {
    return importPage(
      dependencies,
      sourceUri,
      Math.round(maxSidePixels * SIDE_REDUCTION_FACTOR),
    );
  }
  await loadPagePreview(dependencies, fileId).catch(rejectAsCorrupt);
  return fileId;
}

/** Moves temporary images into storage. A page that fails is reported in `failure` and does not affect the others. */
export async function importPages(
  dependencies: ImportDependencies,
  sourceUris: string[],
): Promise<{pageIds: string[]; failure: ImportFailure | null}> {
  const pageIds: string[] = [];
  let failure: ImportFailure | null = null;
  for (const sourceUri of sourceUris) {
    try {
      pageIds.push(
        await importPage(dependencies, sourceUri, INITIAL_SIDE_PIXELS),
      );
    } catch (error) {
      failure =
        error instanceof CorruptImageError ? 'corruptImage' : 'storageFailed';
    }
  }
  return {pageIds, failure};
}
