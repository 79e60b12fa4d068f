import { beforeEach, expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createListedOrganisation,
  unpublishAllOrganisations,
} from '../../support/explore.js';
import { listItems } from '../../support/patientView.js';
import {
  buildShift,
  createTestDaysOff,
  setClinicHours,
} from '../../support/workingHours.js';

const viewer = await signInUser();

let clinic;

beforeEach(async () => {
  await unpublishAllOrganisations();
  clinic = await createListedOrganisation('Nile Smile');
});

async function getIsOpen() {
  const [listing] = await listItems(viewer, '/explore/organisations');
  return listing.isOpen;
}

it('publishes no hours until someone saves them', async () => {
  expect(
    await readBody(viewer.get(`/explore/organisations/${clinic.id}`)),
  ).toMatchObject({ shifts: [], isOpen: null });
});

it.each([
  [buildShift('09:00', '17:00'), true],
  [buildShift('07:00', '09:00'), false],
  [buildShift('22:00', '10:00', 7), true],
])(
  'reports the shift %j on Monday at 09:00 as isOpen %s',
  async (shift, expected) => {
    await setClinicHours(clinic, shift);

    expect(await getIsOpen()).toBe(expected);
  },
);

it("is closed on the clinic's day off", async () => {
  await setClinicHours(clinic, buildShift('09:00', '17:00'));
  await createTestDaysOff(clinic);

  expect(await getIsOpen()).toBe(false);
});
