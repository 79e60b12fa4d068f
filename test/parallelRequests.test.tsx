// Each test leaves a screen's main request unanswered, and expects its other requests regardless.
import { screen, waitFor } from '@testing-library/react-native';
import { openExplore } from './support/explore';
import { labAccount } from './support/fixtures/cases';
import { patient } from './support/fixtures/patients';
import { openPatientDetail } from './support/patientDetail';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

function expectRequest(operationId) {
  return waitFor(() => expect(server.getRequests(operationId)).toHaveLength(1));
}

it("requests a patient's visits with the patient", async () => {
  server.setFailure('getPatient', 'timeout');
  await renderSignedInApp();
  await selectTab('Patients');

  await pressButton(/File 1001/);

  await expectRequest('listVisits');
});

it("requests a debtor's account and invoices with the patient", async () => {
  server.setFailure('getPatient', 'timeout');
  server.setFailure('getPatientAccount', 'timeout');
  await renderSignedInApp();
  await selectTab('Money');
  await dispatchEvent(
    await screen.findByRole('tab', { name: 'Debtors' }),
    'press',
  );

  await pressButton(new RegExp(`^${patient.name}`));

  await expectRequest('getPatientAccount');
  await waitFor(() =>
    expect(server.getRequests('listInvoices').at(-1).query).toEqual({
      patientId: patient.id,
    }),
  );
});

it('requests the consents with the health file', async () => {
  server.setFailure('getHealthFile', 'timeout');

  await openPatientDetail('Health File');

  await expectRequest('listConsents');
});

it("requests a partner's statement with the account", async () => {
  server.setFailure('getPartnerAccount', 'timeout');
  await renderSignedInApp({ account: labAccount });
  await selectTab('Accounts');

  await pressButton(/^Maadi Dental/);

  await expectRequest('getPartnerStatement');
});

it('requests the invitations with the members', async () => {
  server.setFailure('listMembers', 'timeout');
  await renderSignedInApp();
  await selectTab('More');

  await pressButton('Team');

  await expectRequest('listInvitations');
});

it("requests the map's bounds with the Explore list", async () => {
  server.setFailure('listExploreListings', 'timeout');

  await openExplore();

  await expectRequest('getExploreBounds');
});
