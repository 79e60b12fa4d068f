import { readBody } from './client.js';

export const QUOTE = { quotePrice: '1200', leadDays: 5, note: 'One try-in.' };

export function createTestPriceRequest(clinic, partner) {
  return readBody(
    clinic.post('/price-requests', {
      toOrgId: partner.id,
      description: 'Six veneers',
    }),
  );
}

export async function createQuotedPriceRequest(clinic, partner) {
  const request = await createTestPriceRequest(clinic, partner);
  return readBody(partner.patch(`/price-requests/${request.id}`, QUOTE));
}
