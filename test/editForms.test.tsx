import { screen } from '@testing-library/react-native';
import { patientDetail } from './support/fixtures/patients';
import { openPatientDetail } from './support/patientDetail';
import {
  fillField,
  pickDateTime,
  pressButton,
  server,
} from './support/renderApp';

async function savePatient() {
  server.clearFailure('updatePatient');
  server.setResponse('updatePatient', patientDetail);
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.getRequests('updatePatient').at(-1).body;
}

/** The failed save refetches the patient, which then has `colleagueChanges`. */
async function failSave(failure, colleagueChanges) {
  server.setResponse('getPatient', {
    ...patientDetail,
    ...colleagueChanges,
    version: 2,
  });
  server.setFailure('updatePatient', failure);
  await pressButton('Save');
}

async function mergeColleagueChanges(changes) {
  await failSave({ status: 409, code: 'stale_version' }, changes);
  await screen.findByText(/^Not saved yet/);
}

beforeEach(async () => {
  await openPatientDetail();
  await pressButton('More actions');
  await pressButton('Edit patient');
  await fillField('Full name', 'Mona H. Kamel');
});

it('keeps its values and its version when the record is refreshed', async () => {
  await failSave({ status: 429, code: 'rate_limited' }, { name: 'Mona Saleh' });
  await screen.findAllByText('Mona Saleh', { includeHiddenElements: true });

  expect(await savePatient()).toEqual({ name: 'Mona H. Kamel', version: 1 });
});

describe('after stale_version', () => {
  it("shows the colleague's value in a field that the user did not touch", async () => {
    await mergeColleagueChanges({ phone: '+201005550001' });

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(/0001$/);
  });

  it("sends only the user's change, with the new version", async () => {
    await mergeColleagueChanges({ phone: '+201005550001' });

    expect(await savePatient()).toEqual({ name: 'Mona H. Kamel', version: 2 });
  });

  it("shows the colleague's value beside a field that both changed", async () => {
    await pickDateTime('Birth date', '1985-04-01');

    await mergeColleagueChanges({ birthDate: '1986-03-14' });

    expect(screen.getByLabelText('Birth date: 1 Apr 1985')).toBeVisible();
    expect(screen.getByText('14 Mar 1986')).toBeVisible();
  });
});
