import { Readable } from 'node:stream';
import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import type { Locale } from '../../shared/schemas.js';
import {
  BYTE_ORDER_MARK,
  formatCsvRows,
  escapeSpreadsheetText,
} from '../exports/csv.js';
import { BATCH_SIZE, splitIntoBatches } from './batches.js';
import { listProblemRows, listProblems, type ImportPlan } from './plan.js';
import { getResultLabel, PROBLEM_LABELS } from './problemLabels.js';
import * as repository from './problems.repository.js';

export async function replaceProblems(
  { db }: Context,
  importId: string,
  plan: ImportPlan,
): Promise<void> {
  await repository.deleteProblems(db, importId);
  for (const rows of splitIntoBatches(listProblemRows(plan))) {
    await repository.insertProblems(
      db,
      importId,
      listProblems(plan.layout, rows),
    );
  }
}

async function* generateReport(
  { db }: Context,
  importId: string,
  locale: Locale,
): AsyncGenerator<string> {
  const labels = PROBLEM_LABELS[locale];
  yield BYTE_ORDER_MARK + formatCsvRows([labels.header]);
  let after: string | undefined = '0';
  while (after) {
    const problems = await repository.listProblemsAfter(
      db,
      importId,
      after,
      BATCH_SIZE,
    );
    yield formatCsvRows(
      problems.map(problem => [
        problem.rowNumber,
        escapeSpreadsheetText(problem.columnName),
        escapeSpreadsheetText(problem.value),
        labels.causes[problem.code],
        getResultLabel(problem, labels),
      ]),
    );
    after = problems.at(-1)?.sequenceNumber;
  }
}

export function createProblemReport(
  context: Context,
  importId: string,
  locale: Locale,
): BinaryResponse {
  return new BinaryResponse({
    contentType: 'text/csv',
    fileName: 'import-problems.csv',
    body: Readable.from(generateReport(context, importId, locale)),
  });
}
