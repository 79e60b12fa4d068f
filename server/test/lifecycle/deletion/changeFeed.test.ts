import { expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { collectChanges } from '../../support/changes.js';
import { readBody } from '../../support/client.js';
import { deleteOrganisation } from '../../support/deletion.js';
import { createTestPartner } from '../../support/labCases.js';
import { createTestPriceRequest } from '../../support/priceRequests.js';

it("reports a clinic's deletion to a lab whose open price request it removes", async () => {
  const clinic = await createTestClinic();
  const lab = await createTestPartner();
  await createTestPriceRequest(clinic, lab);

  const changes = await collectChanges(lab.user, () =>
    deleteOrganisation(clinic),
  );

  expect(changes).toHaveProperty('priceRequests');
});

it("reports a clinic's deletion to a user whose invitation it removes", async () => {
  const clinic = await createTestClinic();
  const user = await signInUser();
  await readBody(
    clinic.post('/invitations', {
      destination: user.destination,
      role: 'staff',
    }),
  );

  const changes = await collectChanges(user, () => deleteOrganisation(clinic));

  expect(changes).toHaveProperty('invitations');
});
