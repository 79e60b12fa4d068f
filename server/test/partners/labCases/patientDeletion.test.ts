import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
} from '../../support/labCases.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../../support/notifications.js';
import { queryDatabase } from '../../support/server.js';

let clinic;
let lab;
let labCase;
let casePath;
let fileIds;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  const attachment = await uploadTestFile(clinic);
  const result = await uploadTestFile(lab);
  const commentFile = await uploadTestFile(lab);
  fileIds = [attachment.id, result.id, commentFile.id];
  labCase = await createTestLabCase(clinic, lab, {
    workType: 'crown',
    shade: 'A2',
    attachmentFileIds: [attachment.id],
  });
  casePath = `/lab-cases/${labCase.id}`;
  await readBody(lab.patch(casePath, { status: 'in_work', price: '1800' }));
  await readBody(lab.post(`${casePath}/results`, { fileId: result.id }));
  await readBody(
    lab.post(
      `${casePath}/comments`,
      {
        text: 'For Mona',
        attachmentFileIds: [commentFile.id],
      },
      { 'Idempotency-Key': 'comment' },
    ),
  );

  await readBody(clinic.delete(`/patients/${labCase.patientId}`));
});

it("cancels the provider's case, which keeps its price", async () => {
  expect(await getLabCase(lab, labCase)).toMatchObject({
    number: labCase.number,
    workType: 'crown',
    status: 'cancelled',
    price: '1800.00',
  });
});

it("removes the patient's details and the free text", async () => {
  expect(await getLabCase(lab, labCase)).toMatchObject({
    patientName: null,
    patientAge: null,
    instructions: '',
    shade: null,
    comments: [],
  });
});

it("deletes both parties' files", async () => {
  const rows = await queryDatabase('SELECT id FROM files WHERE id = ANY($1)', [
    fileIds,
  ]);

  expect(rows).toEqual([]);
});

it('deletes the notifications that name the patient', async () => {
  expect(await listNotificationCodes(clinic.user)).toEqual([]);
});

it("notifies the provider of the cancellation, without the patient's name", async () => {
  const [{ code, params }] = await listNotifications(lab.user);

  expect({ code, params }).toEqual({
    code: 'case_cancelled_by_clinic',
    params: { number: labCase.number, partnerName: 'Nile Smile Clinic' },
  });
});

it('returns 409 for a new comment', async () => {
  const response = await lab.post(`${casePath}/comments`, { text: 'For Mona' });

  expect(response.body.code).toBe('case_patient_deleted');
});

it('erases the stored response of a comment', async () => {
  const rows = await queryDatabase(
    'SELECT response_body FROM idempotency_keys WHERE user_id = $1',
    [lab.user.id],
  );

  expect(rows).toEqual([{ response_body: null }]);
});
