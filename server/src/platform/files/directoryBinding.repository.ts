import {
  executeStatement,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';

interface DirectoryBinding {
  id: string;
  isBound: boolean;
}

const SELECT_BINDING = sql`SELECT id, is_bound FROM file_directory_binding`;

export function getBinding(db: Database): Promise<DirectoryBinding> {
  return queryRow(db, SELECT_BINDING);
}

export function lockBinding(db: Database): Promise<DirectoryBinding> {
  return queryRow(db, sql`${SELECT_BINDING} FOR UPDATE`);
}

export async function markBound(db: Database): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE file_directory_binding SET is_bound = true WHERE NOT is_bound`,
  );
}
