import { screen } from '@testing-library/react-native';
import { buildAccount } from './support/fixtures/accounts';
import { renderSignedInApp, selectTab } from './support/renderApp';

it("lists an owner's daily work, then set-up, then settings", async () => {
  const expectedLabels = [
    'Follow-ups',
    'Set-up',
    'Team',
    'Data and settings',
    'Audit log',
    'Settings',
  ];
  await renderSignedInApp();

  await selectTab('More');

  const texts = await screen.findAllByText(
    new RegExp(`^(${expectedLabels.join('|')})$`),
  );
  expect(texts.map(text => text.props.children)).toEqual(expectedLabels);
});

it('omits the set-up menu from the patient view', async () => {
  await renderSignedInApp({ account: buildAccount(), workspaceId: 'patient' });

  await selectTab('More');

  await screen.findByText('Settings');
  expect(screen.queryByText('Set-up')).toBeNull();
});
