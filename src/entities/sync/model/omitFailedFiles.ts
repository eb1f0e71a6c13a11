import {listDocumentFileIds} from '@/entities/outbox/model/outboxEntry';
import type {OutboxItem} from '@/shared/api/types';

/** A document is sent without the files that cannot be uploaded, so that the server still accepts its stop's outcome. */
export function omitFailedFiles(
  item: OutboxItem,
  failedFileIds: ReadonlySet<string>,
): OutboxItem {
  if (
    item.table !== 'paperwork_doc' ||
    item.op !== 'insert' ||
    !listDocumentFileIds(item.payload).some(id => failedFileIds.has(id))
  ) {
    return item;
  }
  const document = item.payload;
  const omitIfFailed = (id: string | null) =>
    id !== null && failedFileIds.has(id) ? null : id;
  const pageIds = document.page_paths.filter(id => !failedFileIds.has(id));
  const box = document.signature_box;
  const signedPageIndex = pageIds.findIndex(
    id => box !== null && id === document.page_paths[box.page],
  );
  const pdfId = omitIfFailed(document.pdf_path);
  return {
    ...item,
    payload: {
      ...document,
      page_paths: pageIds,
      signature_path: omitIfFailed(document.signature_path),
      signature_box:
        box && signedPageIndex >= 0 ? {...box, page: signedPageIndex} : null,
      pdf_path: pdfId,
      file_name: pdfId === null ? null : document.file_name,
      upload_state: 'failed',
    },
  };
}
