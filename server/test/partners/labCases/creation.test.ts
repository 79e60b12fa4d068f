import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
  postLabCase,
} from '../../support/labCases.js';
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

describe('a new case', () => {
  it('reaches the lab as received, with its prescription', async () => {
    const prescription = {
      workType: 'bridge',
      teeth: [14, 15, 16],
      shade: 'A2',
      material: 'zirconia',
    };

    const labCase = await createTestLabCase(clinic, lab, prescription);

    expect(await getLabCase(lab, labCase)).toMatchObject({
      status: 'received',
      clinicName: 'Nile Smile Clinic',
      ...prescription,
    });
  });

  it('notifies the lab', async () => {
    await createTestLabCase(clinic, lab);

    expect(await listNotificationCodes(lab.user)).toEqual(['case_received']);
  });

  it("gets the lab's next number when clinics send concurrently", async () => {
    const clinics = [clinic, await createTestClinic()];

    const cases = await sendConcurrently(4, index =>
      createTestLabCase(clinics[index % 2], lab),
    );

    expect(cases.map(({ number }) => number).sort()).toEqual([
      1001, 1002, 1003, 1004,
    ]);
  });

  it('stores teeth sorted and without duplicates', async () => {
    const labCase = await createTestLabCase(clinic, lab, {
      teeth: [21, 11, 21],
    });

    expect(labCase.teeth).toEqual([11, 21]);
  });

  it.each([
    ['an unpublished lab', { published: false }],
    ['a lab in another country', { country: 'JO' }],
    ['an imaging centre', { type: 'imaging' }],
    ['a store', { type: 'store' }],
  ])('returns 422 for %s', async (_description, fields) => {
    const response = await postLabCase(clinic, await createTestPartner(fields));

    expect(response.body.errors).toEqual([
      { field: 'providerOrgId', code: 'partner_unavailable' },
    ]);
  });

  it.each([
    ['teeth.0', { teeth: [19] }],
    ['studyType', { studyType: 'cbct' }],
    ['providerOrgId', { externalProviderName: 'El Amal Lab' }],
    ['providerOrgId', { providerOrgId: undefined }],
  ])('returns 422 on %s for %o', async (field, fields) => {
    const response = await postLabCase(clinic, lab, fields);

    expect(response.body.errors).toMatchObject([{ field }]);
  });

  it("returns 404 for another clinic's patient", async () => {
    const patient = await createTestPatient(await createTestClinic());

    const response = await postLabCase(clinic, lab, { patientId: patient.id });

    expect(response.status).toBe(404);
  });

  it("returns 422 for another organisation's file", async () => {
    const file = await uploadTestFile(lab);

    const response = await postLabCase(clinic, lab, {
      attachmentFileIds: [file.id],
    });

    expect(response.body.errors).toMatchObject([
      { field: 'attachmentFileIds' },
    ]);
  });

  it.each([
    ['dentist', 201],
    ['staff', 403],
  ])('responds to the role %s with %i', async (role, expectedStatus) => {
    const patient = await createTestPatient(clinic);

    const response = await postLabCase(await addTestMember(clinic, role), lab, {
      patientId: patient.id,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a remake', () => {
  let original;

  beforeEach(async () => {
    original = await createTestLabCase(clinic, lab);
  });

  function createRemake(provider) {
    return createTestLabCase(clinic, provider, {
      patientId: original.patientId,
      remakeOfCaseId: original.id,
    });
  }

  it('links to the original', async () => {
    const remake = await createRemake(lab);

    expect(await getLabCase(lab, remake)).toMatchObject({
      remakeOfCaseId: original.id,
      linkedCases: [{ id: original.id }],
    });
  });

  it('is listed on the original', async () => {
    const remake = await createRemake(lab);

    expect(await getLabCase(lab, original)).toMatchObject({
      linkedCases: [{ id: remake.id }],
    });
  });

  it('hides the original from a different lab', async () => {
    const otherLab = await createTestPartner();

    const remake = await createRemake(otherLab);

    expect(await getLabCase(otherLab, remake)).toMatchObject({
      remakeOfCaseId: null,
      linkedCases: [],
    });
  });

  it('is hidden from the first lab when it goes to a different one', async () => {
    await createRemake(await createTestPartner());

    expect(await getLabCase(lab, original)).toMatchObject({ linkedCases: [] });
  });

  it('returns 422 for a different patient', async () => {
    const response = await postLabCase(clinic, lab, {
      remakeOfCaseId: original.id,
    });

    expect(response.body.errors).toMatchObject([{ field: 'remakeOfCaseId' }]);
  });
});

describe('a case from a quote', () => {
  let request;

  beforeEach(async () => {
    request = await createQuotedPriceRequest(clinic, lab);
  });

  it('takes the accepted price', async () => {
    await readBody(clinic.post(`/price-requests/${request.id}/accept`));

    const labCase = await createTestLabCase(clinic, lab, {
      priceRequestId: request.id,
    });

    expect(labCase.price).toBe('1200.00');
  });

  it('takes the currency that the lab chose between the request and its quote', async () => {
    const newLab = await createTestPartner();
    const { id } = await createTestPriceRequest(clinic, newLab);
    await readBody(newLab.patch('', { currency: 'KWD' }));
    await readBody(newLab.patch(`/price-requests/${id}`, QUOTE));
    await readBody(clinic.post(`/price-requests/${id}/accept`));

    const labCase = await createTestLabCase(clinic, newLab, {
      priceRequestId: id,
    });

    expect(labCase).toMatchObject({
      price: '1200.000',
      currency: 'KWD',
      fractionDigits: 3,
    });
  });

  it('returns 422 before the quote is accepted', async () => {
    const response = await postLabCase(clinic, lab, {
      priceRequestId: request.id,
    });

    expect(response.body.errors).toMatchObject([{ field: 'priceRequestId' }]);
  });

  it("returns 422 for a different lab's quote", async () => {
    await readBody(clinic.post(`/price-requests/${request.id}/accept`));

    const response = await postLabCase(clinic, await createTestPartner(), {
      priceRequestId: request.id,
    });

    expect(response.body.errors).toMatchObject([{ field: 'priceRequestId' }]);
  });
});
