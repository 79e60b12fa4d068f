import { beforeEach, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import {
  BIRTH_DATE,
  createLinkablePatient,
  createLinkCode,
  createTestDependant,
  listItems,
  postLink,
} from '../../support/patientView.js';

const RECORD_NAME = 'Omar Ahmed Hassan';

let code;
let mother;

beforeEach(async () => {
  const clinic = await createTestClinic();
  code = await createLinkCode(
    clinic,
    await createLinkablePatient(clinic, { name: RECORD_NAME }),
  );
  mother = await signInUser({ displayName: 'Mona Hassan' });
});

function postPreview(fields = {}, user = mother) {
  return user.post('/me/patient-links/preview', {
    code,
    birthDate: BIRTH_DATE,
    ...fields,
  });
}

it('names the record and links nothing', async () => {
  expect(await readBody(postPreview())).toEqual({
    patientName: RECORD_NAME,
    clinicName: 'Nile Smile Clinic',
    hasUserName: false,
    dependantId: null,
  });
  expect(await listItems(mother, '/me/patient-links')).toEqual([]);
});

it.each([{ code: 'AAAAAAAAAA' }, { birthDate: '2000-01-01' }])(
  'names nobody for %j',
  async fields => {
    const response = await postPreview(fields);

    expect(response.status).toBe(422);
    expect(response.text).not.toMatch(/Omar|Nile/);
  },
);

it('invalidates the code after five wrong birth dates', async () => {
  await sendConcurrently(5, () => postPreview({ birthDate: '2000-01-01' }));

  expect((await postPreview()).body.errors).toEqual([
    { field: 'code', code: 'wrong_link_code' },
  ]);
});

it("recognises the user's own name", async () => {
  const omar = await signInUser({ displayName: 'Omar Hassan' });

  expect((await postPreview({}, omar)).body.hasUserName).toBe(true);
});

it('recognises the dependant and not their twin', async () => {
  await createTestDependant(mother, {
    name: 'Ali Hassan',
    birthDate: BIRTH_DATE,
  });
  const omar = await createTestDependant(mother, {
    name: 'Omar Hassan',
    birthDate: BIRTH_DATE,
  });

  expect((await postPreview()).body.dependantId).toBe(omar.id);
});

it("adds the record's patient to the family when the link gives a relation", async () => {
  const { dependantId } = await readBody(
    postLink(mother, code, { relation: 'son' }),
  );

  expect(await listItems(mother, '/me/dependants')).toMatchObject([
    {
      id: dependantId,
      name: RECORD_NAME,
      birthDate: BIRTH_DATE,
      relation: 'son',
    },
  ]);
});
