import { ActivityIndicator } from 'react-native';
import type { SpinnerProps } from '../../src/services/device/DeviceServices';

export function PreviewSpinner(props: SpinnerProps) {
  return <ActivityIndicator {...props} />;
}
