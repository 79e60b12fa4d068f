import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';

let clinic;
let lab;
let commentPath;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  const labCase = await createTestLabCase(clinic, lab);
  const path = `/lab-cases/${labCase.id}/comments`;
  const { id } = await readBody(clinic.post(path, { text: 'LEFT' }));
  commentPath = `${path}/${id}`;
});

it('notifies the other party of an edited comment', async () => {
  await readBody(clinic.patch(commentPath, { text: 'RIGHT' }));

  expect(await listNotificationCodes(lab.user)).toContain(
    'case_comment_edited',
  );
});

it('sends no notification for an edit that changes nothing', async () => {
  await readBody(clinic.patch(commentPath, { text: 'LEFT' }));

  expect(await listNotificationCodes(lab.user)).not.toContain(
    'case_comment_edited',
  );
});

it('notifies the other party of a deleted comment', async () => {
  await readBody(clinic.delete(commentPath));

  expect(await listNotificationCodes(lab.user)).toContain(
    'case_comment_deleted',
  );
});
