import { createOrganisation } from './support/api';
import { chooseFile } from './support/files';
import {
  createLabCase,
  createPartner,
  createReferral,
  openSuppliers,
} from './support/labCases';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

test("shows the clinic a lab's comment as it is sent", async ({
  app,
  openApp,
}) => {
  const lab = await createPartner();
  await createLabCase(clinic, lab);
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);
  const labApp = await openApp();
  await labApp.signIn(lab.user);
  await labApp.pressButton(/Zirconia crown/);

  await labApp.pressButton('Add a comment');
  await labApp.fillField('Comment', 'Which shade?');
  await labApp.pressButton('Send');

  await expect(app.getText('Which shade?')).toBeVisible();
});

test("saves an imaging centre's result to the health file", async ({
  app,
  openApp,
}) => {
  const centre = await createPartner({
    type: 'imaging',
    name: 'Horus Imaging',
  });
  const { patientId } = await createReferral(clinic, centre);
  const centreApp = await openApp();
  await centreApp.signIn(centre.user);
  await centreApp.pressButton(/Panoramic X-ray/);
  await centreApp.pressButton('Add results');
  await chooseFile(centreApp.page);
  await openSuppliers(app, clinic);
  await app.pressButton(/Panoramic X-ray/);

  await app.pressButton('Save to health file');

  await expect(app.getText("Saved in the patient's health file")).toBeVisible();
  const { files } = await clinic.get(`/patients/${patientId}/health-file`);
  expect(files).toHaveLength(1);
});

test('a failed upload stops showing progress', async ({ app }) => {
  const lab = await createPartner();
  await createLabCase(clinic, lab);
  await app.signIn(lab.user);
  await app.pressButton(/Zirconia crown/);
  await app.pressButton('Add results');
  await app.page.route('**/files', route => route.fulfill({ status: 500 }));

  await chooseFile(app.page);

  await expect(app.getControl('button', 'Retry')).toBeVisible();
  await expect(app.getText('Uploading')).toBeHidden();
  await expect(app.page.getByRole('progressbar')).toBeHidden();
});
