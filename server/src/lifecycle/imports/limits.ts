import { MEGABYTE } from './recordLimits.js';

export const MAX_IMPORT_FILE_SIZE = 20 * MEGABYTE;
export const MAX_UNPACKED_SIZE = 100 * MEGABYTE;
export const MAX_ROW_COUNT = 100_000;
/** Columns beyond this count cannot be mapped. */
export const MAX_COLUMN_COUNT = 200;
/** The number of leading non-empty rows that are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
