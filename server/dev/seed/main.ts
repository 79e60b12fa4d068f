import { runEntryPoint } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { queryRows, sql, type Database } from '../../src/db/query.js';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { loadDevConfig } from '../config.js';
import { createDevDependencies } from '../dependencies.js';
import { seedDemo } from './seedDemo.js';

function listTestLogins(
  db: Database,
): Promise<{ phone: string; name: string; roles: string }[]> {
  return queryRows(
    db,
    sql`
      SELECT users.phone, display_name AS name,
        coalesce(string_agg(role || ' at ' || organisations.name, ', '), 'patient') AS roles
      FROM users
      LEFT JOIN memberships ON memberships.user_id = users.id
      LEFT JOIN organisations ON organisations.id = memberships.organisation_id
      WHERE users.phone LIKE '+2010000000__'
      GROUP BY users.id
      ORDER BY users.phone`,
  );
}

await runEntryPoint(async () => {
  const context = createContext(createDevDependencies(loadDevConfig()));
  if ((await listTestLogins(context.db)).length === 0) {
    await runInTransaction(context, seedDemo);
  } else {
    console.log('The database already has test logins, so nothing was added.');
  }
  console.table(await listTestLogins(context.db));
  console.log(
    'Sign in with one of these numbers; `npm run dev` prints the code.',
  );
  await context.dependencies.pool.end();
});
