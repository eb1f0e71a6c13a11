import {useCallback, useState} from 'react';
import {isFileMissingError} from './pdfWorker';
import {usePdfWorker, usePdfWorkerState} from './PdfWorkerContext';

export type ConversionFailure = 'conversionFailed' | 'fileMissing';

/** Converts a document or receipt on request. `progress` is null unless a conversion is running or requested. */
export function usePdfConversion(rowId: string) {
  const worker = usePdfWorker();
  const activeProgress = usePdfWorkerState(({active}) =>
    active?.rowId === rowId ? active.progress : null,
  );
  const [isRequested, setIsRequested] = useState(false);
  const [failure, setFailure] = useState<ConversionFailure | null>(null);

  const convertToPdf = useCallback(async () => {
    setFailure(null);
    setIsRequested(true);
    try {
      await worker.convertNow(rowId);
    } catch (error) {
      setFailure(
        isFileMissingError(error) ? 'fileMissing' : 'conversionFailed',
      );
    } finally {
      setIsRequested(false);
    }
  }, [worker, rowId]);

  return {
    convertToPdf,
    progress: activeProgress ?? (isRequested ? 0 : null),
    failure,
  };
}
