import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles the back button while `onPress` is defined. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onPress?.();
    return onPress !== undefined;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
