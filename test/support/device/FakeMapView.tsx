import { Text, View } from 'react-native';

/** Lists the markers. `fireEvent.press(map, coordinates)` reaches the component's `onPress` prop. */
export function FakeMapView({ accessibilityLabel, markers, onMarkerPress }) {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(({ id, title }) => (
        <Text key={id} role="button" onPress={() => onMarkerPress?.(id)}>
          {title}
        </Text>
      ))}
    </View>
  );
}
