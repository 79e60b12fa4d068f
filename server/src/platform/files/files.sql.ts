import { sql } from '../../db/query.js';

/** Builds a FileSummary in a query that joins `files`. */
export const FILE_SUMMARY_JSON = sql`
  json_build_object(
    'id', files.id, 'name', files.name, 'contentType', files.content_type,
    'size', files.size, 'isImage', files.is_image
  )`;
