import Papa from 'papaparse';

// Without it, Excel reads a CSV file in the system's legacy encoding.
export const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet could read as a formula, a number, a date, a boolean or no value.
const CONVERTIBLE_TEXT =
  /^\P{L}|^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[-/ ]?\d+$|^(true|false|null|n\/a)$/iu;
// Where the list separator is a semicolon, Excel starts a cell after each one, even inside quotes.
const EMBEDDED_FORMULA = /(?<=[;\r\n])(?=["\t]*[=+\-@])/g;
const EMBEDDED_FORMULA_ESCAPE = /(?<=[;\r\n])\t(?=["\t]*[=+\-@])/g;

/** Inserts tabs so that a spreadsheet does not evaluate or convert `text`. Unlike an apostrophe, a tab is invisible in the cell. */
export function escapeSpreadsheetText(text: string): string {
  const escapedText = text.replace(EMBEDDED_FORMULA, '\t');
  return CONVERTIBLE_TEXT.test(text) ? `\t${escapedText}` : escapedText;
}

export function unescapeSpreadsheetText(text: string): string {
  return text.replace(EMBEDDED_FORMULA_ESCAPE, '').trim();
}

export function formatCsvRows(rows: unknown[][]): string {
  const lines = Papa.unparse(rows, {
    quotes: (value: unknown) => /[\t;]/.test(String(value)),
  });
  return rows.length > 0 ? `${lines}\r\n` : '';
}
