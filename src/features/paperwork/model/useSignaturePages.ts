import {useCallback} from 'react';
import {
  loadPagePreview,
  type PagePreview,
} from '@/entities/paperwork/model/pageFiles';
import {createPieceListPages} from '@/entities/paperwork/model/pieceList';
import type {PaperworkTarget} from '@/entities/paperwork/model/target';
import {usePageStorage} from '@/entities/paperwork/model/usePageStorage';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import {useAsyncValue} from '@/shared/lib/useAsyncValue';
import type {Drawing} from '@/shared/pdf/drawing';
import {loadPrintContext} from '@/shared/pdf/printContext';
import {usePlatform} from '@/shared/platform/PlatformContext';

/** Generated pages are stored only at Stamp, so they have no ids yet. */
export type SignaturePages =
  | {source: 'scanner'; pages: PagePreview[]; pageIds: string[]}
  | {source: 'pieceList'; pages: Drawing[]};

/** Loads the captured pages of `documentId`. Without any, it generates a piece list from the current scans. */
export function useSignaturePages(
  {targetType, targetId}: PaperworkTarget,
  documentId: string | null,
) {
  const platform = usePlatform();
  const storage = usePageStorage();
  const {store} = useWorkStore();

  return useAsyncValue(
    useCallback(async (): Promise<SignaturePages> => {
      const state = store.getState().work;
      const document =
        documentId === null ? undefined : state.documents.get(documentId);
      const pageIds = document?.page_paths ?? [];
      const pages: PagePreview[] = [];
      for (const pageId of pageIds) {
        pages.push(await loadPagePreview(storage, pageId));
      }
      if (pages.some(page => 'uri' in page)) {
        return {source: 'scanner', pages, pageIds};
      }
      return {
        source: 'pieceList',
        pages: await createPieceListPages(
          state,
          {targetType, targetId},
          platform.clock.getTime().toISOString(),
          await loadPrintContext(platform),
        ),
      };
    }, [platform, storage, store, targetType, targetId, documentId]),
  );
}
