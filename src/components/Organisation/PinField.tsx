import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import type {
  Coordinates,
  LocationResult,
} from '../../services/device/location';
import type { MapRegion } from '../../services/device/mapView';
import { radii } from '../../styles';
import {
  Banner,
  Button,
  ConflictNote,
  FieldFrame,
  Row,
  type FieldProps,
} from '../common';

const OVERVIEW_REGION: MapRegion = {
  lat: 28,
  lng: 30,
  latDelta: 50,
  lngDelta: 70,
};

function getStreetRegion(centre: Coordinates): MapRegion {
  return { ...centre, latDelta: 0.01, lngDelta: 0.01 };
}

/** The form value is `Coordinates` or null. */
export function PinField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const { MapView, location, links } = useDevice();
  const { field } = useController({ control, name });
  const pin: Coordinates | null = field.value;
  const [region, setRegion] = useState(
    pin ? getStreetRegion(pin) : OVERVIEW_REGION,
  );
  const [locationStatus, setLocationStatus] =
    useState<LocationResult['status']>();

  async function pinCurrentLocation() {
    const result = await location.getCurrentLocation();
    setLocationStatus(result.status);
    if (result.status === 'granted') {
      field.onChange(result.coordinates);
      setRegion(getStreetRegion(result.coordinates));
    }
  }

  const emptyHint = MapView
    ? t('organisations.pin.mapHint')
    : t('organisations.pin.locationHint');
  return (
    <View>
      <FieldFrame
        label={label}
        hint={pin ? t('organisations.pin.set') : emptyHint}
      >
        {MapView && (
          <View style={styles.map}>
            <MapView
              key={`${region.lat},${region.lng}`}
              accessibilityLabel={label}
              initialRegion={region}
              markers={pin ? [{ id: 'pin', title: label, ...pin }] : []}
              onPress={field.onChange}
            />
          </View>
        )}
        <ConflictNote
          name={name}
          formatValue={() => t('common.merge.otherPin')}
        />
      </FieldFrame>
      <Row style={styles.actions}>
        <Button
          variant="text"
          icon="locate-outline"
          label={t('organisations.pin.useLocation')}
          onPress={pinCurrentLocation}
        />
        {pin && (
          <Button
            variant="text"
            label={t('organisations.pin.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {locationStatus === 'denied' && (
        <Banner
          tone="warning"
          message={t('organisations.pin.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: links.openSystemSettings,
          }}
        />
      )}
      {locationStatus === 'unavailable' && (
        <Banner tone="warning" message={t('organisations.pin.unavailable')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: radii.control },
  actions: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
