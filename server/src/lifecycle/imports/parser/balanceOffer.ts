// A preview offers a likely balance column without mapping it. The parser also parses that column in
// the same pass, so that accepting the offer does not parse the file again.
import type { Layout } from '../imports.schemas.js';
import { resolveLayout } from './layout.js';
import { readBalance } from './patientRows.js';
import { RowReader } from './RowReader.js';
import type { Table } from './table.js';
import type {
  BalanceOffer,
  Cell,
  OfferedBalance,
  ParseRequest,
} from './types.js';

/** Returns undefined when no column is offered, or when mapping it would need a choice from the user. */
export function findBalanceOffer(
  table: Table,
  layout: Layout,
  request: ParseRequest,
): BalanceOffer | undefined {
  const { mapping, balanceColumnIndex: balance } = layout;
  if (balance === undefined || mapping.balance !== undefined) {
    return undefined;
  }
  const options = { ...request.options, mapping: { ...mapping, balance } };
  const nextRequest = { ...request, options };
  const nextLayout = { ...layout, ...resolveLayout(table, nextRequest) };
  return nextLayout.blocker
    ? undefined
    : { request: nextRequest, layout: nextLayout };
}

export function readOfferedBalance(
  cells: Cell[],
  { request, layout }: BalanceOffer,
): OfferedBalance {
  const reader = new RowReader(cells, layout.mapping);
  const balance = readBalance(reader, {
    organisation: request.organisation,
    decimalSeparator: layout.decimalSeparator,
  });
  return { balance, problems: reader.problems };
}
