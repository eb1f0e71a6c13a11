import type {OutboxErrorCode} from '@/shared/api/types';
import type {sync} from '@/shared/i18n/en/sync';

type RejectionKey = keyof typeof sync.rejection;

const REJECTION_KEYS: Record<string, RejectionKey | undefined> = {
  not_assigned: 'notAssigned',
  reassigned: 'notAssigned',
  removed: 'removed',
  stop_held: 'held',
  already_closed: 'alreadyClosed',
  pieces_missing: 'piecesMissing',
  paperwork_missing: 'paperworkMissing',
  reason_required: 'reasonRequired',
  invalid_quantity: 'invalidQuantity',
  unknown_seat: 'unknownSeat',
  file_missing: 'fileMissing',
  signature_stamped: 'signatureStamped',
  limit_exceeded: 'tooLarge',
} satisfies Partial<Record<OutboxErrorCode, RejectionKey>>;

/** A code that means nothing to a driver, or that a newer server added, gets the general text. */
export function describeRejection(errorCode: string | null): RejectionKey {
  return REJECTION_KEYS[errorCode ?? ''] ?? 'other';
}
