import { createOrganisation } from './support/api';
import { createAppointment, getCairoInstant } from './support/clinicRecords';
import { expect, test } from './support/test';

async function openFollowUps(app, visitDayOffset) {
  const clinic = await createOrganisation();
  await createAppointment(clinic, {
    start: getCairoInstant(visitDayOffset, '10:00'),
  });
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Follow-ups');
}

test("records a phone confirmation of tomorrow's visit", async ({ app }) => {
  await openFollowUps(app, 1);

  await app.pressButton('More actions');
  await app.pressButton('Will attend');

  await expect(app.getText(/^No unconfirmed visits/)).toBeVisible();
});

test('moves a recalled patient to the contacted list', async ({ app }) => {
  await openFollowUps(app, -200);
  await app.selectTab('Due for recall');

  await app.pressButton('More actions');
  await app.pressButton('Contacted');
  await expect(app.getText(/^Nobody is due/)).toBeVisible();
  await app.selectChip('Contacted');

  await expect(
    app.getControl('button', /^Mona Hassan Last visit/),
  ).toBeVisible();
});
