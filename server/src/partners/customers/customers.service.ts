import pg from 'pg';
import type { MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseOptionalPhoneField } from '../../shared/phone.js';
import * as repository from './customers.repository.js';
import type {
  Customer,
  CustomerChanges,
  NewCustomer,
} from './customers.schemas.js';

// A search reads all the customers of a provider.
const MAX_CUSTOMER_COUNT = 5000;

const FOREIGN_KEY_VIOLATION = '23503';

async function parseValues(
  { db, organisation }: MemberContext,
  input: NewCustomer,
  id?: string,
): Promise<NewCustomer> {
  const phone = parseOptionalPhoneField(
    'phone',
    input.phone,
    organisation.country,
  );
  if (phone === null) {
    throw new InvalidFieldError('phone', 'required', 'phone must not be blank');
  }
  const values = { name: input.name, phone };
  const equalCustomer = await repository.findEqualCustomer(
    db,
    organisation.id,
    values,
  );
  if (equalCustomer && equalCustomer.id !== id) {
    throw new InvalidFieldError(
      'name',
      'customer_exists',
      'name and phone belong to another customer',
    );
  }
  return values;
}

/** Locks one of the provider's customers until the transaction ends, or throws a 404. */
export async function lockCustomer(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Customer> {
  return requireFound(
    await repository.lockCustomerRow(db, organisation.id, id),
    'customer',
  );
}

export async function createCustomer(
  context: MemberContext,
  input: NewCustomer,
): Promise<Customer> {
  const { db, organisation, now } = context;
  assertBelowLimit(
    await repository.countCustomers(db, organisation.id),
    MAX_CUSTOMER_COUNT,
    'customers',
  );
  const values = await parseValues(context, input);
  return repository.insertCustomer(db, organisation.id, values, now);
}

export async function updateCustomer(
  context: MemberContext,
  id: string,
  changes: CustomerChanges,
): Promise<Customer> {
  const customer = await lockCustomer(context, id);
  assertCurrentVersion(customer, changes.version);
  const values = await parseValues(context, { ...customer, ...changes }, id);
  return repository.updateCustomer(context.db, id, values);
}

/** The foreign keys of cases, orders and account entries decide whether the customer is in use. */
export async function deleteCustomer(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockCustomer(context, id);
  try {
    await repository.deleteCustomer(context.db, id);
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === FOREIGN_KEY_VIOLATION
    ) {
      throw new ConflictError(
        'customer_in_use',
        'a customer with cases, orders or account entries cannot be deleted',
      );
    }
    throw error;
  }
}
