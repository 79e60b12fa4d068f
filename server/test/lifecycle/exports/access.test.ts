import { expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { downloadExport } from '../../support/exports.js';
import { listItems } from '../../support/patientView.js';

it('returns 403 for the front desk', async () => {
  const frontDesk = await addTestMember(await createTestClinic(), 'frontdesk');

  expect((await frontDesk.get('/export')).status).toBe(403);
});

it('is recorded in the audit log', async () => {
  const clinic = await createTestClinic();

  await downloadExport(clinic);

  expect(
    await listItems(clinic, '/audit-log', { category: 'data' }),
  ).toMatchObject([
    { action: 'organisation_exported', actorUserId: clinic.user.id },
  ]);
});
