import {useCallback} from 'react';
import {useAsyncValue} from '@/shared/lib/useAsyncValue';
import {findPagePreview, loadPagePreview} from './pageFiles';
import {usePageStorage} from './usePageStorage';

/** Loads a page or signature file. `preview` is null while it loads, after a failure, and for a null `fileId`. */
export function usePagePreview(fileId: string | null) {
  const storage = usePageStorage();
  const {value, hasFailed} = useAsyncValue(
    useCallback(
      async () => (fileId === null ? null : loadPagePreview(storage, fileId)),
      [storage, fileId],
    ),
  );
  const cachedPreview =
    fileId === null ? null : findPagePreview(storage.fileRepository, fileId);
  return {preview: cachedPreview ?? value, hasFailed};
}
