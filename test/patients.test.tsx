import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as patientRowModule from '../src/components/Patient/PatientRow';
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

it('does not render the rows again while a search is typed', async () => {
  const rowSpy = jest.spyOn(patientRowModule, 'PatientRow');
  await openPatients();
  await screen.findByText(/File 1001/);
  const renderCount = rowSpy.mock.calls.length;
  server.setFailure('listPatients', 'timeout');

  await fillField('Name, phone or file no.', 'm');
  await fillField('Name, phone or file no.', 'mo');
  await waitFor(() =>
    expect(server.getRequests('listPatients').at(-1).query.query).toBe('mo'),
  );

  expect(renderCount).toBeGreaterThan(0);
  expect(rowSpy).toHaveBeenCalledTimes(renderCount);
});

it('starts a new patient from the search text', async () => {
  await openPatients();
  server.setResponse('listPatients', { items: [], nextCursor: null });
  await fillField('Name, phone or file no.', 'Rana Adel');
  await screen.findByText('No patient matches your search.');

  await pressButton('New patient');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
    'Rana Adel',
  );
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

  it('is checked again after its phone number changes', async () => {
    await pressButton('Add patient');
    await screen.findByText(/^This patient may already have a file/);

    await fillField('Phone', '01001234567');
    await pressButton('Add patient');

    await waitFor(() =>
      expect(server.getRequests('listPatientDuplicates')).toHaveLength(2),
    );
  });

  it('asks before discarding typed text', async () => {
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('the form for a new patient', () => {
  beforeEach(async () => {
    await openPatients();
    await pressButton('New patient');
    await screen.findByDisplayValue('1002');
  });

  it('saves the proposed file number, an age and the details', async () => {
    await fillField('Full name', 'Rana Adel');
    await fillField('Or age', '٥٨');
    await pressButton('More details');
    await fillField('Address', '9 Nile Street');

    await pressButton('Add patient');

    await screen.findByText('Patient added');
    expect(server.getRequests('createPatient')[0].body).toMatchObject({
      fileNumber: '1002',
      age: 58,
      birthDate: null,
      sex: null,
      address: '9 Nile Street',
    });
  });

  it('closes without a question when it holds only the proposed file number', async () => {
    await pressButton('Close');

    await waitFor(() =>
      expect(screen.queryByLabelText('Full name')).not.toBeOnTheScreen(),
    );
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});
