import { expect, it } from 'vitest';
import { anonymousClient, createTestClinic } from '../support/accounts.js';
import {
  fillPath,
  isOrganisationOperation,
  operations,
} from '../support/operations.js';

const clinic = await createTestClinic();
const otherClinic = await createTestClinic();

const privateOperations = operations.filter(
  operation => operation.security.length > 0,
);
const organisationOperations = operations.filter(isOrganisationOperation);

it.each(privateOperations)(
  '$operationId returns 401 without a token',
  async ({ method, path }) => {
    const response = await anonymousClient[method](fillPath(path));

    expect(response.status).toBe(401);
  },
);

it.each(organisationOperations)(
  '$operationId returns 403 to a non-member',
  async ({ method, path }) => {
    const response = await otherClinic.user[method](
      fillPath(path, { organisationId: clinic.id }),
    );

    expect(response.body).toMatchObject({ status: 403, code: 'not_a_member' });
  },
);
