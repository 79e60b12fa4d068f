// Cells omit `type`, which the library infers from `value`: a constructor cannot be sent to a worker thread.
import type { Cell, Row } from 'write-excel-file/node';

/** The text format keeps a value such as `=1+1` from becoming a formula, even when the cell is edited. */
export function createTextCell(text: string | null): Cell {
  return text ? { value: text, format: '@' } : null;
}

export function createAmountCell(
  amount: string,
  { fractionDigits }: { fractionDigits: number },
): Cell {
  return {
    value: Number(amount),
    format: `#,##${(0).toFixed(fractionDigits)}`,
  };
}

/** Spreadsheets have no time zones; the cell shows the UTC fields of `date`. */
export function createDateCell(date: Date | string, format: string): Cell {
  return { value: new Date(date), format };
}

export function createHeaderRow(...titles: string[]): Row {
  return titles.map(value => ({
    value,
    format: '@',
    fontWeight: 'bold',
    textColor: '#FFFFFF',
    backgroundColor: '#00777A',
  }));
}
