import type {Draft} from 'immer';
import type {PaperworkDoc} from '@/shared/api/types';
import {getDocumentTargetId, type WorkState} from './workState';

export type MutableWorkState = Draft<WorkState>;
type MutableIndex = Map<string, string[]>;

export function addToIndex(index: MutableIndex, parentId: string, id: string) {
  const ids = index.get(parentId) ?? [];
  if (!ids.includes(id)) {
    index.set(parentId, [...ids, id]);
  }
}

export function removeFromIndex(
  index: MutableIndex,
  parentId: string,
  id: string,
) {
  const ids = index.get(parentId) ?? [];
  index.set(
    parentId,
    ids.filter(otherId => otherId !== id),
  );
}

export function putDocument(state: MutableWorkState, document: PaperworkDoc) {
  // The copy keeps later mutations away from the outbox payload.
  state.documents.set(document.id, {...document});
  addToIndex(
    state.documentIdsByTarget,
    getDocumentTargetId(document),
    document.id,
  );
}

export function removeDocument(
  state: MutableWorkState,
  document: PaperworkDoc,
) {
  state.documents.delete(document.id);
  removeFromIndex(
    state.documentIdsByTarget,
    getDocumentTargetId(document),
    document.id,
  );
}
