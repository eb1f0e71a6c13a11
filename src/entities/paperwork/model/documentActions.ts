import {
  createDocumentInsert,
  type Action,
  type ActionContext,
  type ActionResult,
} from '@/entities/work/model/action';
import {isDraft} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import {MAX_DOCUMENT_PAGES} from '@/shared/api/limits';
import type {
  PaperworkDoc,
  PaperworkKind,
  SignatureBox,
} from '@/shared/api/types';
import type {PaperworkTarget} from './target';

export type PageSource = 'scanner' | 'photo' | 'pieceList';

export interface CapturedPages {
  target: PaperworkTarget;
  source: PageSource;
  pageIds: string[];
  /** The document that the new one takes the place of, if any. */
  replacedId: string | null;
}

export interface CapturedSignature {
  signerName: string;
  fileId: string;
  box: SignatureBox;
}

const NO_CHANGE: ActionResult = {operations: []};

// A delivery's documents are proof of delivery, whatever their source.
const KINDS_OUTSIDE_DELIVERY: Record<PageSource, PaperworkKind> = {
  scanner: 'bol',
  photo: 'other',
  pieceList: 'receipt',
};

function getDefaultKind(state: WorkState, {target, source}: CapturedPages) {
  return state.stops.get(target.targetId)?.kind === 'delivery'
    ? 'pod'
    : KINDS_OUTSIDE_DELIVERY[source];
}

/** A replaced draft is overwritten. Any other replaced document is superseded, and stays on record. */
function createDraft(
  state: WorkState,
  context: ActionContext,
  pages: CapturedPages,
): PaperworkDoc {
  const {target, pageIds, replacedId} = pages;
  const replaced =
    replacedId === null ? undefined : state.documents.get(replacedId);
  if (replaced && isDraft(replaced)) {
    return {...replaced, page_paths: pageIds};
  }
  return {
    id: context.createId(),
    stop_id: target.targetType === 'stop' ? target.targetId : null,
    packing_order_id: target.targetType === 'stop' ? null : target.targetId,
    kind: replaced?.kind ?? getDefaultKind(state, pages),
    page_paths: pageIds,
    pdf_path: null,
    file_name: null,
    signer_name: null,
    signature_path: null,
    signature_box: null,
    signed_at: null,
    stamped: false,
    upload_state: 'local',
    supersedes_id: replacedId,
    created_at: context.time,
  };
}

/** Pages past `MAX_DOCUMENT_PAGES` continue in further documents. */
export function addPages(pages: CapturedPages): Action {
  const documentCount = Math.ceil(pages.pageIds.length / MAX_DOCUMENT_PAGES);
  return (state, context) => ({
    operations: [],
    savedDrafts: Array.from({length: documentCount}, (_, index) =>
      createDraft(state, context, {
        ...pages,
        pageIds: pages.pageIds.slice(
          index * MAX_DOCUMENT_PAGES,
          (index + 1) * MAX_DOCUMENT_PAGES,
        ),
        replacedId: index === 0 ? pages.replacedId : null,
      }),
    ),
  });
}

export function stampDocument(
  pages: CapturedPages,
  signature: CapturedSignature,
): Action {
  return (state, context) => ({
    operations: [
      createDocumentInsert({
        ...createDraft(state, context, pages),
        signer_name: signature.signerName,
        signature_path: signature.fileId,
        signature_box: signature.box,
        signed_at: context.time,
        stamped: true,
      }),
    ],
  });
}

function editDraft(
  documentId: string,
  edit: (draft: PaperworkDoc) => PaperworkDoc,
): Action {
  return state => {
    const document = state.documents.get(documentId);
    if (!document || !isDraft(document)) {
      return NO_CHANGE;
    }
    const draft = edit(document);
    return draft.page_paths.length > 0
      ? {operations: [], savedDrafts: [draft]}
      : {operations: [], deletedDraftIds: [documentId]};
  };
}

export function setDocumentKind(
  documentId: string,
  kind: PaperworkKind,
): Action {
  return editDraft(documentId, draft => ({...draft, kind}));
}

/** Removing the last page deletes the draft. */
export function removePage(documentId: string, pageId: string): Action {
  return editDraft(documentId, draft => ({
    ...draft,
    page_paths: draft.page_paths.filter(id => id !== pageId),
  }));
}
