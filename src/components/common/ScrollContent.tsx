import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useRefreshControl } from '../../shared/hooks/useRefreshControl';
import { layout } from '../../styles';

interface ScrollContentProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={layout.fill}
      contentContainerStyle={layout.scrollContent}
    >
      {children}
    </ScrollView>
  );
}
