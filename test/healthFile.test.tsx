import { screen } from '@testing-library/react-native';
import { summarizeAlerts } from '../src/components/HealthFile/healthAlerts';
import {
  getHealthEntries,
  getHealthFileFormValues,
} from '../src/components/HealthFile/healthFileForm';
import { mergeFormValues } from '../src/shared/hooks/formChanges';
import { healthFile, patientDetail } from './support/fixtures/patients';
import { openPatientDetail } from './support/patientDetail';
import {
  dispatchEvent,
  fillField,
  pressButton,
  server,
} from './support/renderApp';

async function saveHealthFile() {
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.getRequests('updateHealthFile').at(-1).body;
}

it.each([
  ['an allergy', { allergies: ['Latex'] }, 'danger'],
  ['a condition', { conditions: ['Hepatitis C'] }, 'danger'],
  ['a medication', { medications: ['Warfarin'] }, 'danger'],
  ['unknown conditions', { conditions: undefined }, 'neutral'],
  ['no entry', {}, 'success'],
])(
  'the alerts of a patient with %s (%j) have the tone %s',
  (_title, entries, expectedTone) => {
    const alerts = { ...patientDetail, allergies: [], ...entries };

    expect(summarizeAlerts(alerts).tone).toBe(expectedTone);
  },
);

describe('the alert banner', () => {
  it.each([[[]], [['Penicillin']]])(
    'shows medications and conditions beside the allergies %j',
    async allergies => {
      server.setResponse('getPatient', {
        ...patientDetail,
        allergies,
        conditions: ['Hepatitis C'],
        medications: ['Warfarin'],
      });

      await openPatientDetail();

      expect(screen.getByText('Warfarin · Hepatitis C')).toBeVisible();
    },
  );

  it.each([
    [null, 'Allergies: not asked yet'],
    [[], 'No known allergies'],
    [['Penicillin', 'Latex'], 'Allergies: Penicillin, Latex'],
  ])('shows %j as "%s"', async (allergies, expectedText) => {
    server.setResponse('getPatient', { ...patientDetail, allergies });

    await openPatientDetail('Plans');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('needs no read of the health file', async () => {
    await openPatientDetail();

    await screen.findByText('No visits yet.');
    expect(server.getRequests('getHealthFile')).toEqual([]);
  });

  it('leads to recording that none are known', async () => {
    await openPatientDetail();
    await pressButton('Record');

    await dispatchEvent(await screen.findByRole('checkbox'), 'press');

    expect(await saveHealthFile()).toMatchObject({ allergies: [] });
  });
});

describe('the form', () => {
  beforeEach(async () => {
    server.setResponse('getHealthFile', {
      ...healthFile,
      allergies: ['Penicillin'],
      version: 1,
    });
    await openPatientDetail('Health File');
    await pressButton('Edit health file');
  });

  it('saves an entry that was typed and not added', async () => {
    await fillField('Allergies', 'Latex');

    expect(await saveHealthFile()).toMatchObject({
      allergies: ['Penicillin', 'Latex'],
      version: 1,
    });
  });

  it('does not claim "none known" when the last allergy is removed', async () => {
    await pressButton('Remove Penicillin');

    expect(await saveHealthFile()).toMatchObject({ allergies: null });
  });
});

it('is read-only for staff', async () => {
  await openPatientDetail('Health File', 'staff');

  await screen.findByText('Not asked');
  expect(
    screen.queryByRole('button', { name: /Record|Edit health file|Add file/ }),
  ).toBeNull();
});

it.each([
  {
    title: 'keeps both additions',
    original: null,
    edited: ['A'],
    latest: ['B'],
    expected: ['B', 'A'],
  },
  {
    title: 'keeps both removals',
    original: ['A', 'B', 'C'],
    edited: ['B', 'C'],
    latest: ['A', 'C'],
    expected: ['C'],
  },
  {
    title: 'prefers an allergy to "none known"',
    original: null,
    edited: [],
    latest: ['A'],
    expected: ['A'],
  },
  {
    title: 'prefers "none known" to "not asked"',
    original: null,
    edited: null,
    latest: [],
    expected: [],
  },
  {
    title: 'keeps a withdrawal of "none known"',
    original: [],
    edited: [],
    latest: null,
    expected: null,
  },
])('a merge of allergies $title', ({ original, edited, latest, expected }) => {
  const { values } = mergeFormValues({
    loaded: getHealthFileFormValues({ ...healthFile, allergies: original }),
    edited: getHealthFileFormValues({ ...healthFile, allergies: edited }),
    latest: getHealthFileFormValues({ ...healthFile, allergies: latest }),
  });

  expect(getHealthEntries(values).allergies).toEqual(expected);
});
