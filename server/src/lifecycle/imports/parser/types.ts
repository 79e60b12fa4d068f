import type { OrganisationSettings } from '../../../accounts/index.js';
import type { HttpError } from '../../../http/errors.js';
import type {
  DateOrder,
  DecimalSeparator,
  Field,
  ImportedPatient,
  ImportedProduct,
  ImportKind,
  ImportOptions,
  Layout,
  ProblemCode,
} from '../imports.schemas.js';

/** Only a workbook has numeric cells, which need no separator detection. */
export type Cell = string | number;

export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Excludes the empty rows. */
  rows: SheetRow[];
  /** The cells were split at a delimiter, which an unquoted value can contain too. */
  isDelimited?: boolean;
}

export interface ParseRequest<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  contentType: string;
  options: ImportOptions;
  organisation: Pick<
    OrganisationSettings,
    'country' | 'currency' | 'fractionDigits'
  >;
  /** The organisation's current date. */
  today: string;
}

/** The settings with which a cell's value is parsed. */
export interface ValueFormat extends Pick<
  ParseRequest,
  'organisation' | 'today'
> {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  generatesSkus?: boolean;
  isCusplineExport: boolean;
}

export interface CellProblem {
  code: ProblemCode;
  field?: Field;
  value?: string;
}

export interface ParsedValues {
  patients: ImportedPatient;
  /** An undefined field leaves that of an existing product unchanged. */
  products: Pick<ImportedProduct, 'sku'> & Partial<ImportedProduct>;
}

/** The request that would map the offered balance column, and its layout. */
export interface BalanceOffer {
  request: ParseRequest;
  layout: Layout;
}

export interface OfferedBalance extends Pick<ImportedPatient, 'balance'> {
  problems: CellProblem[];
}

export interface ParsedRow<Kind extends ImportKind = ImportKind> {
  rowNumber: number;
  /** The record's id in Cuspline's own export. */
  recordId?: string;
  /** Absent when the row cannot be imported. */
  values?: ParsedValues[Kind];
  problems: CellProblem[];
  offeredBalance?: OfferedBalance;
}

export interface ParsedFile<Kind extends ImportKind = ImportKind> {
  layout: Layout;
  balanceOffer?: BalanceOffer;
  /** Empty while the layout has a blocker. */
  rows: ParsedRow<Kind>[];
}

/** The first line of the parser process's output. Each later line is a batch of rows. */
export type ParseOutcome =
  | { request: ParseRequest; layout: Layout; balanceOffer?: BalanceOffer }
  | { refusal: Pick<HttpError, 'status' | 'code' | 'message' | 'extensions'> };
