import { z } from 'zod';
import type { Sql } from '../../db/query.js';
import type { ExportTables } from '../../domain.js';

export const exportSummarySchema = z
  .object({
    recordCount: z.int(),
    fileCount: z.int(),
    missingFileCount: z.int().meta({
      description:
        'The files whose content the server has lost. The archive lists them in `missing_files.csv`.',
    }),
    missingFileNames: z
      .array(z.string())
      .meta({ description: 'The names of the first missing files.' }),
    estimatedSize: z.int().meta({
      description: 'In bytes. The archive is streamed, so it has no length.',
    }),
  })
  .meta({ id: 'ExportSummary' });

export type ExportSummary = z.output<typeof exportSummarySchema>;

export interface ExportContent {
  tables: ExportTables;
  /** Selects the ids of the files to include. */
  fileIds: Sql;
  /** The time zone in which instants are written. */
  timeZone: string;
}
