import { screen } from '@testing-library/react-native';
import { patientDetail } from './support/fixtures/patients';
import { appointment } from './support/fixtures/schedule';
import { openPatientDetail } from './support/patientDetail';
import { device, pressButton, server } from './support/renderApp';

it.each([
  ['1800.00', '41 years · Owes EGP 1,800'],
  ['-50.00', '41 years · Credit EGP 50'],
  ['0.00', '41 years · Nothing owed'],
  [null, '41 years'],
])('shows the balance %s as "%s"', async (balance, expectedText) => {
  server.setResponse('getPatient', { ...patientDetail, balance });

  await openPatientDetail();

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  ['Call', 'tel:+201112223334'],
  ['WhatsApp', 'https://wa.me/201112223334?text='],
])('opens the link of the %s button', async (label, expectedUrl) => {
  await openPatientDetail();

  await pressButton(label);

  expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('separates upcoming visits from the history', async () => {
  server.setResponse('listVisits', {
    items: [
      { ...appointment, note: 'Fit the crown.' },
      {
        ...appointment,
        id: 'appointment-2',
        start: '2027-01-04T08:00:00.000Z',
        note: 'Prepared the crown.',
      },
    ],
    nextCursor: null,
  });

  await openPatientDetail();

  const texts = await screen.findAllByText(/^Upcoming$|^History$|the crown/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Upcoming',
    'Fit the crown.',
    'History',
    'Prepared the crown.',
  ]);
});

it('hides the Invoices tab from a dentist', async () => {
  await openPatientDetail('Visits', 'dentist');

  expect(screen.queryByRole('tab', { name: 'Invoices' })).toBeNull();
});

it('hides Delete from the front desk', async () => {
  await openPatientDetail('Visits', 'frontdesk');

  await pressButton('More actions');

  await screen.findByText('Archive patient');
  expect(screen.queryByText('Delete patient')).toBeNull();
});

it('names the booked visits in the confirmation of a deletion', async () => {
  server.setResponse('listVisits', {
    items: [
      {
        ...appointment,
        start: '2027-02-04T08:00:00.000Z',
        reason: 'Filling',
        note: '',
      },
    ],
    nextCursor: null,
  });
  await openPatientDetail();
  await pressButton('More actions');

  await pressButton('Delete patient');

  expect(
    await screen.findByText(/is told:\s+Thu 4 Feb, 10:00 · Filling/),
  ).toBeVisible();
});

it('explains why a patient with invoices cannot be deleted', async () => {
  server.setFailure('deletePatient', {
    status: 409,
    code: 'patient_has_invoices',
  });
  await openPatientDetail();
  await pressButton('More actions');
  await pressButton('Delete patient');

  await pressButton('Delete');

  expect(
    await screen.findByText(/^First void this patient's invoices/),
  ).toBeOnTheScreen();
});

it('hides the name and the actions of a patient whom a colleague deleted', async () => {
  await openPatientDetail();
  for (const operationId of ['updatePatient', 'getPatient']) {
    server.setFailure(operationId, { status: 404, code: 'not_found' });
  }
  await pressButton('More actions');
  await pressButton('Edit patient');

  await pressButton('Save');

  await screen.findByText('This patient has been deleted.');
  expect(screen.queryByRole('heading', { name: 'Mona Hassan' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

describe('a long list of allergies', () => {
  const allergies = Array.from(
    { length: 20 },
    (_, index) => `Substance ${index + 1}`,
  );

  beforeEach(async () => {
    server.setResponse('getPatient', { ...patientDetail, allergies });
    await openPatientDetail();
  });

  it('takes at most three lines above the tabs', () => {
    expect(screen.getByText(/^Allergies: /)).toHaveProp('numberOfLines', 3);
  });

  it('shows the full text on press', async () => {
    await pressButton('See all (20)');

    expect(await screen.findAllByText(/^Substance \d+$/)).toHaveLength(20);
  });
});

it('selects the dentist who is booking', async () => {
  server.setResponse('listMembers', {
    items: [
      {
        userId: 'user-2',
        displayName: 'Dr. Salma',
        role: 'dentist',
        treatsPatients: true,
        isLeaving: false,
        version: 1,
      },
      {
        userId: 'user-1',
        displayName: 'Dr. Karim',
        role: 'dentist',
        treatsPatients: true,
        isLeaving: false,
        version: 1,
      },
    ],
    nextCursor: null,
  });
  await openPatientDetail('Visits', 'dentist');

  await pressButton('Book');

  expect(await screen.findByRole('radio', { name: 'Dr. Karim' })).toBeChecked();
});
