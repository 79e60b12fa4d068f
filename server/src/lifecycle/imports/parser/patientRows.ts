import type { z } from 'zod';
import { newPatientSchema } from '../recordLimits.js';
import { nameSchema } from '../../../shared/schemas.js';
import type { ImportedPatient } from '../imports.schemas.js';
import {
  checkLimits,
  getCellText,
  getNumericText,
  InvalidValue,
  parseBoolean,
  parseIdentifier,
  parseText,
  unwrapText,
} from './cells.js';
import { parseBirthDate } from './dates.js';
import { foldText } from '../../../shared/foldText.js';
import { readHealthList } from './healthLists.js';
import { parseAmount, type NumberFormat } from './numbers.js';
import { parsePhone } from './phones.js';
import type { RowReader } from './RowReader.js';
import type { Cell, ValueFormat } from './types.js';

export const NAME_PARTS = ['firstName', 'middleName', 'lastName'] as const;
const DATE_PARTS = ['birthDay', 'birthMonth', 'birthYear'] as const;

// These patterns match the output of foldText.
const AGE =
  /^(\d{1,3})(?:[.,]0+)? ?(?:y|yrs?|years?|ans?|سنه|سنوات|سنين|عاما?)?$/;
const SEX_WORDS = [
  ['female', /^(f|female|woman|femme|feminin|انثي|سيده)$/],
  ['male', /^(m|male|man|h|homme|masculin|ذكر|رجل)$/],
] as const;

/** A program that treats a file number or a national id as a number can write it with ".0". */
function parsePatientNumber(
  cell: Cell,
  schema: z.ZodType,
): string | InvalidValue {
  return parseIdentifier(
    /^ *(\d+)[.,]0+ *$/.exec(String(cell))?.[1] ?? cell,
    schema,
  );
}

function parseAge(cell: Cell): number | InvalidValue {
  const age = Number(AGE.exec(foldText(getNumericText(cell)))?.[1]);
  return newPatientSchema.shape.age.safeParse(age).success
    ? age
    : new InvalidValue('invalid_age');
}

function parseSex(cell: Cell): ImportedPatient['sex'] | InvalidValue {
  const word = foldText(getCellText(cell)).replace(/\.$/, '');
  return (
    SEX_WORDS.find(([, pattern]) => pattern.test(word))?.[0] ??
    new InvalidValue('invalid_sex')
  );
}

function readPatientName(row: RowReader): string | undefined {
  const fields =
    row.getCell('name') === undefined ? NAME_PARTS : (['name'] as const);
  const name = fields
    .flatMap(field => row.readOptional(field, getCellText) ?? [])
    .join(' ');
  if (row.problems.length === 0 && !nameSchema.safeParse(name).success) {
    row.reportProblem('name', name ? 'too_long' : 'missing_name', name);
  }
  return row.problems.length === 0 ? name : undefined;
}

export function readBalance(
  row: RowReader,
  format: NumberFormat,
): string | null {
  const balance = row.readOptional('balance', cell =>
    parseAmount(cell, format),
  );
  return balance && Number(balance) > 0 ? balance : null;
}

function readDateParts(
  row: RowReader,
  { today }: ValueFormat,
): string | undefined {
  const parts = DATE_PARTS.flatMap(
    field => row.readOptional(field, getNumericText) ?? [],
  );
  if (parts.length === 0) {
    return undefined;
  }
  const text = parts.join('/');
  const date =
    parts.length < DATE_PARTS.length
      ? new InvalidValue('incomplete_date')
      : parseBirthDate(text, { dateOrder: 'day_first', today });
  if (date instanceof InvalidValue) {
    row.reportProblem('birthDay', date.code, text);
    return undefined;
  }
  return date;
}

export function readPatient(
  row: RowReader,
  format: ValueFormat,
): ImportedPatient | undefined {
  const name = readPatientName(row);
  if (!name) {
    return undefined;
  }
  const { shape } = newPatientSchema;
  const { country } = format.organisation;
  const phone =
    row.readOptional('phone', cell => parsePhone(cell, country)) ??
    row.readOptional('otherPhone', cell => parsePhone(cell, country));
  const birthDate =
    row.readOptional('birthDate', cell => parseBirthDate(cell, format)) ??
    readDateParts(row, format);
  return {
    name,
    phone: phone ?? null,
    birthDate: birthDate ?? null,
    age: birthDate ? undefined : row.readOptional('age', parseAge),
    fileNumber:
      row.readOptional('fileNumber', cell =>
        parsePatientNumber(cell, shape.fileNumber),
      ) || null,
    sex: row.readOptional('sex', parseSex),
    address: row.readOptional('address', cell =>
      parseText(cell, shape.address),
    ),
    nationalId: row.readOptional('nationalId', cell =>
      parsePatientNumber(cell, shape.nationalId),
    ),
    note: row.readOptional('note', cell =>
      checkLimits(unwrapText(cell), shape.note),
    ),
    allergies: readHealthList(row, 'allergies') ?? null,
    conditions: readHealthList(row, 'conditions'),
    medications: readHealthList(row, 'medications'),
    balance: readBalance(row, format),
    archived: row.readOptional('archived', parseBoolean) ?? false,
  };
}
