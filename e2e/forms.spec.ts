import { createOrganisation } from './support/api';
import { createPatient } from './support/clinicRecords';
import { openSuppliers } from './support/labCases';
import { expect, test } from './support/test';

test.use({ viewport: { width: 360, height: 560 } });

test.beforeEach(async ({ app }) => {
  const clinic = await createOrganisation();
  await createPatient(clinic);
  await openSuppliers(app, clinic);
  await app.pressButton('Send a case');
  await app.selectPatient('Mona Hassan');
});

test('saving scrolls up to an invalid picker', async ({ app }) => {
  const labPicker = app.getControl('button', 'Dental lab: Choose');
  await app.getControl('button', 'Add files').scrollIntoViewIfNeeded();
  await expect(labPicker).not.toBeInViewport();

  await app.pressButton('Send');

  await expect(labPicker).toBeInViewport({ ratio: 1 });
});

test('saving scrolls down to an invalid field', async ({ app }) => {
  const instructionsField = app.getControl('textbox', 'Instructions');
  await app.getControl('checkbox', 'The lab is not on Cuspline').click();
  await app.fillField('Lab name', 'El Amal Lab');
  await app.getText('Mona Hassan').scrollIntoViewIfNeeded();
  await expect(instructionsField).not.toBeInViewport();

  await app.pressButton('Save');

  await expect(instructionsField).toBeInViewport();
});
