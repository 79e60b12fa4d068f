import type { Layout } from '../imports.schemas.js';
import { findBalanceOffer, readOfferedBalance } from './balanceOffer.js';
import { getCellText, hasContent } from './cells.js';
import { foldText } from './foldText.js';
import { resolveLayout } from './layout.js';
import { decodeText, hasByteOrderMark, readTextRows } from './readText.js';
import { UnreadableFileError } from './refusals.js';
import { RowReader } from './RowReader.js';
import { readPatient, readProduct } from './rowValues.js';
import { findTable, type Table } from './table.js';
import type {
  CellProblem,
  ParsedFile,
  ParsedRow,
  ParseRequest,
  Sheet,
  SheetRow,
} from './types.js';

const WORKBOOK_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/zip',
];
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
): CellProblem | undefined {
  const firstValue = getCellText(cells.find(hasContent));
  if (TOTAL_LABEL.test(foldText(firstValue))) {
    return { code: 'total_row', value: firstValue };
  }
  // A delimiter inside an unquoted value has moved the later values to the wrong columns.
  const extraCell = cells.slice(header.length).find(hasContent);
  return header.length > 0 && extraCell !== undefined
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
  const { mapping, dateOrder, decimalSeparator } = layout;
  const format = { organisation, today, dateOrder, decimalSeparator };
  const readValues = kind === 'patients' ? readPatient : readProduct;
  const balanceOffer = findBalanceOffer(table, layout, request);

  function parseRow(row: SheetRow): ParsedRow {
    const { rowNumber, cells } = row;
    const rowProblem = findRowProblem(row, table);
    if (rowProblem) {
      return { rowNumber, problems: [rowProblem] };
    }
    const reader = new RowReader(cells, mapping);
    const values = readValues(reader, format);
    const offeredBalance =
      balanceOffer && readOfferedBalance(cells, balanceOffer);
    return { rowNumber, values, problems: reader.problems, offeredBalance };
  }

  return {
    layout,
    balanceOffer,
    rows: layout.blocker ? [] : table.rows.map(parseRow),
  };
}

/** Blocks for seconds on a large file, so the server calls it through `runParser`. */
export async function parseFile(
  content: Buffer,
  request: ParseRequest,
): Promise<ParsedFile> {
  if (WORKBOOK_TYPES.includes(request.contentType)) {
    // Each file starts a new process, so a text file should not wait for these libraries to load.
    const { readWorkbook } = await import('./readWorkbook.js');
    const sheets = await readWorkbook(content);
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
    [{ name: '', rows: readTextRows(text, request.kind) }],
    {
      sheetNames: [],
      encoding: hasByteOrderMark(content) ? undefined : encoding,
    },
    request,
  );
}
