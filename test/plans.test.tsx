import { screen } from '@testing-library/react-native';
import { patientDetail, planItem } from './support/fixtures/patients';
import { openPatientDetail } from './support/patientDetail';
import { fillField, pressButton, server } from './support/renderApp';

function setPlanItems(...items) {
  server.setResponse('listPlanItems', {
    items: items.map((fields, index) => ({
      ...planItem,
      id: `plan-item-${index}`,
      ...fields,
    })),
    nextCursor: null,
  });
}

async function listChartTeeth() {
  const teeth = await screen.findAllByLabelText(/^Tooth \d\d · /);
  return teeth
    .map(tooth => /\d\d/.exec(tooth.props.accessibilityLabel)[0])
    .join(' ');
}

it("draws an adult's 32 teeth in FDI order", async () => {
  await openPatientDetail('Plans');

  expect(await listChartTeeth()).toBe(
    '18 17 16 15 14 13 12 11 21 22 23 24 25 26 27 28 48 47 46 45 44 43 42 41 31 32 33 34 35 36 37 38',
  );
});

it("opens a young child's chart on the 20 primary teeth", async () => {
  server.setResponse('getPatient', {
    ...patientDetail,
    birthDate: '2022-05-01',
  });
  setPlanItems();

  await openPatientDetail('Plans');

  expect(await listChartTeeth()).toBe(
    '55 54 53 52 51 61 62 63 64 65 85 84 83 82 81 71 72 73 74 75',
  );
});

it.each([
  [['done'], ' · Done'],
  [['planned', 'done'], ' · Planned'],
  [['cancelled'], ''],
])(
  'marks a tooth with the items %j as "%s"',
  async (statuses, expectedSuffix) => {
    setPlanItems(...statuses.map(status => ({ status })));

    await openPatientDetail('Plans');

    expect(
      await screen.findByLabelText(
        `Tooth 36 · Lower left · First molar${expectedSuffix}`,
      ),
    ).toBeVisible();
  },
);

it('adds a suggested procedure at its list price to the tapped tooth', async () => {
  setPlanItems();
  await openPatientDetail('Plans');
  await pressButton(/Lower right · Third molar/);
  await fillField('Procedure', 'canal');
  await pressButton(/^Root canal/);

  await pressButton('Save');

  await screen.findByText('Added to the plan');
  expect(server.getRequests('createPlanItem')[0].body).toEqual({
    tooth: 48,
    procedure: 'Root canal',
    price: '2500.00',
    status: 'planned',
  });
});

it('offers only planned and done items that are on no invoice for invoicing', async () => {
  setPlanItems(
    { tooth: 11 },
    { tooth: 12, status: 'done' },
    { tooth: 13, status: 'cancelled', allowedActions: ['edit'] },
    { tooth: 14, invoiceId: 'invoice-1', allowedActions: ['edit'] },
  );

  await openPatientDetail('Plans');

  const checkboxes = await screen.findAllByRole('checkbox');
  expect(checkboxes.map(checkbox => checkbox.props.accessibilityLabel)).toEqual(
    ['Root canal · Tooth 11', 'Root canal · Tooth 12'],
  );
});

it('does not offer invoicing to a dentist', async () => {
  await openPatientDetail('Plans', 'dentist');

  await screen.findByText('Root canal');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('is read-only for staff', async () => {
  await openPatientDetail('Plans', 'staff');

  await screen.findByText('Root canal');
  expect(
    screen.queryByRole('button', { name: /Add item|Tooth 36/ }),
  ).toBeNull();
});
