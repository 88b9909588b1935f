const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_SMALL_REQUEST_BYTES = 16 * 1024;
export const MAX_JSON_SYNTAX_BYTES = 32 * 1024;

export const MAX_TITLE_LENGTH = 240;
export const MAX_TRANSFER_BYTES = 10 * BYTES_PER_MEGABYTE;
export const INBOX_PAGE_SIZE = 50;

// What one sender can leave waiting in other users' inboxes.
export const MAX_WAITING_PER_RECIPIENT = 50;
export const MAX_WAITING_TRANSFERS = 500;
export const MAX_WAITING_BYTES = 200 * BYTES_PER_MEGABYTE;

export const MAX_SYNC_BATCH_NOTES = 10;
export const MAX_SYNC_REQUEST_BYTES = 30 * BYTES_PER_MEGABYTE;
