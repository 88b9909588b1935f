export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FOLDER_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
export const MAX_LIST_ITEM_LENGTH = 200;
export const MAX_TAG_LENGTH = 30;

export const MAX_BODY_BYTES = BYTES_PER_MEGABYTE;
export const MAX_BODY_DEPTH = 50;
export const MAX_PHOTO_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_DIMENSION = 2048;
export const MAX_TRANSFER_BYTES = 10 * BYTES_PER_MEGABYTE;

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 36;
export const MAX_PRIORITY = 3;
export const MAX_REMIND_DAYS_BEFORE = 30;
export const MAX_VERSIONS_PER_NOTE = 30;
export const TRASH_RETENTION_DAYS = 30;
