import { newProductSchema } from '../../../partners/index.js';
import {
  healthFileChangesSchema,
  newPatientSchema,
} from '../../../records/index.js';
import { nameSchema } from '../../../shared/schemas.js';
import type { ImportedPatient } from '../imports.schemas.js';
import {
  getCellText,
  parseBoolean,
  parseIdentifier,
  parseList,
  parseText,
} from './cells.js';
import { parseBirthDate } from './dates.js';
import { parseAmount, parseCount, type NumberFormat } from './numbers.js';
import { parsePhone } from './phones.js';
import type { RowReader } from './RowReader.js';
import type { ParsedValues, ValueFormat } from './types.js';

export const NAME_PARTS = ['firstName', 'middleName', 'lastName'] as const;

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

export function readPatient(
  row: RowReader,
  format: ValueFormat,
): ImportedPatient | undefined {
  const name = readPatientName(row);
  if (!name) {
    return undefined;
  }
  const phone = row.readOptional(
    row.getCell('phone') === undefined ? 'otherPhone' : 'phone',
    cell => parsePhone(cell, format.organisation.country),
  );
  const birthDate = row.readOptional('birthDate', cell =>
    parseBirthDate(cell, format),
  );
  const fileNumber = row.readOptional('fileNumber', cell =>
    parseIdentifier(cell, newPatientSchema.shape.fileNumber),
  );
  const allergies = row.readOptional('allergies', cell =>
    parseList(cell, healthFileChangesSchema.shape.allergies),
  );
  const balance = readBalance(row, format);
  return {
    name,
    phone: phone ?? null,
    birthDate: birthDate ?? null,
    fileNumber: fileNumber || null,
    allergies: allergies ?? null,
    balance,
    archived: row.readOptional('archived', parseBoolean) ?? false,
  };
}

export function readProduct(
  row: RowReader,
  format: ValueFormat,
): ParsedValues['products'] | undefined {
  if (row.getCell('sku') === undefined) {
    row.reportProblem('sku', 'missing_sku');
  }
  const sku = row.readOptional('sku', cell =>
    parseIdentifier(cell, newProductSchema.shape.sku),
  );
  if (!sku) {
    return undefined;
  }
  return {
    sku,
    name: row.readOptional('name', cell =>
      parseText(cell, newProductSchema.shape.name),
    ),
    price: row.readOptional('price', cell => parseAmount(cell, format)),
    stock: row.readOptional('stock', cell => parseCount(cell, format)),
    lowStockThreshold: row.readOptional('lowStockThreshold', cell =>
      parseCount(cell, format),
    ),
  };
}
