// The writing side of the change feed. The route helper calls it for each write's declared
// `changes`. Jobs call it themselves, as does a service that changes a record with other readers.
import type { Context } from '../context.js';
import {
  empty,
  executeStatement,
  join,
  queryPreparedRows,
  sql,
  type Sql,
} from '../db/query.js';
import { RELATIONS, type Relation } from './audiences.js';
import { getResourceDefinition, type Resource } from './resources.js';
import { sendPush } from './sendPush.js';

export interface Change {
  /** The first resource's audience selects the recipients. Each recipient gets the resources that it may read. */
  resources: Resource[];
  /** The id that the first resource's audience takes. */
  recordId?: string;
  /** A recipient in addition to the audience. */
  organisationId?: string;
  /** A recipient in addition to the audience. */
  userId?: string;
  /** Recipients in addition to the audience. */
  userIds?: string[];
}

function listRecipientQueries(
  { resources, recordId, organisationId, userId, userIds }: Change,
  relation: Relation,
): Sql[] {
  const [firstResource] = resources;
  const audienceQuery =
    firstResource && getResourceDefinition(firstResource).audience?.[relation];
  const queries: Sql[] = [];
  if (audienceQuery && recordId) {
    queries.push(
      sql`SELECT recipient_id FROM (${audienceQuery}) audience (record_id, recipient_id) WHERE record_id = ${recordId}`,
    );
  }
  if (relation === 'organisation' && organisationId) {
    queries.push(sql`SELECT ${organisationId}::uuid`);
  }
  if ((relation === 'patient' || relation === 'user') && userId) {
    queries.push(sql`SELECT ${userId}::uuid`);
  }
  if (relation === 'user' && userIds?.length) {
    queries.push(sql`SELECT DISTINCT unnest(${userIds}::uuid[])`);
  }
  return queries;
}

/** Returns the queries of the `changes` rows for the recipients with `relation`. */
function listRowQueries(change: Change, relation: Relation): Sql[] {
  const resources = change.resources.filter(resource =>
    getResourceDefinition(resource).readers.includes(relation),
  );
  if (resources.length === 0) {
    return [];
  }
  const recordId =
    resources[0] === change.resources[0] ? change.recordId : null;
  // A shared record remains after its partner is deleted.
  const isRecipient =
    relation === 'partner'
      ? sql`(SELECT NOT deleted FROM organisations WHERE id = recipients.id)`
      : sql`id IS NOT NULL`;
  return listRecipientQueries(change, relation).map(
    recipientQuery => sql`
      SELECT id, ${resources}::text[], ${recordId}::uuid FROM (${recipientQuery}) recipients (id) WHERE ${isRecipient}`,
  );
}

/**
 * Adds the change to the feed of each recipient. Call it in the transaction of the write, while the record exists.
 * `attachedInsert` runs in the same round trip.
 */
export async function publishChange(
  context: Context,
  change: Change,
  attachedInsert?: Sql,
): Promise<void> {
  const rowQueries = RELATIONS.flatMap(relation =>
    listRowQueries(change, relation),
  );
  if (rowQueries.length === 0) {
    if (attachedInsert) {
      await executeStatement(context.db, attachedInsert);
    }
    return;
  }
  const readers = await queryPreparedRows<{ userId: string }>(
    context.db,
    sql`
      WITH ${attachedInsert ? sql`attached AS (${attachedInsert}),` : empty} inserted AS (
        INSERT INTO changes (recipient_id, resources, record_id, created_at)
        SELECT *, ${context.now} FROM (${join(rowQueries, ' UNION ')}) rows
        RETURNING recipient_id
      )
      SELECT DISTINCT coalesce(user_id, recipient_id) AS user_id
      FROM inserted LEFT JOIN active_memberships ON organisation_id = recipient_id`,
  );
  sendPush(
    context,
    readers.map(reader => reader.userId),
    'data_changed',
  );
}
