import type { QueryStatus } from '../../services/api/queryStatus';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface LoadingScreenProps {
  title: string;
  query: QueryStatus;
}

/** Replaces a form screen until its record has loaded. A failure shows with Retry. */
export function LoadingScreen({ title, query }: LoadingScreenProps) {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
