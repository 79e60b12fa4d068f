import type { PropsWithChildren } from 'react';
import { useRefreshControl } from '../../shared/hooks/useRefreshControl';
import { layout } from '../../styles';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

interface ScrollContentProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      refreshControl={refreshControl}
      style={layout.fill}
      contentContainerStyle={layout.scrollContent}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
