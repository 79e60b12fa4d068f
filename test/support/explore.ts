import { buildAccount, buildMembership } from './fixtures/accounts';
import { pressButton, renderSignedInApp, selectTab } from './renderApp';

/** Opens Explore from the More tab of a clinic member. */
export async function openExplore({
  role = 'staff',
  profileCountry = 'EG',
} = {}) {
  await renderSignedInApp({
    account: {
      ...buildAccount(buildMembership(role)),
      country: profileCountry,
    },
  });
  await selectTab('More');
  await pressButton('Explore');
}
