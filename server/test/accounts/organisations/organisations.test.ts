import { expect, it } from 'vitest';
import {
  addTestMember,
  createTestOrganisation,
  ORGANISATION_FIELDS,
  signInUser,
} from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';

const NON_ADMINISTRATIVE_PERMISSIONS = [
  'records.read',
  'records.write',
  'money.manage',
  'operations.manage',
];

it.each(['clinic', 'lab', 'imaging', 'store', 'academy'])(
  'makes the creator the owner of a %s',
  async type => {
    const organisation = await createTestOrganisation({ type });

    const { memberships } = await readBody(organisation.user.get('/me'));

    expect(memberships).toMatchObject([
      {
        role: 'owner',
        treatsPatients: type === 'clinic',
        organisation: { type },
      },
    ]);
  },
);

it.each([
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', 'AET'],
  ['timeZone', 'SystemV/EST5'],
  ['currency', 'ZZZ'],
  ['country', 'ZZ'],
  ['phone', '12'],
])('returns 422 for the %s %s', async (field, value) => {
  const user = await signInUser();

  const response = await user.post('/organisations', {
    ...ORGANISATION_FIELDS,
    [field]: value,
  });

  expect(response.body.errors).toMatchObject([{ field }]);
});

it('returns 422 for a latitude without a longitude', async () => {
  const user = await signInUser();

  const response = await user.post('/organisations', {
    ...ORGANISATION_FIELDS,
    lat: 30,
  });

  expect(response.body.errors).toEqual([{ field: 'lng', code: 'required' }]);
});

it.each([
  [
    'clinic',
    'owner',
    [...NON_ADMINISTRATIVE_PERMISSIONS, 'organisation.administer'],
  ],
  ['clinic', 'frontdesk', NON_ADMINISTRATIVE_PERMISSIONS],
  ['clinic', 'dentist', ['records.read', 'records.write']],
  ['clinic', 'staff', ['records.read']],
  ['store', 'staff', NON_ADMINISTRATIVE_PERMISSIONS],
])(
  'sends the permissions of a %s %s with the account',
  async (type, role, expectedPermissions) => {
    const member = await addTestMember(
      await createTestOrganisation({ type }),
      role,
    );

    const { memberships } = await readBody(member.user.get('/me'));

    expect(memberships[0].permissions).toEqual(expectedPermissions);
  },
);

it.each([
  ['staff', 'post', '/patients'],
  ['dentist', 'get', '/invoices'],
  ['frontdesk', 'get', '/invitations'],
])('returns 403 to a clinic %s for %s %s', async (role, method, path) => {
  const member = await addTestMember(
    await createTestOrganisation({ type: 'clinic' }),
    role,
  );

  const response = await member[method](path);

  expect(response.status).toBe(403);
});

it('limits a user to 50 organisations', async () => {
  const user = await signInUser();
  const postOrganisation = () =>
    user.post('/organisations', ORGANISATION_FIELDS);
  for (let count = 0; count < 49; count += 1) {
    await readBody(postOrganisation());
  }

  const responses = await sendConcurrently(2, postOrganisation);

  expect(responses.filter(response => !response.ok)).toMatchObject([
    { body: { code: 'organisation_limit_reached', params: { limit: 50 } } },
  ]);
});
