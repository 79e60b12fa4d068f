import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Shows what colleagues changed while the screen was in the background. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
