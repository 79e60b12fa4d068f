import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { expect, it } from 'vitest';
import { createAccessLoader } from '../../src/http/sessionAccess.js';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import { dependencies } from '../support/server.js';

function buildAccessKey(member, organisationId) {
  return { sessionId: jwt.decode(member.user.token).jti, organisationId };
}

it('gives each key of one batch its own user and role', async () => {
  const clinic = await createTestClinic();
  const staff = await addTestMember(clinic, 'staff');
  const otherClinic = await createTestClinic();

  const results = await createAccessLoader(dependencies.pool).loadMany([
    buildAccessKey(staff, clinic.id),
    { sessionId: randomUUID(), organisationId: clinic.id },
    buildAccessKey(otherClinic, clinic.id),
    buildAccessKey(clinic, null),
    buildAccessKey(clinic, clinic.id),
  ]);

  expect(results).toMatchObject([
    { userId: staff.user.id, role: 'staff' },
    { userId: null, role: null },
    { userId: otherClinic.user.id, role: null, organisation: null },
    { userId: clinic.user.id, role: null },
    { userId: clinic.user.id, role: 'owner' },
  ]);
});
