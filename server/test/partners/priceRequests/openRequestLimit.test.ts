import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPartner } from '../../support/labCases.js';
import { createTestPriceRequest, QUOTE } from '../../support/priceRequests.js';

const clinic = await createTestClinic();
const lab = await createTestPartner();
const requests = [];
while (requests.length < 50) {
  requests.push(await createTestPriceRequest(clinic, lab));
}

function postPriceRequest(partner) {
  return clinic.post('/price-requests', {
    toOrgId: partner.id,
    description: 'One crown',
  });
}

it('refuses a 51st open request to one partner', async () => {
  const response = await postPriceRequest(lab);

  expect(response.body).toMatchObject({
    status: 409,
    code: 'price_request_limit_reached',
    params: { limit: 50 },
  });
});

it('accepts a request to another partner', async () => {
  const response = await postPriceRequest(await createTestPartner());

  expect(response.status).toBe(201);
});

it('accepts another request once the partner has quoted one', async () => {
  await readBody(lab.patch(`/price-requests/${requests[0].id}`, QUOTE));

  const response = await postPriceRequest(lab);

  expect(response.status).toBe(201);
});
