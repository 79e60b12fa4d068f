import { RECORD_ID_COLUMN } from '../../../db/exportColumns.js';
import type { ImportKind, Layout } from '../imports.schemas.js';
import { findBalanceOffer, readOfferedBalance } from './balanceOffer.js';
import { getCellText, hasContent } from './cells.js';
import { foldText } from '../../../shared/foldText.js';
import { resolveLayout } from './layout.js';
import { readPatient } from './patientRows.js';
import { completeVariantRows, readProduct } from './productRows.js';
import { decodeText, hasByteOrderMark, readTextRows } from './readText.js';
import { UnreadableFileError } from './refusals.js';
import { RowReader } from './RowReader.js';
import { findTable, type Table } from './table.js';
import type {
  CellProblem,
  ParsedFile,
  ParsedRow,
  ParseRequest,
  Sheet,
  SheetRow,
} from './types.js';

const WORKBOOK_FORMATS: Record<string, { isZipped: boolean }> = {
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': {
    isZipped: true,
  },
  'application/vnd.oasis.opendocument.spreadsheet': { isZipped: true },
  'application/zip': { isZipped: true },
  // The container of an XLS file.
  'application/x-cfb': { isZipped: false },
};
const VCARD_START = /^\s*BEGIN:VCARD/i;
// Text with stray control characters is stored without a recognised type.
const TEXT_TYPES = ['text/plain', 'application/octet-stream'];
const TOTAL_LABEL =
  /^((grand |sub-?)?totals?( general| patients| products)?|totaux|(ال)?(اجمالي|مجموع))[:\s\d]*$/;

const INVALID_ENCODING_LAYOUT: Layout = {
  blocker: 'invalid_encoding',
  sheetNames: [],
  sheetIndex: 0,
  hasHeader: true,
  isCusplineExport: false,
  columns: [],
  mapping: {},
};

function findRowProblem(
  { cells }: SheetRow,
  { header }: Table,
  isDelimited: boolean,
): CellProblem | undefined {
  const firstValue = getCellText(cells.find(hasContent));
  if (TOTAL_LABEL.test(foldText(firstValue))) {
    return { code: 'total_row', value: firstValue };
  }
  // A delimiter inside an unquoted value has moved the later values to the wrong columns.
  const extraCell = cells.slice(header.length).find(hasContent);
  return isDelimited && header.length > 0 && extraCell !== undefined
    ? { code: 'extra_cells', value: getCellText(extraCell) }
    : undefined;
}

function parseSheets(
  sheets: Sheet[],
  source: Pick<Layout, 'encoding' | 'sheetNames'>,
  request: ParseRequest,
): ParsedFile {
  const table = findTable(sheets, request);
  const layout = { ...source, ...resolveLayout(table, request) };
  const { kind, organisation, today } = request;
  const { mapping } = layout;
  const format = { ...layout, organisation, today };
  const isDelimited = sheets.some(sheet => sheet.isDelimited);
  const recordIdIndex = table.header.indexOf(RECORD_ID_COLUMN);
  const readValues = kind === 'patients' ? readPatient : readProduct;
  const balanceOffer = findBalanceOffer(table, layout, request);

  function parseRow(row: SheetRow): ParsedRow {
    const { rowNumber, cells } = row;
    const rowProblem = findRowProblem(row, table, isDelimited);
    if (rowProblem) {
      return { rowNumber, problems: [rowProblem] };
    }
    const reader = new RowReader(cells, mapping);
    const values = readValues(reader, format);
    const offeredBalance =
      balanceOffer && readOfferedBalance(cells, balanceOffer);
    const recordId = layout.isCusplineExport
      ? getCellText(cells[recordIdIndex])
      : undefined;
    return {
      rowNumber,
      recordId,
      values,
      problems: reader.problems,
      offeredBalance,
    };
  }

  return {
    layout,
    balanceOffer,
    rows: layout.blocker
      ? []
      : completeVariantRows(table.rows, mapping).map(parseRow),
  };
}

async function readTextSheet(text: string, kind: ImportKind): Promise<Sheet> {
  if (VCARD_START.test(text)) {
    const { readContactRows } = await import('./readContacts.js');
    return { name: '', rows: readContactRows(text) };
  }
  return { name: '', rows: readTextRows(text, kind), isDelimited: true };
}

/** Blocks for seconds on a large file, so the server calls it through `runParser`. */
export async function parseFile(
  content: Buffer,
  request: ParseRequest,
): Promise<ParsedFile> {
  const workbookFormat = WORKBOOK_FORMATS[request.contentType];
  if (workbookFormat) {
    // Each file starts a new process, so a text file should not wait for these libraries to load.
    const { readWorkbook } = await import('./readWorkbook.js');
    const sheets = await readWorkbook(content, workbookFormat);
    const sheetNames = sheets.map(sheet => getCellText(sheet.name));
    return parseSheets(sheets, { sheetNames }, request);
  }
  if (!TEXT_TYPES.includes(request.contentType)) {
    throw new UnreadableFileError();
  }
  const { encoding = 'utf-8' } = request.options;
  const text = decodeText(content, encoding);
  if (text === undefined) {
    // A byte order mark determines the encoding, so no alternative is offered.
    if (hasByteOrderMark(content)) {
      throw new UnreadableFileError();
    }
    return { layout: { ...INVALID_ENCODING_LAYOUT, encoding }, rows: [] };
  }
  return parseSheets(
    [await readTextSheet(text, request.kind)],
    {
      sheetNames: [],
      encoding: hasByteOrderMark(content) ? undefined : encoding,
    },
    request,
  );
}
