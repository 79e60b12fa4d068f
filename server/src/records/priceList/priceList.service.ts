import type { MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  NotFoundError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import * as repository from './priceList.repository.js';
import type {
  NewPriceListItem,
  PriceListItem,
  PriceListItemChanges,
} from './priceList.schemas.js';

// The list is not paginated, so that the app can suggest procedures as the user types.
const MAX_ITEM_COUNT = 1000;

async function parseItemValues(
  { db, organisation }: MemberContext,
  { id, procedure, price, mark }: NewPriceListItem & { id?: string },
): Promise<NewPriceListItem> {
  const existingItem = await repository.findItemByProcedure(
    db,
    organisation.id,
    procedure,
  );
  if (existingItem && existingItem.id !== id) {
    throw new InvalidFieldError(
      'procedure',
      'already_listed',
      `procedure is already listed as item ${existingItem.id}`,
    );
  }
  return {
    procedure,
    mark,
    price: parseAmountField('price', price, organisation.fractionDigits),
  };
}

export async function createPriceListItem(
  context: MemberContext,
  input: NewPriceListItem,
): Promise<PriceListItem> {
  const { db, organisation } = context;
  assertBelowLimit(
    await repository.countPriceListItems(db, organisation.id),
    MAX_ITEM_COUNT,
    'price list items',
  );
  return repository.insertPriceListItem(
    db,
    organisation,
    await parseItemValues(context, input),
  );
}

export async function updatePriceListItem(
  context: MemberContext,
  id: string,
  changes: PriceListItemChanges,
): Promise<PriceListItem> {
  const item = requireFound(
    await repository.lockPriceListItem(context.db, context.organisation.id, id),
    'price list item',
  );
  assertCurrentVersion(item, changes.version);
  const changedItem = await repository.updatePriceListItem(
    context.db,
    id,
    await parseItemValues(context, { ...item, ...changes }),
  );
  if (changedItem.mark !== item.mark) {
    await repository.replacePlanItemMarks(
      context.db,
      context.organisation.id,
      item,
      changedItem.mark,
    );
  }
  return changedItem;
}

export async function deletePriceListItem(
  { db, organisation }: MemberContext,
  id: string,
): Promise<void> {
  if (!(await repository.deletePriceListItem(db, organisation.id, id))) {
    throw new NotFoundError('price list item');
  }
}
