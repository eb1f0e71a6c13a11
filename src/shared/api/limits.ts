// The server enforces the same values, so the app never queues what it would refuse.
export const MAX_OUTBOX_BATCH_ITEMS = 500;
export const MAX_OUTBOX_BATCH_BYTES = 2 * 1024 * 1024;
export const MAX_PING_BATCH_SIZE = 1000;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_DOCUMENT_PAGES = 30;
export const MAX_CODE_LENGTH = 512;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_REASON_LENGTH = 3;
