import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { deleteOrganisation, runErasureJobs } from '../../support/deletion.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { listItems } from '../../support/patientView.js';
import {
  createQuotedPriceRequest,
  QUOTE,
} from '../../support/priceRequests.js';
import { queryDatabase } from '../../support/server.js';
import {
  createTestStore,
  patchOrderStatus,
} from '../../support/storeRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function postAcceptance(request) {
  return clinic.post(`/price-requests/${request.id}/accept`);
}

async function createAcceptedQuote(partner) {
  return readBody(
    postAcceptance(await createQuotedPriceRequest(clinic, partner)),
  );
}

describe('accepting one of two quotes', () => {
  let otherLab;
  let request;
  let otherRequest;

  beforeEach(async () => {
    const lab = await createTestPartner();
    otherLab = await createTestPartner({ name: 'Ivory Lab' });
    const { requests } = await readBody(
      clinic.post('/price-comparisons', {
        toOrgIds: [lab.id, otherLab.id],
        description: 'Six veneers',
      }),
    );
    [request, otherRequest] = requests;
    await readBody(lab.patch(`/price-requests/${request.id}`, QUOTE));
    await readBody(otherLab.patch(`/price-requests/${otherRequest.id}`, QUOTE));
  });

  it('closes the other', async () => {
    await readBody(postAcceptance(request));

    expect(await listItems(otherLab, '/price-requests')).toMatchObject([
      { status: 'closed', outcome: 'declined' },
    ]);
  });

  it('notifies the other lab', async () => {
    await readBody(postAcceptance(request));

    expect(await listNotificationCodes(otherLab.user)).toContain(
      'price_request_declined',
    );
  });

  it('succeeds once when both are accepted concurrently', async () => {
    const responses = await Promise.all(
      [request, otherRequest].map(postAcceptance),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});

describe("a lab's accepted quote", () => {
  let lab;
  let quote;

  beforeEach(async () => {
    lab = await createTestPartner();
    quote = await createAcceptedQuote(lab);
  });

  function sendCase() {
    return createTestLabCase(clinic, lab, { priceRequestId: quote.id });
  }

  it('is linked from its case', async () => {
    expect(await sendCase()).toMatchObject({
      priceRequestId: quote.id,
      priceComparisonId: quote.comparisonId,
    });
  });

  it('is charged on one of three concurrent cases', async () => {
    const cases = await sendConcurrently(3, sendCase);

    expect(cases.map(({ price }) => price).sort()).toEqual([
      '0.00',
      '0.00',
      '1200.00',
    ]);
  });

  it.each([
    ['it is withdrawn', labCase => `/lab-cases/${labCase.id}`],
    ['its patient is deleted', labCase => `/patients/${labCase.patientId}`],
  ])(
    'moves from the first case to the next when %s',
    async (_description, getDeletedPath) => {
      const firstCase = await sendCase();
      const nextCase = await sendCase();

      await readBody(clinic.delete(getDeletedPath(firstCase)));

      expect(await getLabCase(lab, nextCase)).toMatchObject({
        price: '1200.00',
        hasQuotePrice: true,
      });
    },
  );
});

describe("a store's accepted quote", () => {
  let store;
  let orderId;

  beforeEach(async () => {
    store = await createTestStore();
    ({ orderId } = await createAcceptedQuote(store));
  });

  it("becomes an order with the request's description", async () => {
    expect(await listItems(store, '/orders')).toMatchObject([
      {
        id: orderId,
        total: '1200.00',
        lines: [{ name: 'Six veneers', qty: 1, productId: null, stock: null }],
      },
    ]);
  });

  it('is confirmed without any stock', async () => {
    const response = await patchOrderStatus(
      store,
      { id: orderId },
      'confirmed',
    );

    expect(response.body.status).toBe('confirmed');
  });

  it('loses the description once the clinic is erased', async () => {
    await deleteOrganisation(clinic);

    await runErasureJobs();

    expect(
      await queryDatabase('SELECT name FROM order_lines WHERE order_id = $1', [
        orderId,
      ]),
    ).toEqual([{ name: '' }]);
  });
});
