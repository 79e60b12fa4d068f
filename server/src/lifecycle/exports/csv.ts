import Papa from 'papaparse';

// Without it, Excel reads a CSV file in the system's legacy encoding.
export const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet could read as a formula, a number, a date, a boolean or no value.
const CONVERTIBLE_TEXT =
  /^\P{L}|^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[-/ ]?\d+$|^(true|false|null|n\/a)$/iu;
// Where the list separator is a semicolon, Excel starts a cell after each one, even inside quotes.
const EMBEDDED_FORMULA = /(?<=[;\r\n])(?=["\t]*[=+\-@])/g;
const EMBEDDED_FORMULA_GUARD = /(?<=[;\r\n])\t(?=["\t]*[=+\-@])/g;

/** Makes a spreadsheet keep `text` as typed. The tab does not show in the cell, as an apostrophe would. */
export function protectText(text: string): string {
  const guardedText = text.replace(EMBEDDED_FORMULA, '\t');
  return CONVERTIBLE_TEXT.test(text) ? `\t${guardedText}` : guardedText;
}

export function unprotectText(text: string): string {
  return text.replace(EMBEDDED_FORMULA_GUARD, '').trim();
}

export function formatCsvRows(rows: unknown[][]): string {
  const lines = Papa.unparse(rows, {
    quotes: (value: unknown) => /[\t;]/.test(String(value)),
  });
  return rows.length > 0 ? `${lines}\r\n` : '';
}
