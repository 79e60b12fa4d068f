import { z } from 'zod';
import type { Sql } from '../../db/query.js';

/** The first column of patients.csv and products.csv, by which the importer recognises them. */
export const RECORD_ID_COLUMN = 'cuspline_id';

export const exportSummarySchema = z
  .object({
    recordCount: z.int(),
    fileCount: z.int(),
    estimatedSize: z.int().meta({
      description: 'In bytes. The archive is streamed, so it has no length.',
    }),
  })
  .meta({ id: 'ExportSummary' });

export type ExportSummary = z.output<typeof exportSummarySchema>;

/** One query per CSV file, by the file's name without its extension. */
export type ExportTables = Record<string, Sql>;

export interface ExportContent {
  tables: ExportTables;
  /** Selects the ids of the files to include. */
  fileIds: Sql;
  /** The time zone in which instants are written. */
  timeZone: string;
}
