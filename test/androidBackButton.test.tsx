import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
} from './support/renderApp';

let listeners;

beforeEach(async () => {
  listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.unshift(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    });
  await renderSignedInApp();
});

function pressBackButton() {
  return act(async () => listeners.some(listener => listener()));
}

it('closes only the top sheet', async () => {
  await selectTab('Patients');
  await pressButton('New patient');
  await pressButton(/^Birth date/);

  await pressBackButton();

  expect(screen.queryByLabelText('Date and time picker')).toBeNull();
  expect(screen.getByLabelText('Full name')).toBeVisible();
});

it('asks before leaving a form screen with changes', async () => {
  await pressButton(/Switch organisation$/);
  await pressButton('Create an organisation');
  await fillField('Name', 'Maadi Dental');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
