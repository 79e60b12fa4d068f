import { describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
  listLabCaseIds,
} from '../../support/labCases.js';

const clinic = await createTestClinic();
const lab = await createTestPartner();
const patient = await createTestPatient(clinic, {
  phone: '+201001234567',
  birthDate: '1985-06-15',
});
const attachment = await uploadTestFile(clinic);
const result = await uploadTestFile(lab);
const labCase = await createTestLabCase(clinic, lab, {
  patientId: patient.id,
  attachmentFileIds: [attachment.id],
});
const casePath = `/lab-cases/${labCase.id}`;
const comment = await readBody(
  lab.post(`${casePath}/comments`, { text: 'Which shade?' }),
);
await readBody(lab.post(`${casePath}/results`, { fileId: result.id }));

const otherClinic = await createTestClinic();
const otherLab = await createTestPartner();
const otherCase = await createTestLabCase(otherClinic, otherLab);

describe('a provider', () => {
  it("sees only the patient's name and age as a lab", async () => {
    expect(await getLabCase(lab, labCase)).toMatchObject({
      patientName: 'Mona Hassan',
      patientAge: 41,
      patientPhone: null,
      patientId: null,
    });
  });

  it('also sees the phone as an imaging centre', async () => {
    const centre = await createTestPartner({ type: 'imaging' });
    const referral = await createTestLabCase(clinic, centre, {
      kind: 'imaging_referral',
      patientId: patient.id,
    });

    expect(await getLabCase(centre, referral)).toMatchObject({
      patientPhone: '+201001234567',
      patientId: null,
    });
  });

  it("reads the case's attachment", async () => {
    const response = await lab.get(`${casePath}/files/${attachment.id}`);

    expect(response.type).toBe('image/png');
  });

  it("gets 404 for the clinic's other files", async () => {
    const file = await uploadTestFile(clinic);

    const response = await lab.get(`${casePath}/files/${file.id}`);

    expect(response.status).toBe(404);
  });

  it.each(['', '/health-file', '/plan-items'])(
    'gets 403 for /patients/{id}%s',
    async suffix => {
      const response = await lab.get(`/patients/${patient.id}${suffix}`);

      expect(response.status).toBe(403);
    },
  );
});

describe.each([
  ['another clinic', otherClinic],
  ['another lab', otherLab],
])('%s', (_description, thirdParty) => {
  it('lists only its own cases', async () => {
    expect(await listLabCaseIds(thirdParty)).toEqual([otherCase.id]);
  });

  it("finds nothing by the case's patient", async () => {
    expect(await listLabCaseIds(thirdParty, { patientId: patient.id })).toEqual(
      [],
    );
  });

  it.each([
    ['reading the case', 'get', casePath],
    ['reading the attachment', 'get', `${casePath}/files/${attachment.id}`],
    ['reading the result', 'get', `${casePath}/files/${result.id}`],
    [
      'reading the result through its own case',
      'get',
      `/lab-cases/${otherCase.id}/files/${result.id}`,
    ],
    ['changing the case', 'patch', casePath],
    ['commenting', 'post', `${casePath}/comments`],
    ['deleting the comment', 'delete', `${casePath}/comments/${comment.id}`],
    [
      'editing the comment through its own case',
      'patch',
      `/lab-cases/${otherCase.id}/comments/${comment.id}`,
    ],
  ])('gets 404 for %s', async (_action, method, path) => {
    const response = await thirdParty[method](path);

    expect(response.status).toBe(404);
  });
});

it('returns 404 when another clinic withdraws the case', async () => {
  const response = await otherClinic.delete(casePath);

  expect(response.status).toBe(404);
});

it('returns 404 when another clinic saves the results', async () => {
  const response = await otherClinic.post(`${casePath}/save-results`);

  expect(response.status).toBe(404);
});

it('returns 404 when another lab removes the result', async () => {
  const response = await otherLab.delete(`${casePath}/results/${result.id}`);

  expect(response.status).toBe(404);
});
