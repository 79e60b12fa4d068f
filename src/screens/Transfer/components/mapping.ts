import type {
  ImportKind,
  ImportMapping,
} from '../../../services/api/generated';

export type Field = keyof ImportMapping;

const NAME_PARTS: Field[] = ['firstName', 'middleName', 'lastName'];

export const FIELDS: Record<ImportKind, Field[]> = {
  patients: [
    'name',
    ...NAME_PARTS,
    'phone',
    'otherPhone',
    'birthDate',
    'fileNumber',
    'allergies',
    'balance',
    'archived',
  ],
  products: ['sku', 'name', 'price', 'stock', 'lowStockThreshold'],
};

/** Shown only when they are mapped or the user asks for them. */
export const UNCOMMON_FIELDS: Field[] = [
  ...NAME_PARTS,
  'otherPhone',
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
