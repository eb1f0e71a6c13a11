import {useCallback} from 'react';
import {useFileRepository} from '@/entities/file/model/FileContext';
import {findPdfRow} from '@/entities/paperwork/model/pdfJobs';
import {usePdfWorker} from '@/entities/paperwork/model/PdfWorkerContext';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import {useAsyncValue} from '@/shared/lib/useAsyncValue';

/** Loads the PDF of a document or receipt. It is generated if there is none, and downloaded if another phone made it. */
export function usePdfFile(rowId: string) {
  const {store} = useWorkStore();
  const worker = usePdfWorker();
  const fileRepository = useFileRepository();

  return useAsyncValue(
    useCallback(async () => {
      const findRow = () => findPdfRow(store.getState().work, rowId);
      if (findRow()?.pdf_path === null) {
        await worker.convertNow(rowId);
      }
      const row = findRow();
      if (!row?.pdf_path || !row.file_name) {
        throw new Error(`Row ${rowId} is gone or has no PDF`);
      }
      const {path} = await fileRepository.loadFile(row.pdf_path);
      return {path, fileName: row.file_name};
    }, [store, worker, fileRepository, rowId]),
  );
}
