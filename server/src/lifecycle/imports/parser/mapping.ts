import type { ImportKind, Mapping } from '../imports.schemas.js';
import { getCellText, getNumericText } from './cells.js';
import { foldText } from '../../../shared/foldText.js';
import { recogniseColumns } from './headers.js';
import type { Cell, SheetRow } from './types.js';

const SAMPLE_ROW_COUNT = 50;

function containsNamePart(
  rows: SheetRow[],
  nameIndex: number,
  partIndex: number,
): boolean {
  const samples = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => ({
      name: foldText(getCellText(cells[nameIndex])),
      part: foldText(getCellText(cells[partIndex])),
    }))
    .filter(({ name, part }) => name && part);
  const matches = samples.filter(({ name, part }) => name.includes(part));
  return matches.length >= samples.length / 2;
}

/**
 * With a column "Prénom" or "Surname", a column "Nom" or "Name" holds the other part of the name,
 * unless its values contain the first column's.
 */
function resolveNameColumns(mapping: Mapping, rows: SheetRow[]): Mapping {
  const { name, firstName, middleName, lastName, ...otherFields } = mapping;
  const partIndex = firstName ?? lastName ?? middleName;
  if (name === undefined || partIndex === undefined) {
    return mapping;
  }
  if (containsNamePart(rows, name, partIndex)) {
    return { name, ...otherFields };
  }
  return firstName === undefined
    ? { firstName: name, middleName, lastName, ...otherFields }
    : { firstName, middleName, lastName: lastName ?? name, ...otherFields };
}

/**
 * "Birth Day" also reads as "Birthday", so its values decide whether it is the day beside a month and a year.
 * Without a day of birth, columns such as "Month" and "Year" can describe anything, and are not mapped.
 */
function resolveBirthColumns(mapping: Mapping, rows: SheetRow[]): Mapping {
  const { birthDay, birthMonth, birthYear, ...fieldsWithoutParts } = mapping;
  const { birthDate, ...otherFields } = fieldsWithoutParts;
  if (birthMonth === undefined || birthYear === undefined) {
    return fieldsWithoutParts;
  }
  if (birthDay !== undefined) {
    return mapping;
  }
  const hasDayNumbers =
    birthDate !== undefined &&
    rows.some(({ cells }) =>
      /^\d{1,2}$/.test(getNumericText(cells[birthDate] ?? '')),
    );
  return hasDayNumbers
    ? { ...otherFields, birthDay: birthDate, birthMonth, birthYear }
    : fieldsWithoutParts;
}

/** Maps each field to its best column among those that have values. */
export function proposeMapping(
  kind: ImportKind,
  header: Cell[],
  rows: SheetRow[],
): Mapping {
  const columns = recogniseColumns(header, kind)
    .filter(({ columnIndex }) =>
      rows.some(({ cells }) => getCellText(cells[columnIndex])),
    )
    .sort((a, b) => a.rank - b.rank);
  const mapping: Mapping = {};
  for (const { field, columnIndex } of columns) {
    const isSecondPhone = field === 'phone' && mapping.phone !== undefined;
    mapping[isSecondPhone ? 'otherPhone' : field] ??= columnIndex;
  }
  return resolveBirthColumns(resolveNameColumns(mapping, rows), rows);
}
