export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_QUESTION_COUNT = 50_000;
export const MAX_BANK_NAME_LENGTH = 100;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 8;

/** The number of rows that the question browser reads at first. */
export const QUESTION_PAGE_SIZE = 100;
