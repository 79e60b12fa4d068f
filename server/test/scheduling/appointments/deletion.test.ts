import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestAppointment } from '../../support/clinicRecords.js';
import {
  listPatientAuditEntries,
  putVisitNote,
} from '../../support/patientRecords.js';

let clinic;
let frontDesk;
let appointment;
let path;

beforeEach(async () => {
  clinic = await createTestClinic();
  frontDesk = await addTestMember(clinic, 'frontdesk');
  appointment = await createTestAppointment(clinic);
  path = `/appointments/${appointment.id}`;
});

function saveNote() {
  return readBody(putVisitNote(clinic, appointment, 'Deep caries on 36.'));
}

async function saveAndRemoveNote() {
  await saveNote();
  await readBody(putVisitNote(frontDesk, appointment, '', 1));
}

async function changeStatuses(...statuses) {
  for (const status of statuses) {
    await readBody(frontDesk.patch(path, { status }));
  }
}

async function getLatestAuditEntry() {
  const [entry] = await listPatientAuditEntries(clinic, {
    id: appointment.patientId,
  });
  return entry;
}

it('lets the front desk delete a plain booking', async () => {
  expect((await frontDesk.delete(path)).status).toBe(204);
});

it('audits the removal of a note', async () => {
  await saveAndRemoveNote();

  expect(await getLatestAuditEntry()).toMatchObject({
    action: 'visit_note_removed',
    actorUserId: frontDesk.user.id,
  });
});

describe.each([
  ['has a note', saveNote],
  ['had a note', saveAndRemoveNote],
  ['is attended', () => changeStatuses('attended')],
  [
    'was attended and then reopened',
    () => changeStatuses('attended', 'confirmed'),
  ],
  [
    'was attended, reopened and cancelled',
    () => changeStatuses('attended', 'confirmed', 'cancelled'),
  ],
])('a visit that %s', (_name, arrangeVisit) => {
  beforeEach(async () => {
    await arrangeVisit();
  });

  it('cannot be deleted by the front desk', async () => {
    expect((await frontDesk.delete(path)).status).toBe(403);
  });

  it('does not offer the front desk to delete it', async () => {
    const { allowedActions } = await readBody(frontDesk.get(path));

    expect(allowedActions).not.toContain('delete');
  });

  it('is audited when an owner deletes it', async () => {
    await readBody(clinic.delete(path));

    expect(await getLatestAuditEntry()).toMatchObject({
      action: 'visit_deleted',
      actorUserId: clinic.user.id,
    });
  });
});
