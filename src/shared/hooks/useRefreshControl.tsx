import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../styles';

/** Returns a pull-to-refresh control whose spinner ignores background refetches. */
export function useRefreshControl(
  refetch: (() => Promise<unknown>) | undefined,
) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
      />
    )
  );
}
