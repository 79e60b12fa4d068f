import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import { lifecycle } from '../../src/services/device/native/lifecycle';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('forces right to left and restarts', () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  lifecycle.setLayoutDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(RNRestart.restart).toHaveBeenCalled();
});

it('does not restart when the direction is unchanged', () => {
  lifecycle.setLayoutDirection('ltr');

  expect(RNRestart.restart).not.toHaveBeenCalled();
});
