import { LoaderKitView } from 'react-native-loader-kit';
import type { SpinnerProps } from '../DeviceServices';

export function NativeSpinner({ size, color }: SpinnerProps) {
  return (
    <LoaderKitView
      name="BallSpinFadeLoader"
      color={color}
      style={{ width: size, height: size }}
    />
  );
}
