import { act, screen, waitFor } from '@testing-library/react-native';
import { PATIENT_WORKSPACE_ID } from '../src/shared/redux/sessionSlice';
import { myAppointment } from './support/fixtures/patientView';
import { today, todayVisit } from './support/fixtures/schedule';
import {
  renderSignedInApp,
  selectTab,
  server,
  START_TIME,
} from './support/renderApp';

const ENDING_VISIT = { start: START_TIME, durationMin: 30 };
const VISIT_END = Date.parse('2027-02-01T07:30:00.000Z');
const CAIRO_MIDNIGHT = Date.parse('2027-02-01T22:00:00.000Z');

function advanceClock(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

function setNextAppointment(fields) {
  server.setResponse('getToday', {
    ...today,
    nextAppointment: fields && { ...todayVisit, ...fields },
    laterAppointments: [],
  });
}

describe('10 seconds before a visit ends', () => {
  beforeEach(() => {
    jest.setSystemTime(VISIT_END - 10_000);
    setNextAppointment(ENDING_VISIT);
  });

  it('Today shows the next patient at its end', async () => {
    await renderSignedInApp();
    await screen.findByText('Arrived');
    setNextAppointment({ patientName: 'Laila Hassan' });

    await advanceClock(10_000);

    expect(await screen.findByText('Laila Hassan')).toBeVisible();
  });

  it('Today refetches again when the server still lists the visit after its end', async () => {
    await renderSignedInApp();
    await screen.findByText('Arrived');
    setNextAppointment({ ...ENDING_VISIT, patientName: 'Mona H. Ali' });
    await advanceClock(10_000);
    await screen.findByText('Mona H. Ali');

    await advanceClock(10_000);

    await waitFor(() => expect(server.getRequests('getToday')).toHaveLength(3));
  });

  it('My Visit drops it at its end', async () => {
    server.setResponse('listMyAppointments', {
      items: [{ ...myAppointment, ...ENDING_VISIT }],
      nextCursor: null,
    });
    await renderSignedInApp({ workspaceId: PATIENT_WORKSPACE_ID });
    await screen.findByText('Directions');
    server.setResponse('listMyAppointments', { items: [], nextCursor: null });

    await advanceClock(10_000);

    await waitFor(() =>
      expect(screen.queryAllByText('Directions').length).toBe(0),
    );
  });
});

it("shows the new day after the clinic's midnight", async () => {
  jest.setSystemTime(CAIRO_MIDNIGHT - 10_000);
  setNextAppointment(null);
  await renderSignedInApp();
  await screen.findByText('Booking requests');
  setNextAppointment({
    patientName: 'Laila Hassan',
    start: '2027-02-02T07:00:00.000Z',
  });

  await advanceClock(15_000);

  expect(await screen.findByText('Laila Hassan')).toBeVisible();
});

it('does not refetch Today when its tab is selected again', async () => {
  await renderSignedInApp();
  await screen.findByText('Booking requests');
  await selectTab('More');

  await selectTab('Today');

  // A refetch of Today would reach the server before this screen's response arrives.
  await selectTab('Patients');
  await screen.findAllByText(/1001/);
  expect(server.getRequests('getToday')).toHaveLength(1);
});
