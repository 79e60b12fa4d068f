import { fireEvent, screen } from '@testing-library/react-native';
import { patient } from './support/fixtures/patients';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function openPatients() {
  await renderSignedInApp();
  await selectTab('Patients');
}

it('loads the next page at the end of the list', async () => {
  server.setResponse('listPatients', ({ query }) =>
    query.cursor
      ? {
          items: [{ ...patient, id: 'patient-2', name: 'Omar Saleh' }],
          nextCursor: null,
        }
      : { items: [patient], nextCursor: 'cursor-1' },
  );
  await openPatients();

  fireEvent(await screen.findByText(/File 1001/), 'endReached');

  expect(await screen.findByText('Omar Saleh')).toBeVisible();
});

describe('a new patient', () => {
  beforeEach(async () => {
    server.setResponse('listPatientDuplicates', {
      items: [patient],
      nextCursor: null,
    });
    await openPatients();
    await pressButton('New patient');
    await fillField('Full name', 'mona hassan');
  });

  it('is not saved while a likely duplicate is offered', async () => {
    await pressButton('Add patient');

    expect(
      await screen.findByText(/^This patient may already have a file/),
    ).toBeVisible();
    expect(server.getRequests('createPatient')).toEqual([]);
  });

  it('can be added despite a likely duplicate', async () => {
    await pressButton('Add patient');

    await pressButton('Add as a new patient');

    expect(await screen.findByText('Patient added')).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});
