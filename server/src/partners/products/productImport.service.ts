import type { OrganisationSettings } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import * as repository from './productImport.repository.js';

type BatchWriter = <Item>(
  items: Item[],
  writeBatch: (batch: Item[]) => Promise<void>,
) => Promise<void>;

export async function saveImportedProducts(
  { db, organisation }: Context & { organisation: OrganisationSettings },
  newProducts: repository.ListedProduct[],
  changes: repository.ListedChanges[],
  writeInBatches: BatchWriter,
): Promise<void> {
  await writeInBatches(newProducts, batch =>
    repository.insertProducts(db, organisation, batch),
  );
  await repository.lockProductsBySku(
    db,
    organisation.id,
    changes.map(({ sku }) => sku),
  );
  await writeInBatches(changes, batch =>
    repository.updateProducts(db, organisation.id, batch),
  );
}
