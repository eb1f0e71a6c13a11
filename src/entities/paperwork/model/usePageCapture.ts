import {useState} from 'react';
import {useCommit} from '@/entities/work/model/useCommit';
import {useSingleFlight} from '@/shared/lib/useSingleFlight';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {addPages, type PageSource} from './documentActions';
import {importPages, type ImportFailure} from './importPages';
import type {PaperworkTarget} from './target';
import {usePageStorage} from './usePageStorage';

export type CaptureFailure =
  | ImportFailure
  | 'cancelled'
  | 'scannerUnavailable'
  | 'cameraDenied'
  | 'photoFailed';

/** Turns scanned or photographed pages into a draft of `target`, in place of `replacedId` if that is not null. */
export function usePageCapture(
  target: PaperworkTarget,
  replacedId: string | null,
) {
  const {documentScanner, imageResizer, permissions} = usePlatform();
  const storage = usePageStorage();
  const commit = useCommit();
  const {runTask, isRunning} = useSingleFlight();
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  /** Resolves true when at least one page was saved. */
  async function savePages(source: PageSource, sourceUris: string[]) {
    const result = await importPages({...storage, imageResizer}, sourceUris);
    const {pageIds} = result;
    setFailure(sourceUris.length === 0 ? 'cancelled' : result.failure);
    // An incomplete recapture is added beside the earlier pages instead of replacing them.
    const pages = {
      target,
      source,
      pageIds,
      replacedId: result.failure === null ? replacedId : null,
    };
    return pageIds.length > 0 && (await commit(addPages(pages))) !== null;
  }

  const scanDocument = () =>
    runTask(async () => {
      setFailure(null);
      // Android's scanner runs in Play services, and may work without the app's permission.
      const permission = await permissions
        .requestPermission('camera')
        .catch(() => null);
      const sourceUris = await documentScanner.scanPages().catch(() => null);
      if (sourceUris) {
        await savePages('scanner', sourceUris);
      } else {
        setFailure(
          permission === 'granted' ? 'scannerUnavailable' : 'cameraDenied',
        );
      }
    });

  const takePhoto = (
    capturePhoto: () => Promise<string | undefined>,
    onSaved: () => void,
  ) =>
    runTask(async () => {
      setFailure(null);
      const sourceUri = await capturePhoto().catch(() => undefined);
      if (sourceUri === undefined) {
        setFailure('photoFailed');
      } else if (await savePages('photo', [sourceUri])) {
        onSaved();
      }
    });

  return {scanDocument, takePhoto, isCapturing: isRunning, failure};
}
