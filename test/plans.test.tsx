import { screen } from '@testing-library/react-native';
import { selectChip } from './support/appointments';
import { patientDetail, planItem } from './support/fixtures/patients';
import { openPatientDetail } from './support/patientDetail';
import { fillField, pressButton, server } from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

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

it.each([
  [4, '55 54 53 52 51 61 62 63 64 65 85 84 83 82 81 71 72 73 74 75'],
  [8, expect.stringMatching(/^18 .* 28 55 .* 75 48 .* 38$/)],
])(
  'opens the chart on the teeth of a child of %i',
  async (age, expectedTeeth) => {
    server.setResponse('getPatient', { ...patientDetail, age });

    await openPatientDetail('Plans');

    expect(await listChartTeeth()).toEqual(expectedTeeth);
  },
);

it("names a tooth's marks for screen readers", async () => {
  server.setResponse('getToothChart', {
    marks: [
      { tooth: 36, type: 'filling', state: 'existing', surfaces: ['M', 'O'] },
      { tooth: 36, type: 'other', state: 'planned', surfaces: [] },
    ],
  });

  await openPatientDetail('Plans');

  expect(
    await screen.findByLabelText(
      'Tooth 36 · Lower left · First molar · Existing: Filling MO · Planned',
    ),
  ).toBeVisible();
});

it("shows the status of an item's lab case", async () => {
  setPlanItems({
    labCase: { id: 'case-1', status: 'delivered' },
    allowedActions: ['edit'],
  });

  await openPatientDetail('Plans');

  expect(await screen.findByText('Back from the lab')).toBeVisible();
});

it('says that deleting an item leaves its lab case open', async () => {
  setPlanItems({ labCase: { id: 'case-1', status: 'in_work' } });
  await openPatientDetail('Plans');
  await pressButton('Root canal');

  await pressButton('Delete item');

  expect(await screen.findByText(/lab case stays open/)).toBeVisible();
});

it('adds a suggested procedure at its list price to the tapped tooth', async () => {
  setPlanItems();
  await openPatientDetail('Plans');
  await pressButton(/Lower right · Third molar/);
  await fillField('Procedure', 'canal');
  await pressButton(/^Root canal/);

  await pressButton('Save');

  await screen.findByText('Added to the plan');
  expect(server.getRequests('createPlanItems')[0].body.items).toEqual([
    {
      tooth: 48,
      surfaces: [],
      procedure: 'Root canal',
      price: '2500.00',
      status: 'planned',
      phase: 1,
      dentistUserId: 'user-1',
    },
  ]);
});

it('does not record done work under an assigned dentist who has left', async () => {
  server.setResponse('updatePlanItem', planItem);
  setPlanItems({ dentistUserId: 'user-9', dentistName: 'Dr. Salma Nour' });
  await openPatientDetail('Plans');
  await pressButton('Root canal');
  await selectChip('Done');

  await pressButton('Save');

  expect(await waitForRequestBody('updatePlanItem')).toMatchObject({
    status: 'done',
    dentistUserId: 'user-1',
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
    screen.queryByRole('button', { name: /Add work|Mark existing|Tooth 36/ }),
  ).toBeNull();
});
