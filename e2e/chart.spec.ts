import { createOrganisation } from './support/api';
import { createLabCase, createPartner } from './support/labCases';
import { createLinkedUser, signInAsPatient } from './support/patientView';
import { expect, test } from './support/test';

let clinic;
let patientUser;
let patientPath;

test.beforeEach(async () => {
  clinic = await createOrganisation();
  patientUser = await createLinkedUser(clinic);
  patientPath = `/patients/${patientUser.patientId}`;
});

async function openPatientTab(app, tabName) {
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await app.selectTab(tabName);
}

function pressTooth(app, tooth) {
  return app.pressButton(new RegExp(`^Tooth ${tooth} · `));
}

async function createFillings() {
  const { items } = await clinic.post(`${patientPath}/plan-items/batch`, {
    items: [
      { tooth: 16, procedure: 'Filling', price: '600' },
      { tooth: 24, procedure: 'Filling', price: '400' },
    ],
  });
  return items;
}

test('plans five items in 11 taps', async ({ app }) => {
  const work = [
    { procedure: 'Root canal', mark: 'root_filling', teeth: [36] },
    { procedure: 'Filling', mark: 'filling', teeth: [16, 24] },
    { procedure: 'Crown', mark: 'crown', teeth: [47] },
    { procedure: 'Extraction', mark: 'extraction', teeth: [48] },
  ];
  for (const { procedure, mark } of work) {
    await clinic.post('/price-list-items', { procedure, mark, price: '900' });
  }
  await openPatientTab(app, 'Plans');

  const tapCount = await app.countTaps(async () => {
    await app.pressButton('Add work');
    for (const { procedure, teeth } of work) {
      await app.selectChip(procedure);
      for (const tooth of teeth) {
        await pressTooth(app, tooth);
      }
    }
    await app.pressButton('Save 5 items');
    await expect(app.getText('Added to the plan')).toBeVisible();
  });

  const { items } = await clinic.get(`${patientPath}/plan-items`);
  expect(items.map(({ tooth, mark }) => `${tooth} ${mark}`)).toEqual([
    '36 root_filling',
    '16 filling',
    '24 filling',
    '47 crown',
    '48 extraction',
  ]);
  expect(tapCount).toBe(11);
});

test("sends an item to the clinic's usual lab in 2 taps", async ({ app }) => {
  await createLabCase(clinic, await createPartner(), {
    patientId: patientUser.patientId,
  });
  await clinic.post(`${patientPath}/plan-items`, {
    tooth: 47,
    procedure: 'Zirconia crown',
    mark: 'crown',
    price: '4000',
  });
  await openPatientTab(app, 'Plans');

  await app.pressButton('Send to a lab');
  await app.pressButton('Send');

  await expect
    .poll(() => clinic.get(`${patientPath}/plan-items`))
    .toMatchObject({ items: [{ labCase: { status: 'received' } }] });
  const { items } = await clinic.get('/lab-cases');
  expect(items[0]).toMatchObject({
    teeth: [47],
    dentistUserId: clinic.user.id,
  });
});

test('marks an existing filling with its surface', async ({ app }) => {
  await openPatientTab(app, 'Plans');

  await app.pressButton('Mark existing');
  await app.selectChip('Filling');
  await pressTooth(app, 36);
  await app.getControl('checkbox', 'Surfaces of 36: Occlusal').click();
  await app.pressButton('Save');

  await expect(app.getControl('button', /^36 Filling O · /)).toBeVisible();
});

test('invoices items of 600 and 400 at 540 and 360 after an estimate with 100 off', async ({
  app,
}) => {
  await createFillings();
  await openPatientTab(app, 'Plans');

  await app.pressButton('New estimate');
  await app.selectTab('Amount');
  await app.fillField('Discount', '100');
  await app.pressButton('Save');
  await app.pressButton('Mark accepted');
  await expect(app.getText(/−60/)).toBeVisible();
  await app.getControl('checkbox', 'Filling · Tooth 16').click();
  await app.getControl('checkbox', 'Filling · Tooth 24').click();
  await app.pressButton('Invoice 2 items');

  await expect(app.getText(/1 × .?540/)).toBeVisible();
  await expect(app.getText(/1 × .?360/)).toBeVisible();
});

test('lets a linked patient share their estimate', async ({ app }) => {
  const items = await createFillings();
  await clinic.post(`${patientPath}/estimates`, {
    planItemIds: items.map(item => item.id),
  });
  await signInAsPatient(app, patientUser);
  await app.selectTab('More');
  await app.pressButton('My records');
  await app.pressButton(/^Mona Hassan/);

  await app.pressButton('Share estimate');

  expect(await app.captureSharedFileName('English')).toMatch(
    /^estimate-.*\.pdf$/,
  );
});

test.describe('a consent that a guardian has signed on the screen', () => {
  test.beforeEach(async ({ app }) => {
    await openPatientTab(app, 'Health File');
    await app.pressButton('Take consent');
    await app.pressButton('Write a form');
    await app.fillField('Title', 'Sample form');
    await app.fillField('Text', 'Sample text.');
    await app.pressButton('Save');
    await app.pressButton(/^Sample form/);
    await app.selectChip('Guardian');
    await app.fillField("Guardian's name", 'Hoda Kamel');
    const pad = app.getControl('img', 'Signature');
    await pad.hover({ position: { x: 40, y: 100 } });
    const { x, y } = await pad.boundingBox();
    await app.page.mouse.down();
    await app.page.mouse.move(x + 200, y + 40, { steps: 12 });
    await app.page.mouse.up();
  });

  test('is kept as a PDF in the health file', async ({ app }) => {
    await app.pressButton('Save signed consent');
    await app.pressButton(/^Sample form Hoda Kamel/);

    expect(await app.captureSharedFileName('Share PDF')).toMatch(
      /^consent-.*\.pdf$/,
    );
  });

  test('needs a new signature when a colleague edits its text', async ({
    app,
  }) => {
    const { items } = await clinic.get('/consent-templates');
    await clinic.patch(`/consent-templates/${items[0].id}`, {
      text: 'New text.',
    });
    await expect(app.getText(/has just changed this text/)).toBeVisible();

    await app.pressButton('Save signed consent');

    await expect(app.getText('Sign in the box.')).toBeVisible();
  });
});
