import { readFile } from 'node:fs/promises';
import { createOrganisation } from './support/api';
import { createPatient, getCairoDate } from './support/clinicRecords';
import { chooseFile } from './support/files';
import { createStore } from './support/storeRecords';
import { expect, test } from './support/test';

async function openMoreEntry(app, { user }, title) {
  await app.signIn(user);
  await app.selectTab('More');
  await app.pressButton(title);
}

function chooseList(app, lines) {
  return chooseFile(app.page, {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  });
}

test('a clinic imports a patient list and books one of its patients', async ({
  app,
}) => {
  await openMoreEntry(app, await createOrganisation(), 'Import patients');

  await chooseList(app, [
    'Name;Mobile',
    'Mona Hassan;1001234567',
    'Omar Saleh;',
  ]);
  await app.pressButton('Import 2 patients');
  await app.pressButton('See patients');
  await app.selectTab('Schedule');
  await app.pickDateTime('Go to date', getCairoDate(1));
  await app.pressButton('Book Dr. Karim Adel at 11:00');
  await app.selectPatient('Mona Hassan');
  await app.pressButton('Save');

  await expect(
    app.getControl('button', /^Mona Hassan · 11:00 – 11:30/),
  ).toBeVisible();
});

test('a store imports a Windows-1252 product list after choosing its encoding', async ({
  app,
}) => {
  await openMoreEntry(app, await createStore(), 'Import products');

  await chooseList(app, [
    'Référence;Désignation;Prix',
    '0042;Compresses stériles;95,50',
  ]);
  await app.pressButton(/Windows-1252/);
  await app.pressButton('Import 1 product');
  await app.pressButton('See products');

  await expect(app.getControl('button', /^Compresses stériles/)).toBeVisible();
});

test('an owner exports the clinic', async ({ app }) => {
  const clinic = await createOrganisation();
  await createPatient(clinic);
  await openMoreEntry(app, clinic, 'Export everything');
  const download = app.page.waitForEvent('download');

  await app.pressButton('Export and share');

  expect(await readFile(await (await download).path(), 'latin1')).toContain(
    'patients.csv',
  );
});
