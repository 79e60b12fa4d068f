import type { Field, Mapping, ProblemCode } from '../imports.schemas.js';
import { getCellText, InvalidValue } from './cells.js';
import type { Cell, CellProblem } from './types.js';

// Matches the placeholders for a missing value. Cuspline's export puts a tab before literal dashes.
const PLACEHOLDER =
  /^ *(\p{Pd}+|[?؟.]+|n\/a|null|\\N|0\/0\/00|0000-00-00|0001-01-01|0?1\/0?1\/0001) *$/iu;
const SPREADSHEET_ERROR =
  /^ *(#(N\/A|REF!|VALUE!|VALEUR!|DIV\/0!|NAME\?|NOM\?|NUM!|NULL!|ERROR!)|#{3,}) *$/;
const INVISIBLE_TEXT = /^[\s\p{Cc}\p{Cf}]*$/u;

type ValueParser<Value> = (cell: Cell) => Value | InvalidValue;

/** Reads the mapped cells of one row, and collects their problems. */
export class RowReader {
  readonly problems: CellProblem[] = [];

  constructor(
    private readonly cells: Cell[],
    private readonly mapping: Mapping,
  ) {}

  /** Returns undefined when the field is not mapped or its cell has no value. */
  getCell(field: Field): Cell | undefined {
    const columnIndex = this.mapping[field];
    const cell =
      columnIndex === undefined ? '' : (this.cells[columnIndex] ?? '');
    const text = String(cell);
    return INVISIBLE_TEXT.test(text) || PLACEHOLDER.test(text)
      ? undefined
      : cell;
  }

  /** Returns undefined for a cell without a value, and for a bad value, which it reports. */
  readOptional<Value>(
    field: Field,
    parse: ValueParser<Value>,
  ): Value | undefined {
    const cell = this.getCell(field);
    if (cell === undefined) {
      return undefined;
    }
    const value = SPREADSHEET_ERROR.test(String(cell))
      ? new InvalidValue('spreadsheet_error')
      : parse(cell);
    if (value instanceof InvalidValue) {
      this.reportProblem(field, value.code, getCellText(cell));
      return undefined;
    }
    return value;
  }

  reportProblem(field: Field, code: ProblemCode, value?: string): void {
    this.problems.push({ field, code, value });
  }
}
