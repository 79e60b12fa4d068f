import { beforeAll, expect, it } from 'vitest';
import { seedClinics } from '../../../dev/seed/clinics.js';
import { seedStore } from '../../../dev/seed/store.js';
import { createContext } from '../../../src/context.js';
import { runInTransaction } from '../../../src/db/runInTransaction.js';
import { dependencies, queryDatabase } from '../../support/server.js';

beforeAll(() =>
  runInTransaction(createContext(dependencies), async context =>
    seedStore(await seedClinics(context)),
  ),
);

it.each([
  ['orders', ['new', 'confirmed', 'shipped', 'delivered', 'cancelled']],
  ['group_buys', ['open', 'reached', 'closed', 'failed']],
  ['price_requests', ['open', 'quoted', 'closed']],
])(
  'gives the demo store %s in every status',
  async (table, expectedStatuses) => {
    const rows = await queryDatabase(`SELECT status FROM ${table}`);

    expect(new Set(rows.map(row => row.status))).toEqual(
      new Set(expectedStatuses),
    );
  },
);
