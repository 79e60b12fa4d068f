import { read, set_cptable, type CellObject, type WorkSheet } from '@e965/xlsx';
import { assertUnpackedSize } from './archives.js';
import { hasContent } from './cells.js';
import { refuseUnreadableFile } from './refusals.js';
import type { Cell, Sheet, SheetRow } from './types.js';

/** True for a whole number that a format such as 00000 or 000-000 displays with leading zeros. */
function isZeroPadded(value: number, displayedText: string): boolean {
  return (
    !/\d\.\d/.test(displayedText) &&
    displayedText.replace(/\D/g, '').endsWith(`0${value}`)
  );
}

function convertCell({
  t: type,
  v: value,
  w: displayedText = '',
}: CellObject): Cell {
  // The value of an error such as #N/A is a numeric code.
  if (type === 'e') {
    return displayedText;
  }
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value.toISOString().slice(0, 10);
  }
  if (typeof value === 'number' && Number.isFinite(value)) {
    return isZeroPadded(value, displayedText) ? displayedText : value;
  }
  return String(value ?? '');
}

/** The arrays of a sheet are sparse: empty rows and cells have no element. */
function listRows(sheet: WorkSheet): SheetRow[] {
  return (sheet['!data'] ?? []).flatMap(
    (row: (CellObject | undefined)[], index) => {
      const cells = Array.from(row, cell => (cell ? convertCell(cell) : ''));
      return cells.some(hasContent) ? { rowNumber: index + 1, cells } : [];
    },
  );
}

function readSheets(content: Buffer): Sheet[] {
  try {
    const { SheetNames, Sheets } = read(content, {
      dense: true,
      cellDates: true,
      cellFormula: false,
      cellHTML: false,
    });
    // SheetJS omits a sheet that it cannot parse.
    return SheetNames.map(name => ({
      name,
      rows: listRows(Sheets[name] ?? refuseUnreadableFile()),
    }));
  } catch {
    return refuseUnreadableFile();
  }
}

/** Returns the sheets that have rows. */
export async function readWorkbook(
  content: Buffer,
  { isZipped }: { isZipped: boolean },
): Promise<Sheet[]> {
  if (isZipped) {
    await assertUnpackedSize(content);
  } else {
    // An XLS file from before Excel 97 stores text in a code page.
    set_cptable(await import('@e965/xlsx/dist/cpexcel'));
  }
  return readSheets(content).filter(sheet => sheet.rows.length > 0);
}
