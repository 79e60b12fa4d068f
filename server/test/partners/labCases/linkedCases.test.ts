import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestCasePrice,
  createTestLabCase,
  createTestPartner,
  getLabCase,
  moveLabCase,
  postLabCase,
} from '../../support/labCases.js';

const CROWN = { workType: 'crown', material: 'zirconia', teeth: [47] };

let clinic;
let lab;
let original;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  await createTestCasePrice(lab);
  original = await createTestLabCase(clinic, lab, {
    ...CROWN,
    dentistUserId: clinic.user.id,
  });
  await moveLabCase(lab, original, 'delivered');
});

function postLinkedCase(fields, provider = lab) {
  return postLabCase(clinic, provider, {
    ...CROWN,
    patientId: original.patientId,
    ...fields,
  });
}

describe('a try-in', () => {
  let tryIn;

  beforeEach(async () => {
    tryIn = await readBody(postLinkedCase({ tryInOfCaseId: original.id }));
  });

  it('is a received case without a charge', () => {
    expect(tryIn).toMatchObject({ status: 'received', price: '0.00' });
  });

  it('is listed on the original, which stays delivered', async () => {
    expect(await getLabCase(lab, original)).toMatchObject({
      status: 'delivered',
      linkedCases: [{ id: tryIn.id, isTryIn: true }],
    });
  });

  it("has the original's dentist", () => {
    expect(tryIn.dentistUserId).toBe(clinic.user.id);
  });

  it('cannot be given a price', async () => {
    const response = await lab.patch(`/lab-cases/${tryIn.id}`, {
      price: '100',
    });

    expect(response.body.code).toBe('case_free_of_charge');
  });

  it('returns 422 for work that the lab has not finished', async () => {
    const response = await postLinkedCase({ tryInOfCaseId: tryIn.id });

    expect(response.body.errors).toMatchObject([{ field: 'tryInOfCaseId' }]);
  });
});

describe('a remake', () => {
  function postRemake(remakeCostBearer, provider = lab) {
    return postLinkedCase(
      { remakeOfCaseId: original.id, remakeCostBearer },
      provider,
    );
  }

  it.each([
    ['provider', '0.00'],
    ['clinic', '1200.00'],
  ])('that the %s bears costs %s', async (remakeCostBearer, price) => {
    expect(await readBody(postRemake(remakeCostBearer))).toMatchObject({
      remakeCostBearer,
      price,
    });
  });

  it('cannot be borne by a lab that did not make the original', async () => {
    const response = await postRemake('provider', await createTestPartner());

    expect(response.body.errors).toMatchObject([{ field: 'remakeOfCaseId' }]);
  });

  it.each([
    ['provider', { remakeCostBearer: 'clinic' }, '1200.00'],
    ['provider', { remakeCostBearer: 'clinic', price: '600' }, '600.00'],
    ['clinic', { remakeCostBearer: 'provider' }, '0.00'],
  ])(
    'that the %s bore is repriced when the lab sends %o',
    async (bearer, changes, expectedPrice) => {
      const { id } = await readBody(postRemake(bearer));

      const { price } = await readBody(lab.patch(`/lab-cases/${id}`, changes));

      expect(price).toBe(expectedPrice);
    },
  );

  it('returns 403 when the clinic changes who bears it', async () => {
    const { id } = await readBody(postRemake('clinic'));

    const response = await clinic.patch(`/lab-cases/${id}`, {
      remakeCostBearer: 'provider',
    });

    expect(response.status).toBe(403);
  });
});
