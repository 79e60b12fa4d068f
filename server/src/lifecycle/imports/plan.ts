import type { Context, MemberContext } from '../../context.js';
import type { Locale } from '../../shared/schemas.js';
import type {
  ImportedPatient,
  ImportedProduct,
  ImportPreview,
  ImportProblem,
  Layout,
} from './imports.schemas.js';
import type { CellProblem } from './parser/types.js';

const PREVIEW_ROW_COUNT = 5;
const MAX_VALUE_LENGTH = 100;

export type OrganisationContext = Context & Pick<MemberContext, 'organisation'>;

export interface SaveContext extends OrganisationContext {
  userId: string;
  locale: Locale;
  reportProgress(savedCount: number, totalCount: number): void;
}

export interface PlannedRow<Values = ImportedPatient | ImportedProduct> {
  rowNumber: number;
  problems: CellProblem[];
  /** Absent when the row is skipped or combined. */
  record?: { isNew: boolean; values: Values };
  /** The row's values are part of an earlier row's record. */
  isCombined?: boolean;
}

/** The writes that importing a file would make, given the organisation's current records. */
export interface ImportPlan {
  layout: Layout;
  rows: PlannedRow[];
  updatedCount?: number;
  openingBalances?: ImportPreview['openingBalances'];
  /** Writes the rows in the transaction of `context`. */
  saveRows(context: SaveContext): Promise<void>;
}

export function listValues<Values>(
  rows: PlannedRow<Values>[],
  { isNew }: { isNew: boolean },
): Values[] {
  return rows.flatMap(({ record }) =>
    record?.isNew === isNew ? [record.values] : [],
  );
}

function getColumnName({ columns, mapping }: Layout, { field }: CellProblem) {
  // When the name is built from several columns, its problem is reported on the first of them.
  const columnIndex =
    field === 'name'
      ? (mapping.name ?? mapping.firstName ?? mapping.lastName)
      : field && mapping[field];
  return columnIndex === undefined ? '' : (columns[columnIndex]?.name ?? '');
}

export function listProblems(
  layout: Layout,
  rows: PlannedRow[],
): ImportProblem[] {
  return rows.flatMap(({ rowNumber, problems, record, isCombined }) =>
    problems.map(problem => ({
      rowNumber,
      columnName: getColumnName(layout, problem),
      value: problem.value?.slice(0, MAX_VALUE_LENGTH) ?? '',
      code: problem.code,
      isRowSkipped: !record && !isCombined,
    })),
  );
}

export function listProblemRows({ rows }: ImportPlan): PlannedRow[] {
  return rows.filter(row => row.problems.length > 0);
}

export function buildPreview(plan: ImportPlan): ImportPreview {
  const { layout, rows, updatedCount, openingBalances } = plan;
  const combinedCount = rows.filter(row => row.isCombined).length;
  const acceptedRows = rows.filter(row => row.record);
  const problemRows = listProblemRows(plan);
  const newCount = acceptedRows.filter(row => row.record?.isNew).length;
  return {
    layout,
    newCount,
    existingCount: acceptedRows.length - newCount,
    updatedCount,
    combinedCount,
    skippedCount: rows.length - acceptedRows.length - combinedCount,
    problemRowCount: problemRows.length,
    openingBalances,
    firstRows: acceptedRows
      .slice(0, PREVIEW_ROW_COUNT)
      .flatMap(({ rowNumber, record }) =>
        record ? { rowNumber, ...record } : [],
      ),
    firstProblems: listProblems(
      layout,
      problemRows.slice(0, PREVIEW_ROW_COUNT),
    ),
  };
}
