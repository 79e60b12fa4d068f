import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../services/axios/apiError';
import { getErrorMessage } from '../../services/axios/errorMessages';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  /** The result of a generated query hook. */
  query: { currentData?: Data; error?: unknown; refetch(): Promise<unknown> };
  children(data: Data): ReactNode;
}

/** Renders loading, an error with Retry, or the content. A failed refresh keeps the content, under a banner. */
export function QueryView<Data>({
  query: { currentData, error, refetch },
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  useRefetchOnFocus(refetch);

  const retryAction = { label: t('common.retry'), onPress: () => refetch() };
  const isAccessLost =
    isApiError(error) && (error.status === 403 || error.status === 404);
  if (error && (currentData === undefined || isAccessLost)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  if (currentData === undefined) {
    return <LoadingState />;
  }
  return (
    <>
      {error ? (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          action={retryAction}
        />
      ) : null}
      {children(currentData)}
    </>
  );
}
