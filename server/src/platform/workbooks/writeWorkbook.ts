import type { Row } from 'write-excel-file/node';
import type { Locale } from '../../shared/schemas.js';

export const WORKBOOK_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface WorkbookContent {
  locale: Locale;
  /** The first row of each sheet is its header. */
  sheets: { name: string; rows: Row[]; columnWidths: number[] }[];
}

export async function writeWorkbook({
  locale,
  sheets,
}: WorkbookContent): Promise<Buffer> {
  // Loaded on first use, to keep the memory of an idle server small.
  const { default: writeExcelFile } = await import('write-excel-file/node');
  return writeExcelFile(
    sheets.map(({ name, rows, columnWidths }) => ({
      sheet: name,
      data: rows,
      columns: columnWidths.map(width => ({ width })),
      stickyRowsCount: 1,
      rightToLeft: locale === 'ar',
    })),
  ).toBuffer();
}
