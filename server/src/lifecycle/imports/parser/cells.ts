import { stripVTControlCharacters } from 'node:util';
import type { z } from 'zod';
import { normalizeDigits } from '../../../shared/digits.js';
import { collapseWhitespace } from '../../../shared/text.js';
import { unescapeSpreadsheetText } from '../../exports/csv.js';
import type { ProblemCode } from '../imports.schemas.js';
import type { Cell } from './types.js';

// Other programs force a cell to be text by writing ="00417" or '00417.
const TEXT_WRAPPER = /^ *(?:="(.*)"|'(?=[\d=+\-@])(.*)) *$/;
// Cuspline's export puts a tab before literal text in scientific notation, so that it does not match.
const ROUNDED_NUMBER = /^ *\d([.,]\d+)?E\+\d+ *$/i;
// Most cells match one of these patterns, and need no normalisation.
const PLAIN_TEXT = /^[\p{L}\d]+(?: [\p{L}\d]+)*$/u;
const PLAIN_NUMERIC_TEXT = /^[\d+\-/.,]*$/;
const TRUE_WORD = /^(yes|y|true|1|x|oui|vrai|نعم)$/i;
const FALSE_WORD = /^(no|n|false|0|non|faux|لا)$/i;

/** The result of a value parser for a cell that it cannot parse. */
export class InvalidValue {
  constructor(readonly code: ProblemCode) {}
}

export function hasContent(cell: Cell): boolean {
  return /[\p{L}\p{N}]/u.test(String(cell));
}

/** Returns the text of the cell with its line breaks. */
export function unwrapText(cell: Cell): string {
  const text = stripVTControlCharacters(String(cell))
    .replace(/(?!\s)\p{Cc}|\p{Surrogate}/gu, '')
    .replace(TEXT_WRAPPER, '$1$2');
  return unescapeSpreadsheetText(text);
}

/** Returns the cell as one line of text without control characters. */
export function getCellText(cell: Cell = ''): string {
  const text = String(cell);
  return PLAIN_TEXT.test(text) ? text : collapseWhitespace(unwrapText(text));
}

/** Returns the text of a date, number or phone cell with ASCII digits and punctuation. */
export function getNumericText(cell: Cell): string {
  const text = String(cell);
  if (PLAIN_NUMERIC_TEXT.test(text)) {
    return text;
  }
  return normalizeDigits(getCellText(text).normalize('NFKC'))
    .replace(/[\p{Pd}−]/gu, '-')
    .trim();
}

/** `schema` is the API's schema for the field, so that an import has the same limits. */
export function checkLimits<Value>(
  value: Value,
  schema: z.ZodType,
): Value | InvalidValue {
  return schema.safeParse(value).success ? value : new InvalidValue('too_long');
}

export function parseText(
  cell: Cell,
  schema: z.ZodType,
): string | InvalidValue {
  return checkLimits(getCellText(cell), schema);
}

/** Reads a SKU or a file number, which stays text so that it keeps its leading zeros. */
export function parseIdentifier(
  cell: Cell,
  schema: z.ZodType,
): string | InvalidValue {
  // A spreadsheet keeps 15 significant digits of a number.
  const isRounded =
    typeof cell === 'number' ? cell >= 1e15 : ROUNDED_NUMBER.test(cell);
  return isRounded
    ? new InvalidValue('number_rounded')
    : checkLimits(normalizeDigits(getCellText(cell)).trim(), schema);
}

export function parseBoolean(cell: Cell): boolean | InvalidValue {
  const text = getNumericText(cell);
  return TRUE_WORD.test(text) || FALSE_WORD.test(text)
    ? TRUE_WORD.test(text)
    : new InvalidValue('invalid_boolean');
}
