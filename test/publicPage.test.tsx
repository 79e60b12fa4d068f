import { screen } from '@testing-library/react-native';
import { PATIENT_WORKSPACE_ID } from '../src/shared/redux/sessionSlice';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { dentistProfile, profileCase } from './support/fixtures/explore';
import {
  device,
  dispatchEvent,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function openEditor(profileFields = {}) {
  server.setResponse('getDentistProfile', {
    ...dentistProfile,
    ...profileFields,
  });
  await renderSignedInApp();
  await selectTab('More');
  await pressButton('Public Page');
}

it('is not offered to an owner who does not treat patients', async () => {
  await renderSignedInApp({
    account: buildAccount({
      ...buildMembership('owner'),
      treatsPatients: false,
    }),
  });

  await selectTab('More');

  await screen.findByText('Explore');
  expect(screen.queryByText('Public Page')).toBeNull();
});

it('names the first missing part of the page', async () => {
  await openEditor({ photoFileId: 'file-1', skills: [], cases: [] });

  expect(await screen.findByText('Next: list your skills.')).toBeVisible();
});

it('says why the page has no address while the clinic is unpublished', async () => {
  await openEditor();

  expect(
    await screen.findByText(/^Your page shows no address or phone/),
  ).toBeVisible();
});

it('shares the address of a published page', async () => {
  await openEditor({ published: true });

  await pressButton('Share');

  expect(device.links.shareText).toHaveBeenCalledWith(dentistProfile.url);
});

it.each([
  [
    'saves a skill that was typed but not added',
    ' Implants ',
    ['Veneers', 'Implants'],
  ],
  ['ignores a skill that is already listed', 'veneers', ['Veneers']],
])('%s', async (_description, text, expectedSkills) => {
  server.setResponse('saveDentistProfile', dentistProfile);
  await openEditor();
  await pressButton('Edit');
  await fillField('Skills', text);

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests('saveDentistProfile')[0].body.skills).toEqual(
    expectedSkills,
  );
});

it('shows a taken slug on its field', async () => {
  server.setFailure('saveDentistProfile', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'slug', code: 'taken' }],
  });
  await openEditor();
  await pressButton('Edit');

  await pressButton('Save');

  expect(await screen.findByText('This is already in use.')).toBeVisible();
});

it('requires consent for a new case', async () => {
  await openEditor();
  await pressButton('Add a case');

  await pressButton('Save');

  expect(await screen.findByText('Tick this to continue.')).toBeVisible();
});

it('saves a new caption without asking for consent again', async () => {
  server.setResponse('updateProfileCase', profileCase);
  await openEditor();
  await pressButton(new RegExp(profileCase.caption));
  await fillField('Caption', 'Home whitening');

  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeVisible();
});

it('reports a preview that fails to load', async () => {
  server.setResponse('getPagePreviewLink', {
    url: 'https://cuspline.example/page-previews/token',
  });
  await openEditor();
  await pressButton('Preview');

  await dispatchEvent(await screen.findByLabelText('Page preview'), 'error');

  expect(await screen.findByText(/could not be loaded/)).toBeVisible();
});

it('asks for consent when the server requires it for unchanged photos', async () => {
  server.setFailure('updateProfileCase', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'consentConfirmed', code: 'required' }],
  });
  await openEditor();
  await pressButton(/^Whitening in two visits/);

  await pressButton('Save');

  expect(
    await screen.findByText('The patient agreed to publishing these photos'),
  ).toBeVisible();
});

it('opens the saved page of a dentist without a clinic, who cannot publish it', async () => {
  server.setResponse('getDentistProfile', dentistProfile);
  await renderSignedInApp({
    account: buildAccount(),
    workspaceId: PATIENT_WORKSPACE_ID,
  });
  await selectTab('More');

  await pressButton(/Public Page/);

  expect(await screen.findByText('Delete my page')).toBeVisible();
  expect(screen.getByLabelText('Publish my page')).toHaveProp('disabled', true);
});
