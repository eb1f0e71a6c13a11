import type {WorkState} from '@/entities/work/model/workState';
import type {PaperworkDoc} from '@/shared/api/types';

/** Follows recaptures from `documentId` to its latest replacement. */
export function findCurrentDocument(
  state: WorkState,
  documentId: string,
): PaperworkDoc | undefined {
  const replacement = [...state.documents.values()].find(
    document => document.supersedes_id === documentId,
  );
  return replacement
    ? findCurrentDocument(state, replacement.id)
    : state.documents.get(documentId);
}
