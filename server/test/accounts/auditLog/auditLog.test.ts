import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  generatePhoneNumber,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
} from '../../support/patientView.js';
import { clock, queryDatabase } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

async function listEntries(query = {}) {
  const { items } = await readBody(clinic.get('/audit-log', query));
  return items;
}

function readHealthFile(patient) {
  return readBody(clinic.get(`/patients/${patient.id}/health-file`));
}

describe('membership changes', () => {
  it('records who invited and who joined, newest first', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    expect(await listEntries()).toMatchObject([
      {
        action: 'member_joined',
        actorUserId: dentist.user.id,
        newRole: 'dentist',
      },
      {
        action: 'member_invited',
        actorUserId: clinic.user.id,
        newRole: 'dentist',
      },
    ]);
  });

  it('records a revoked invitation', async () => {
    const invitation = await readBody(
      clinic.post('/invitations', {
        destination: generatePhoneNumber(),
        role: 'staff',
      }),
    );

    await clinic.delete(`/invitations/${invitation.id}`);

    const [entry] = await listEntries();
    expect(entry).toMatchObject({
      action: 'invitation_revoked',
      oldRole: 'staff',
    });
  });

  it('records the old and the new role', async () => {
    const member = await addTestMember(clinic, 'staff');

    await clinic.patch(`/members/${member.user.id}`, { role: 'frontdesk' });

    const [entry] = await listEntries();
    expect(entry).toMatchObject({
      action: 'member_changed',
      memberName: 'Dr. Salma Nour',
      oldRole: 'staff',
      newRole: 'frontdesk',
    });
  });

  it('records nothing when a save changes nothing', async () => {
    await readBody(
      clinic.patch(`/members/${clinic.user.id}`, { role: 'owner' }),
    );

    expect(await listEntries()).toEqual([]);
  });

  it('records a removal', async () => {
    const member = await addTestMember(clinic, 'staff');

    await clinic.delete(`/members/${member.user.id}`);

    const [entry] = await listEntries();
    expect(entry).toMatchObject({
      action: 'member_removed',
      actorUserId: clinic.user.id,
      memberName: 'Dr. Salma Nour',
    });
  });

  it('records that a member left', async () => {
    const member = await addTestMember(clinic, 'staff');

    await member.post('/leave');

    const [entry] = await listEntries();
    expect(entry).toMatchObject({
      action: 'member_left',
      actorUserId: member.user.id,
    });
  });
});

describe('reading', () => {
  it('returns 403 to the front desk', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await frontDesk.get('/audit-log');

    expect(response.status).toBe(403);
  });

  it('pages through one category', async () => {
    await addTestMember(clinic, 'staff');
    await readHealthFile(await createTestPatient(clinic));
    const { nextCursor } = await readBody(
      clinic.get('/audit-log', { category: 'team', limit: 1 }),
    );

    const entries = await listEntries({ category: 'team', cursor: nextCursor });

    expect(entries).toMatchObject([{ action: 'member_invited' }]);
  });

  it.each([
    [9, 1],
    [10, 2],
  ])(
    'records two reads of a health file, %i minutes apart, in %i entries',
    async (minutes, expectedCount) => {
      const patient = await createTestPatient(clinic);
      await readHealthFile(patient);
      clock.advanceTime({ minutes });

      await readHealthFile(patient);

      expect(await listEntries()).toHaveLength(expectedCount);
    },
  );

  it("keeps a deleted patient's entries without the name", async () => {
    const patient = await createTestPatient(clinic);
    await readHealthFile(patient);

    await clinic.delete(`/patients/${patient.id}`);

    expect(await listEntries()).toMatchObject([
      { action: 'patient_deleted', patientName: null },
      { action: 'health_file_read', patientId: patient.id, patientName: null },
    ]);
  });

  it("names the team member but not a deleted patient's own account", async () => {
    const patient = await createLinkablePatient(clinic);
    await linkOwnAccount(clinic, patient);

    await clinic.delete(`/patients/${patient.id}`);

    expect(await listEntries()).toMatchObject([
      { action: 'patient_deleted', actorName: 'Dr. Karim Adel' },
      { action: 'account_linked', actorName: null, memberName: null },
    ]);
  });
});

describe('the database', () => {
  it.each([
    "UPDATE audit_entries SET action = 'member_left'",
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
  ])('rejects %s', async statement => {
    await addTestMember(clinic, 'staff');

    await expect(queryDatabase(statement)).rejects.toThrow('append-only');
  });

  it('allows deleting the entries of an organisation that has no members left', async () => {
    await addTestMember(clinic, 'staff');
    await queryDatabase('DELETE FROM memberships WHERE organisation_id = $1', [
      clinic.id,
    ]);

    const deletedRows = await queryDatabase(
      'DELETE FROM audit_entries WHERE organisation_id = $1 RETURNING id',
      [clinic.id],
    );

    expect(deletedRows).toHaveLength(2);
  });
});
