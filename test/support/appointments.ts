import { screen } from '@testing-library/react-native';
import { accountResponses } from './fixtures/accounts';
import { appointmentOverview } from './fixtures/schedule';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  server,
} from './renderApp';

export const SECOND_DENTIST = {
  userId: 'user-2',
  displayName: 'Dr. Salma Nour',
};

/** The appointment's fields in `fields.appointment` are merged into the default one. */
export function setOverview(fields) {
  server.setResponse('getAppointmentOverview', {
    ...appointmentOverview,
    ...fields,
    appointment: { ...appointmentOverview.appointment, ...fields.appointment },
  });
}

export async function openAppointment(fields = {}) {
  setOverview(fields);
  await renderSignedInApp();
  await pressButton(/^Next patient/);
}

export async function pressMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

export async function selectChip(name) {
  await dispatchEvent(await screen.findByRole('radio', { name }), 'press');
}

export function addSecondDentist() {
  const [owner] = accountResponses.listMembers.items;
  server.setResponse('listMembers', {
    items: [owner, { ...owner, ...SECOND_DENTIST, role: 'dentist' }],
    nextCursor: null,
  });
}
