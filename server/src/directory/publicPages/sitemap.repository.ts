import { queryRow, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

/** The count includes the profiles that public_dentist_profiles hides, because excluding them would need a join. */
export async function countPublishedProfiles(db: Database): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    sql`SELECT count(*)::integer FROM dentist_profiles WHERE published`,
  );
  return count;
}

/** Returns the visible pages within a range of the profiles that countPublishedProfiles counts. */
export function listVisibleSlugs(
  db: Database,
  { offset, limit }: { offset: number; limit: number },
): Promise<string[]> {
  // With a join instead of an array, the planner reads every user and membership.
  return queryColumn(
    db,
    sql`
      SELECT slug FROM public_dentist_profiles
      WHERE slug = ANY(ARRAY(SELECT slug FROM dentist_profiles WHERE published ORDER BY slug OFFSET ${offset} LIMIT ${limit}))
      ORDER BY slug`,
  );
}
