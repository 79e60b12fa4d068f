import { render, screen } from '@testing-library/react-native';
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

it('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  render(
    <NativeMapView
      initialRegion={REGION}
      markers={[]}
      onRegionChange={onRegionChange}
    />,
  );

  screen.root.props.onRegionChangeComplete({
    latitude: -17,
    longitude: 179,
    latitudeDelta: 6,
    longitudeDelta: -356,
  });

  expect(onRegionChange).toHaveBeenCalledWith({
    lat: -17,
    lng: 179,
    latDelta: 6,
    lngDelta: 4,
  });
});

it.each(['onPress', 'onPoiClick'])('reports the position of %s', eventName => {
  const onPress = jest.fn();
  render(
    <NativeMapView initialRegion={REGION} markers={[]} onPress={onPress} />,
  );

  screen.root.props[eventName]({
    nativeEvent: { coordinate: { latitude: 30.04, longitude: 31.23 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 30.04, lng: 31.23 });
});
