import type {OutboxOperation, PaperworkDoc} from '@/shared/api/types';
import type {Coordinates} from '@/shared/platform';
import type {WorkState} from './workState';

/** What was true at the tap. */
export interface ActionContext {
  /** RFC 3339. */
  time: string;
  position: Coordinates | null;
  createId(): string;
}

/** Everything in one result is stored in one SQLite transaction. */
export interface ActionResult {
  operations: readonly OutboxOperation[];
  savedDrafts?: readonly PaperworkDoc[];
  deletedDraftIds?: readonly string[];
}

/** A pure function. It sees the effect of every earlier action, so the second of two taps can do nothing. */
export type Action<Result extends ActionResult = ActionResult> = (
  state: WorkState,
  context: ActionContext,
) => Result;

/** Sends `document` to the server, which ends its draft. */
export function createDocumentInsert(document: PaperworkDoc): OutboxOperation {
  return {
    table: 'paperwork_doc',
    op: 'insert',
    payload: {...document, upload_state: 'uploaded'},
  };
}
