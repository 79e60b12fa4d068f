import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestCasePrice,
  createTestLabCase,
  createTestPartner,
  getLabCase,
  postCasePrice,
  postLabCase,
} from '../../support/labCases.js';
import { listItems } from '../../support/patientView.js';
import { createTestPriceRequest } from '../../support/priceRequests.js';

const CROWNS = { workType: 'crown', material: 'zirconia', teeth: [11, 21] };

let clinic;
let lab;
let casePrice;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  casePrice = await createTestCasePrice(lab);
});

function previewCrowns(member = clinic) {
  return readBody(
    member.get('/lab-case-price', {
      partnerId: lab.id,
      workType: 'crown',
      material: 'zirconia',
      toothCount: 2,
    }),
  );
}

describe('the list', () => {
  it('refuses a second price for the same work', async () => {
    const response = await postCasePrice(lab, { price: '900' });

    expect(response.body.errors).toEqual([
      { field: 'workType', code: 'case_price_exists' },
    ]);
  });

  it('refuses a study of a lab', async () => {
    const response = await postCasePrice(lab, { studyType: 'cbct' });

    expect(response.body.errors).toMatchObject([{ field: 'studyType' }]);
  });

  it('refuses a clinic that has never contacted the lab', async () => {
    const response = await postCasePrice(lab, { partnerId: clinic.id });

    expect(response.body.errors).toMatchObject([{ field: 'partnerId' }]);
  });

  it('has the prices for everyone first', async () => {
    await createTestPriceRequest(clinic, lab);
    await createTestCasePrice(lab, {
      partnerId: clinic.id,
      workType: 'bridge',
    });

    expect(await listItems(lab, '/case-prices')).toMatchObject([
      { partnerName: null },
      { partnerName: 'Nile Smile Clinic' },
    ]);
  });

  it("fixes the lab's currency", async () => {
    const response = await lab.patch('', { currency: 'KWD' });

    expect(response.body.code).toBe('currency_fixed');
  });
});

describe('a new case', () => {
  it('has a price that the clinic can read before sending', async () => {
    expect(await previewCrowns()).toMatchObject({
      price: '2400.00',
      toothPrice: '1200.00',
    });
  });

  it.each([
    ['two listed crowns', CROWNS, '2400.00'],
    ['another material', { ...CROWNS, material: 'metal' }, null],
    ['no teeth', { ...CROWNS, teeth: [] }, null],
  ])(
    'with %s gets the price of the list',
    async (_description, fields, expectedPrice) => {
      const { price } = await createTestLabCase(clinic, lab, fields);

      expect(price).toBe(expectedPrice);
    },
  );

  it.each([
    ['zirconia', '2400.00'],
    ['metal', '700.00'],
  ])(
    'in %s prefers its own material to a price per case for any',
    async (material, expectedPrice) => {
      await createTestCasePrice(lab, {
        material: null,
        unit: 'case',
        price: '700',
      });

      const { price } = await createTestLabCase(clinic, lab, {
        ...CROWNS,
        material,
      });

      expect(price).toBe(expectedPrice);
    },
  );

  it('gets the price of its study at an imaging centre', async () => {
    const centre = await createTestPartner({ type: 'imaging' });
    await readBody(
      centre.post('/case-prices', { studyType: 'cbct', price: '900' }),
    );

    const { price } = await createTestLabCase(clinic, centre, {
      kind: 'imaging_referral',
      studyType: 'cbct',
    });

    expect(price).toBe('900.00');
  });

  it.each(['2000', null])(
    'returns 409 when the clinic saw the price %s',
    async expectedPrice => {
      const response = await postLabCase(clinic, lab, {
        ...CROWNS,
        expectedPrice,
      });

      expect(response.body.code).toBe('case_price_changed');
    },
  );
});

describe("a single clinic's price", () => {
  beforeEach(async () => {
    await createTestLabCase(clinic, lab);
    await createTestCasePrice(lab, { partnerId: clinic.id, price: '1000' });
  });

  it("replaces the general price on that clinic's case", async () => {
    const { price } = await createTestLabCase(clinic, lab, CROWNS);

    expect(price).toBe('2000.00');
  });

  it('is hidden from another clinic', async () => {
    expect(await previewCrowns(await createTestClinic())).toMatchObject({
      price: '2400.00',
    });
  });
});

describe('a sent case', () => {
  let labCase;
  let casePath;

  beforeEach(async () => {
    labCase = await createTestLabCase(clinic, lab, CROWNS);
    casePath = `/lab-cases/${labCase.id}`;
  });

  it('keeps its price through a change of the list and an edit of its shade', async () => {
    await readBody(
      lab.patch(`/case-prices/${casePrice.id}`, { price: '1500' }),
    );

    const { price } = await readBody(clinic.patch(casePath, { shade: 'B1' }));

    expect(price).toBe('2400.00');
  });

  it('shows both amounts of a price change in its timeline', async () => {
    await readBody(lab.patch(casePath, { price: '2600' }));

    const { events } = await getLabCase(clinic, labCase);
    expect(events.at(-1)).toMatchObject({
      type: 'priced',
      oldPrice: '2400.00',
      newPrice: '2600.00',
    });
  });

  it('is priced again when the clinic adds a tooth', async () => {
    const { price } = await readBody(
      clinic.patch(casePath, { teeth: [11, 12, 21] }),
    );

    expect(price).toBe('3600.00');
  });

  it('keeps a price that the lab set when the clinic adds a tooth', async () => {
    await readBody(lab.patch(casePath, { price: '2000' }));

    const { price } = await readBody(
      clinic.patch(casePath, { teeth: [11, 12, 21] }),
    );

    expect(price).toBe('2000.00');
  });
});
