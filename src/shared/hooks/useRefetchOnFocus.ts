import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** For public data, such as Explore, whose changes the feed does not report. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
