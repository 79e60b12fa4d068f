import type { Cell, Row } from 'write-excel-file/node';

/** The text format keeps a value such as `=1+1` from becoming a formula, even when the cell is edited. */
export function createTextCell(text: string | null): Cell {
  return text ? { type: String, value: text, format: '@' } : null;
}

export function createAmountCell(
  amount: string,
  { fractionDigits }: { fractionDigits: number },
): Cell {
  return {
    type: Number,
    value: Number(amount),
    format: `#,##${(0).toFixed(fractionDigits)}`,
  };
}

/** Spreadsheets have no time zones; the cell shows the UTC fields of `date`. */
export function createDateCell(date: Date | string, format: string): Cell {
  return { type: Date, value: new Date(date), format };
}

export function createHeaderRow(...titles: string[]): Row {
  return titles.map(value => ({
    type: String,
    value,
    format: '@',
    fontWeight: 'bold',
    textColor: '#FFFFFF',
    backgroundColor: '#00777A',
  }));
}
