import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import {
  BIRTH_DATE,
  createLinkablePatient,
  createTestDependant,
  linkGuardian,
} from '../../support/patientView.js';

describe('a second dependant', () => {
  let user;
  let laila;

  beforeEach(async () => {
    user = await signInUser();
    laila = await createTestDependant(user);
  });

  it.each([
    ['laila  hassan', 409],
    ['Laila Ahmed Hassan', 409],
    ['Salma Hassan', 201],
  ])('named %s with the same birth date gets %i', async (name, status) => {
    const response = await user.post('/me/dependants', { ...laila, name });

    expect(response.status).toBe(status);
  });

  it('cannot be edited into the first', async () => {
    const twin = await createTestDependant(user, { name: 'Salma Hassan' });

    const response = await user.patch(`/me/dependants/${twin.id}`, {
      name: laila.name,
    });

    expect(response.body.code).toBe('dependant_exists');
  });
});

describe('a linked dependant', () => {
  let guardian;

  beforeEach(async () => {
    const clinic = await createTestClinic();
    guardian = await linkGuardian(
      clinic,
      await createLinkablePatient(clinic, { name: 'Layla Ahmed Hassan' }),
    );
  });

  function patchDependant(changes) {
    return guardian.patch(
      `/me/dependants/${guardian.link.dependantId}`,
      changes,
    );
  }

  it.each([
    ['name', 'Omar Hassan'],
    ['birthDate', '2014-06-01'],
  ])('cannot take the %s %s', async (field, value) => {
    const response = await patchDependant({ [field]: value });

    expect(response.body.errors).toEqual([{ field, code: 'dependant_linked' }]);
  });

  it('can get a longer name and another relation', async () => {
    const response = await patchDependant({
      name: 'Laila Ahmed Hassan',
      relation: 'other',
    });

    expect(response.status).toBe(200);
  });

  it("can take the record's first name and birth date", async () => {
    const response = await patchDependant({
      name: 'Layla Hassan',
      birthDate: BIRTH_DATE,
    });

    expect(response.status).toBe(200);
  });
});
