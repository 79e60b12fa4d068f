import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPartner } from '../../support/labCases.js';
import { QUOTE } from '../../support/priceRequests.js';
import { listItems } from '../../support/patientView.js';

let clinic;
let lab;
let otherLab;
let comparison;
let comparisonPath;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  otherLab = await createTestPartner({ name: 'Ivory Lab' });
  comparison = await readBody(postComparison([lab, otherLab]));
  comparisonPath = `/price-comparisons/${comparison.id}`;
});

function postComparison(partners) {
  return clinic.post('/price-comparisons', {
    toOrgIds: partners.map(partner => partner.id),
    description: 'Six veneers',
  });
}

function getRequestPath(partner) {
  const request = comparison.requests.find(
    ({ toOrgId }) => toOrgId === partner.id,
  );
  return `/price-requests/${request.id}`;
}

function sendQuote(partner, quotePrice = QUOTE.quotePrice) {
  return readBody(
    partner.patch(getRequestPath(partner), { ...QUOTE, quotePrice }),
  );
}

it('shows the clinic every quote, lowest first', async () => {
  await sendQuote(lab, '1400');
  await sendQuote(otherLab, '900');

  const [{ requests }] = await listItems(clinic, '/price-comparisons');

  expect(requests.map(request => request.quotePrice)).toEqual([
    '900.00',
    '1400.00',
  ]);
});

it('sends one request to a partner that is named twice', async () => {
  const { requests } = await readBody(postComparison([lab, lab]));

  expect(requests).toHaveLength(1);
});

it('sends no request when one partner is unavailable', async () => {
  const newLab = await createTestPartner();

  await postComparison([newLab, await createTestPartner({ published: false })]);

  expect(await listItems(newLab, '/price-requests')).toEqual([]);
});

describe('a partner', () => {
  it('lists only its own request', async () => {
    expect(await listItems(lab, '/price-requests')).toMatchObject([
      { toOrgId: lab.id },
    ]);
  });

  it("gets 404 for another partner's request", async () => {
    const response = await lab.get(getRequestPath(otherLab));

    expect(response.status).toBe(404);
  });

  it("gets 404 for quoting another partner's request", async () => {
    const response = await lab.patch(getRequestPath(otherLab), QUOTE);

    expect(response.status).toBe(404);
  });

  it('gets 403 for the comparison', async () => {
    const response = await lab.get(comparisonPath);

    expect(response.status).toBe(403);
  });
});

describe('another clinic', () => {
  it.each(['/price-comparisons', '/price-requests'])(
    'lists nothing at %s',
    async path => {
      expect(await listItems(await createTestClinic(), path)).toEqual([]);
    },
  );

  it.each(['get', 'patch', 'delete'])(
    'gets 404 for a %s of the comparison',
    async method => {
      const otherClinic = await createTestClinic();

      const response = await otherClinic[method](comparisonPath, {
        description: 'Changed',
      });

      expect(response.status).toBe(404);
    },
  );
});

describe('editing the description', () => {
  it('changes it for the partners', async () => {
    await readBody(
      clinic.patch(comparisonPath, { description: 'Eight veneers' }),
    );

    expect(await listItems(lab, '/price-requests')).toMatchObject([
      { description: 'Eight veneers' },
    ]);
  });

  it('returns 409 once a partner has quoted', async () => {
    await sendQuote(lab);

    const response = await clinic.patch(comparisonPath, {
      description: 'Eight veneers',
    });

    expect(response.body.code).toBe('price_request_answered');
  });
});

describe('deleting the comparison', () => {
  it("removes it from the clinic's list", async () => {
    await readBody(clinic.delete(comparisonPath));

    expect(await listItems(clinic, '/price-comparisons')).toEqual([]);
  });

  it('returns 409 once a quote is accepted', async () => {
    await sendQuote(lab);
    await readBody(clinic.post(`${getRequestPath(lab)}/accept`));

    const response = await clinic.delete(comparisonPath);

    expect(response.body.code).toBe('quote_accepted');
  });
});
