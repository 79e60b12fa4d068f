import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { createTestPartner } from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createQuotedPriceRequest,
  createTestPriceRequest,
  QUOTE,
} from '../../support/priceRequests.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

describe('a new request', () => {
  it.each(['lab', 'imaging', 'store'])(
    'reaches a partner of type %s as open',
    async type => {
      const partner = await createTestPartner({ type });

      await createTestPriceRequest(clinic, partner);

      const { items } = await readBody(
        partner.get('/price-requests', { status: 'open' }),
      );
      expect(items).toMatchObject([
        { description: 'Six veneers', clinicName: 'Nile Smile Clinic' },
      ]);
    },
  );

  it('notifies the partner', async () => {
    await createTestPriceRequest(clinic, lab);

    expect(await listNotificationCodes(lab.user)).toEqual([
      'price_request_received',
    ]);
  });

  it('returns 422 for an academy', async () => {
    const academy = await createTestPartner({ type: 'academy' });

    const response = await clinic.post('/price-requests', {
      toOrgId: academy.id,
      description: 'A course',
    });

    expect(response.body.errors).toEqual([
      { field: 'toOrgId', code: 'partner_unavailable' },
    ]);
  });

  it('returns 403 to a dentist', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    const response = await dentist.post('/price-requests', {
      toOrgId: lab.id,
      description: 'Six veneers',
    });

    expect(response.status).toBe(403);
  });

  it('cannot be accepted before it is quoted', async () => {
    const request = await createTestPriceRequest(clinic, lab);

    const response = await clinic.post(`/price-requests/${request.id}/accept`);

    expect(response.body.code).toBe('illegal_transition');
  });
});

describe('a quoted request', () => {
  let requestPath;

  beforeEach(async () => {
    const request = await createQuotedPriceRequest(clinic, lab);
    requestPath = `/price-requests/${request.id}`;
  });

  it('shows the clinic the price, lead time and note', async () => {
    expect(await readBody(clinic.get(requestPath))).toMatchObject({
      status: 'quoted',
      quotePrice: '1200.00',
      leadDays: 5,
      note: 'One try-in.',
    });
  });

  it('notifies the clinic of the quote and of its revision', async () => {
    await readBody(lab.patch(requestPath, { ...QUOTE, quotePrice: '1100' }));

    expect(await listNotificationCodes(clinic.user)).toEqual([
      'price_request_revised',
      'price_request_quoted',
    ]);
  });

  describe.each([
    ['accept', 'accepted'],
    ['decline', 'declined'],
  ])('after %s', (action, outcome) => {
    beforeEach(async () => {
      await readBody(clinic.post(`${requestPath}/${action}`));
    });

    it(`is closed as ${outcome}`, async () => {
      expect(await readBody(lab.get(requestPath))).toMatchObject({
        status: 'closed',
        outcome,
      });
    });

    it('notifies the partner', async () => {
      expect(await listNotificationCodes(lab.user)).toContain(
        `price_request_${outcome}`,
      );
    });

    it('returns 409 for another quote', async () => {
      const response = await lab.patch(requestPath, QUOTE);

      expect(response.body.code).toBe('illegal_transition');
    });
  });

  it('returns 409 when the clinic accepts a quote that has since been revised', async () => {
    await readBody(lab.patch(requestPath, { ...QUOTE, quotePrice: '1500' }));

    const response = await clinic.post(`${requestPath}/accept`, QUOTE);

    expect(response.body.code).toBe('quote_changed');
  });

  it('closes once for concurrent answers', async () => {
    const responses = await sendConcurrently(10, index =>
      clinic.post(`${requestPath}/${index % 2 ? 'accept' : 'decline'}`),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
  });

  it('returns 403 when the partner accepts its own quote', async () => {
    const response = await lab.post(`${requestPath}/accept`);

    expect(response.status).toBe(403);
  });

  it('returns 403 when the clinic changes the quote', async () => {
    const response = await clinic.patch(requestPath, QUOTE);

    expect(response.status).toBe(403);
  });

  it('notifies the partner when it is withdrawn', async () => {
    await readBody(clinic.delete(requestPath));

    expect(await listNotificationCodes(lab.user)).toEqual([
      'price_request_withdrawn',
    ]);
  });

  it.each([
    ['get', ''],
    ['post', '/accept'],
    ['post', '/decline'],
    ['delete', ''],
  ])(
    'returns 404 to another clinic for %s /price-requests/{id}%s',
    async (method, suffix) => {
      const otherClinic = await createTestClinic();

      const response = await otherClinic[method](requestPath + suffix);

      expect(response.status).toBe(404);
    },
  );
});
