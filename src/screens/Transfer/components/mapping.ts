import type {
  ImportKind,
  ImportMapping,
} from '../../../services/api/generated';

export type Field = keyof ImportMapping;

const NAME_PARTS: Field[] = ['firstName', 'middleName', 'lastName'];
const DATE_PARTS: Field[] = ['birthDay', 'birthMonth', 'birthYear'];
const VARIANT_FIELDS: Field[] = ['handle', 'option1', 'option2', 'option3'];

export const FIELDS: Record<ImportKind, Field[]> = {
  patients: [
    'name',
    ...NAME_PARTS,
    'phone',
    'otherPhone',
    'birthDate',
    ...DATE_PARTS,
    'age',
    'fileNumber',
    'sex',
    'address',
    'nationalId',
    'note',
    'allergies',
    'conditions',
    'medications',
    'balance',
    'archived',
  ],
  products: [
    'sku',
    'name',
    'price',
    'stock',
    'lowStockThreshold',
    'category',
    ...VARIANT_FIELDS,
  ],
};

/** Shown only when they are mapped or the user asks for them. */
export const UNCOMMON_FIELDS: Field[] = [
  ...NAME_PARTS,
  ...DATE_PARTS,
  ...VARIANT_FIELDS,
  'otherPhone',
  'age',
  'sex',
  'address',
  'nationalId',
  'note',
  'conditions',
  'medications',
  'archived',
];

function areAlternatives(a: Field, b: Field): boolean {
  return (
    (a === 'name' && NAME_PARTS.includes(b)) ||
    (b === 'name' && NAME_PARTS.includes(a))
  );
}

/** A column serves one field, and a name is either whole or in parts. */
export function assignColumn(
  mapping: ImportMapping,
  field: Field,
  columnIndex: number | undefined,
): ImportMapping {
  const entries = Object.entries(mapping) as [Field, number][];
  const keptEntries = entries.filter(
    ([otherField, otherIndex]) =>
      columnIndex === undefined ||
      (otherIndex !== columnIndex && !areAlternatives(field, otherField)),
  );
  return { ...Object.fromEntries(keptEntries), [field]: columnIndex };
}
