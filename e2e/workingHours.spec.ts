import { createOrganisation } from './support/api';
import {
  createAppointment,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import { expect, test } from './support/test';

async function openWorkingHours(app, organisation) {
  await app.signIn(organisation.user);
  await app.selectTab('More');
  await app.pressButton('Working hours');
}

async function listSlotsTomorrow(clinic) {
  const { items } = await clinic.get(
    `/available-slots?date=${getCairoDate(1)}`,
  );
  return items;
}

test('gives every open day a split shift that ends past midnight', async ({
  app,
}) => {
  await openWorkingHours(app, await createOrganisation({ type: 'lab' }));

  await app.pressButton('Edit hours');
  await app.getControl('switch', 'Friday').click();
  await app.pressButton('Add shift');
  await app.pickDateTime('Thursday until', '01:00');
  await app.pressButton('Copy to open days');
  await app.pressButton('Save');

  await expect(app.page.getByText('09:00 – 17:00 18:00 – 01:00')).toHaveCount(
    6,
  );
});

test('refuses overlapping shifts', async ({ app }) => {
  await openWorkingHours(app, await createOrganisation());

  await app.pressButton('Edit hours');
  await app.pressButton('Add shift');
  await app.pickDateTime('Friday from', '16:00');
  await app.pressButton('Save');

  await expect(app.getText(/^Two shifts overlap/)).toBeVisible();
});

test("offers times within a dentist's own hours", async ({ app }) => {
  const clinic = await createOrganisation();
  await openWorkingHours(app, clinic);

  await app.pressButton(/^Dr. Karim Adel/);
  await app.pressButton('Set own hours');
  await app.pickDateTime('Friday from', '14:00');
  await app.pressButton('Copy to open days');
  await app.pressButton('Save');

  await expect(app.getText('Own hours')).toBeVisible();
  const [firstSlot] = await listSlotsTomorrow(clinic);
  expect(firstSlot.start).toBe(getCairoInstant(1, '14:00'));
});

test('warns of the appointments on a new day off', async ({ app }) => {
  const clinic = await createOrganisation();
  await createAppointment(clinic);
  await openWorkingHours(app, clinic);

  await app.pressButton('Add days off');
  await app.pickDateTime('First day', getCairoDate(1));
  await app.pressButton('Save');

  await expect(app.getText('1 booked')).toBeVisible();
});

test('deletes a day off', async ({ app }) => {
  const clinic = await createOrganisation();
  const date = getCairoDate(1);
  await clinic.post('/days-off', {
    dentistUserId: null,
    startDate: date,
    endDate: date,
    note: 'Holiday',
  });
  await openWorkingHours(app, clinic);

  await app.pressButton(/Holiday/);
  await app.pressButton('Delete days off');
  await app.confirmDialog('Delete');

  await expect(app.getText(/^None planned/)).toBeVisible();
});

test('shades the time before opening and after closing', async ({ app }) => {
  await app.signIn((await createOrganisation()).user);

  await app.selectTab('Schedule');

  await expect(app.page.getByLabel('Outside working hours')).toHaveCount(2);
});
