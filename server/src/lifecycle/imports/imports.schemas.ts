import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { allergiesSchema, sexSchema } from './recordLimits.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  localeSchema,
} from '../../shared/schemas.js';
import { MAX_COLUMN_COUNT } from './limits.js';

const importKindSchema = z
  .enum(['patients', 'products'])
  .meta({ id: 'ImportKind' });

const encodingSchema = z
  .enum([
    'utf-8',
    'windows-1256',
    'windows-1252',
    'macintosh',
    'windows-1254',
    'windows-1251',
  ])
  .meta({ id: 'ImportEncoding' });

const dateOrderSchema = z
  .enum(['day_first', 'month_first'])
  .meta({ id: 'ImportDateOrder' });

const decimalSeparatorSchema = z
  .enum(['point', 'comma'])
  .meta({ id: 'ImportDecimalSeparator' });

const columnIndexSchema = z
  .int()
  .min(0)
  .max(MAX_COLUMN_COUNT - 1);

const mappingSchema = z
  .object({
    name: columnIndexSchema,
    firstName: columnIndexSchema,
    middleName: columnIndexSchema,
    lastName: columnIndexSchema,
    phone: columnIndexSchema,
    otherPhone: columnIndexSchema,
    birthDate: columnIndexSchema,
    birthDay: columnIndexSchema,
    birthMonth: columnIndexSchema,
    birthYear: columnIndexSchema,
    age: columnIndexSchema,
    fileNumber: columnIndexSchema,
    sex: columnIndexSchema,
    address: columnIndexSchema,
    nationalId: columnIndexSchema,
    note: columnIndexSchema,
    allergies: columnIndexSchema,
    conditions: columnIndexSchema,
    medications: columnIndexSchema,
    balance: columnIndexSchema,
    archived: columnIndexSchema,
    sku: columnIndexSchema,
    price: columnIndexSchema,
    stock: columnIndexSchema,
    lowStockThreshold: columnIndexSchema,
    category: columnIndexSchema,
    handle: columnIndexSchema,
    option1: columnIndexSchema,
    option2: columnIndexSchema,
    option3: columnIndexSchema,
  })
  .partial()
  .meta({
    id: 'ImportMapping',
    description:
      'The column index of each field. The name parts apply to rows without name, otherPhone to rows without a valid phone, and the date parts and age to rows without birthDate. Rows with one handle are variants of one product.',
  });

const importOptionsSchema = z
  .object({
    encoding: encodingSchema,
    sheetIndex: z.int().min(0).max(999),
    hasHeader: z.boolean(),
    mapping: mappingSchema,
    dateOrder: dateOrderSchema,
    decimalSeparator: decimalSeparatorSchema,
    generatesSkus: z
      .boolean()
      .meta({ description: 'Derives a missing SKU from the name.' }),
  })
  .partial();

export const importChangesSchema = createChangesSchema(
  importOptionsSchema,
).meta({ id: 'ImportOptions' });

const layoutSchema = z
  .object({
    blocker: z
      .enum([
        'invalid_encoding',
        'missing_column',
        'date_order_required',
        'decimal_separator_required',
      ])
      .optional()
      .meta({ description: 'What the user must settle before the start.' }),
    encoding: encodingSchema.optional().meta({
      description: 'Absent for a workbook and for text with a byte order mark.',
    }),
    sheetNames: z.array(z.string()),
    sheetIndex: z.int(),
    hasHeader: z.boolean(),
    isCusplineExport: z.boolean(),
    columns: z.array(z.object({ name: z.string(), example: z.string() })),
    mapping: mappingSchema,
    missingFields: z.array(mappingSchema.keyof()).optional().meta({
      description:
        'The fields for which no column was found or chosen. Absent until the text can be decoded.',
    }),
    generatesSkus: z.boolean().optional(),
    balanceColumnIndex: z.int().optional().meta({
      description: 'A likely balance column, which only the user can map.',
    }),
    dateOrder: dateOrderSchema.optional(),
    ambiguousDate: z
      .object({
        text: z.string(),
        dayFirst: dateSchema,
        monthFirst: dateSchema,
      })
      .optional()
      .meta({ description: 'A value that depends on dateOrder.' }),
    decimalSeparator: decimalSeparatorSchema.optional(),
    ambiguousNumber: z
      .object({ text: z.string(), point: amountSchema, comma: amountSchema })
      .optional()
      .meta({ description: 'A value that depends on decimalSeparator.' }),
  })
  .meta({ id: 'ImportLayout' });

const problemSchema = z
  .object({
    rowNumber: z.int().meta({ description: 'As a spreadsheet numbers it.' }),
    columnName: z.string(),
    value: z.string(),
    code: z.enum([
      'missing_name',
      'missing_sku',
      'missing_price',
      'too_long',
      'spreadsheet_error',
      'number_rounded',
      'invalid_phone',
      'invalid_date',
      'incomplete_date',
      'date_in_future',
      'invalid_amount',
      'negative_amount',
      'too_many_fraction_digits',
      'invalid_count',
      'invalid_boolean',
      'extra_cells',
      'total_row',
      'duplicate_row',
      'same_name',
      'file_number_taken',
      'sku_zeros_lost',
      'invalid_age',
      'invalid_sex',
      'combined_row',
      'value_differs',
      'allergy_not_saved',
      'sku_case_differs',
    ]),
    isRowSkipped: z
      .boolean()
      .meta({ description: 'When false, only this value is left out.' }),
  })
  .meta({ id: 'ImportProblem' });

const patientValuesSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  birthDate: dateSchema.nullable(),
  fileNumber: z.string().nullable(),
  age: z.int().nullish(),
  sex: sexSchema.nullish(),
  address: z.string().nullish(),
  nationalId: z.string().nullish(),
  note: z.string().nullish(),
  allergies: allergiesSchema,
  conditions: z.array(z.string()).nullish(),
  medications: z.array(z.string()).nullish(),
  balance: amountSchema.nullable(),
  archived: z.boolean(),
});

const productValuesSchema = z.object({
  sku: z.string(),
  name: z.string(),
  price: amountSchema,
  stock: z.int(),
  lowStockThreshold: z.int(),
  category: z.string().nullish(),
});

const previewRowSchema = z
  .object({
    rowNumber: z.int(),
    isNew: z.boolean(),
    values: z.union([patientValuesSchema, productValuesSchema]),
  })
  .meta({ id: 'ImportPreviewRow' });

const previewSchema = z
  .object({
    layout: layoutSchema,
    newCount: z.int(),
    existingCount: z.int(),
    updatedCount: z
      .int()
      .optional()
      .meta({ description: 'The existing patients who get a new value.' }),
    combinedCount: z.int().optional().meta({
      description: "The rows that are combined with an earlier row's patient.",
    }),
    skippedCount: z.int(),
    problemRowCount: z.int().meta({
      description: 'The skipped rows, and those with a value left out.',
    }),
    openingBalances: z
      .object({ invoiceCount: z.int(), total: amountSchema })
      .optional(),
    firstRows: z.array(previewRowSchema),
    firstProblems: z.array(problemSchema),
  })
  .meta({ id: 'ImportPreview' });

export const importSchema = z
  .object({
    id: idSchema,
    kind: importKindSchema,
    status: z.enum(['preview', 'running', 'completed', 'failed']),
    fileName: z.string(),
    progress: z.number().meta({ description: 'From 0 to 1.' }),
    preview: previewSchema.meta({
      description: 'Once the import has completed, this is its result.',
    }),
    createdAt: instantSchema,
    expiresAt: instantSchema,
    version: versionSchema,
    allowedActions: createActionsSchema('ImportAction', [
      'edit',
      'start',
      'delete',
    ]),
  })
  .meta({ id: 'ListImport' });

export const newImportSchema = z.object({
  kind: importKindSchema,
  fileId: idSchema,
});

export const problemReportQuerySchema = z.object({
  locale: localeSchema.default('en'),
});

/** The payload of the job for one attempt at an import. */
export const importRunSchema = z.object({ id: idSchema, runId: idSchema });

export type ImportRun = z.output<typeof importRunSchema>;
export type ListImport = WithoutActions<typeof importSchema>;
export type ImportKind = ListImport['kind'];
export type NewImport = z.output<typeof newImportSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportPreview = z.output<typeof previewSchema>;
export type ImportProblem = z.output<typeof problemSchema>;
export type ProblemCode = ImportProblem['code'];
export type Layout = z.output<typeof layoutSchema>;
export type Mapping = z.output<typeof mappingSchema>;
export type Field = keyof Mapping;
export type Encoding = z.output<typeof encodingSchema>;
export type DateOrder = z.output<typeof dateOrderSchema>;
export type DecimalSeparator = z.output<typeof decimalSeparatorSchema>;
export type ImportedPatient = z.output<typeof patientValuesSchema>;
export type ImportedProduct = z.output<typeof productValuesSchema>;
