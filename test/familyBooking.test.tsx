import { screen } from '@testing-library/react-native';
import { PATIENT_WORKSPACE_ID } from '../src/shared/redux/sessionSlice';
import { buildAccount } from './support/fixtures/accounts';
import {
  dependant,
  myAppointment,
  myBookingRequest,
  patientClinic,
} from './support/fixtures/patientView';
import {
  dispatchEvent,
  fillField,
  pickDateTime,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

function setItems(operationId, ...items) {
  server.setResponse(operationId, { items, nextCursor: null });
}

function renderPatientView() {
  return renderSignedInApp({
    account: buildAccount(),
    workspaceId: PATIENT_WORKSPACE_ID,
  });
}

async function openMyRequests(requestFields) {
  server.setResponse('listMyBookingRequests', ({ query }) => ({
    items: query.status
      ? []
      : [{ ...myBookingRequest, allowedActions: [], ...requestFields }],
    nextCursor: null,
  }));
  await renderPatientView();
  await selectTab('More');
  await pressButton('My requests');
}

function findCheckedChild() {
  return screen.findByRole('checkbox', { name: 'Laila', checked: true });
}

beforeEach(() => {
  setItems('listDependants', dependant);
  setItems('listClinicFreeTimes');
});

it('preselects the child when rebooking their cancelled visit', async () => {
  const appointment = {
    ...myAppointment,
    status: 'cancelled',
    dependantId: dependant.id,
    dependantName: dependant.name,
    allowedActions: [],
  };
  setItems('listMyAppointments', appointment);
  server.setResponse('getMyAppointment', appointment);
  await renderPatientView();
  await pressButton(/Laila Hassan/);
  await screen.findByText('Directions');

  await pressButton('Book Again');

  expect(await findCheckedChild()).toBeVisible();
});

it('preselects the child when rebooking their declined request', async () => {
  await openMyRequests({ status: 'declined' });
  await pressButton(/Declined/);

  await pressButton('Request a visit');

  expect(await findCheckedChild()).toBeVisible();
});

it('shows the booked time of an accepted request', async () => {
  await openMyRequests({
    status: 'confirmed',
    bookedStart: '2027-02-06T13:00:00.000Z',
  });

  expect(await screen.findByText('Sat 6 Feb, 15:00 · Toothache')).toBeVisible();
});

it('asks to move a visit', async () => {
  setItems('listMyAppointments', myAppointment);
  server.setResponse('createMoveRequest', myBookingRequest);
  await renderPatientView();
  await pressButton('Ask to move');
  await pickDateTime('Preferred date', '2027-02-05');

  await pressButton('Send request');

  expect(await waitForRequestBody('createMoveRequest')).toEqual({
    preferredDate: '2027-02-05',
    preferredStart: null,
    version: 1,
  });
});

describe("a parent's filled form", () => {
  beforeEach(async () => {
    setItems('listRebookableClinics', patientClinic);
    server.setResponse('getBookableClinic', {
      ...patientClinic,
      isFirstVisit: false,
      dentists: [{ userId: 'user-3', displayName: 'Dr. Salma Nour' }],
    });
    server.setResponse('createBookingRequest', myBookingRequest);
    await renderPatientView();
    await selectTab('Book Again');
    await fillField('Reason', 'Check-up');
    await pickDateTime('Preferred date', '2027-02-03');
  });

  it('is not sent until someone is chosen', async () => {
    await pressButton('Send request');

    expect(
      await screen.findByText('Choose who the visit is for.'),
    ).toBeVisible();
  });

  it('sends the chosen dentist', async () => {
    await dispatchEvent(await screen.findByText('Laila'), 'press');
    await dispatchEvent(await screen.findByText('Dr. Salma'), 'press');

    await pressButton('Send request');

    expect(await waitForRequestBody('createBookingRequest')).toMatchObject({
      dependantId: dependant.id,
      dentistUserId: 'user-3',
    });
  });
});

it("names the record of a child's code, and adds the child to the family", async () => {
  server.setResponse('previewPatientLink', {
    patientName: 'Omar Ahmed Hassan',
    clinicName: patientClinic.name,
    hasUserName: false,
    dependantId: null,
  });
  server.setFailure('createPatientLink', { status: 500 });
  await renderPatientView();
  await pressButton('Enter a clinic code');
  await fillField('Code from the clinic', 'ABCDE-FGHIJ');
  await pickDateTime("Patient's birth date", '2014-06-01');
  await pressButton('Continue');
  await screen.findByText('Omar Ahmed Hassan');

  await dispatchEvent(screen.getByText('Son'), 'press');
  await pressButton('Link to clinic');

  expect(await waitForRequestBody('createPatientLink')).toEqual({
    code: 'ABCDE-FGHIJ',
    birthDate: '2014-06-01',
    relation: 'son',
  });
});
