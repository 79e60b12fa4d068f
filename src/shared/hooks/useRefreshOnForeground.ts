import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshServerData } from '../../services/api/cacheTags';
import { useAppDispatch } from '../redux/hooks';

export function useRefreshOnForeground(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(refreshServerData());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
