import { render } from '@testing-library/react-native';
import { NativeMapView } from '../../src/services/device/native/NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

const REGION = { lat: 30, lng: 31, latDelta: 2, lngDelta: 1 };

it('animates to the focus region', () => {
  const animateToRegion = jest.fn();

  render(
    <NativeMapView
      initialRegion={REGION}
      focusRegion={{ ...REGION, lat: 24 }}
      markers={[]}
    />,
    {
      createNodeMock: () => ({ animateToRegion }),
    },
  );

  expect(animateToRegion).toHaveBeenCalledWith({
    latitude: 24,
    longitude: 31,
    latitudeDelta: 2,
    longitudeDelta: 1,
  });
});
