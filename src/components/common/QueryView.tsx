import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessLost, isApiError } from '../../services/axios/apiError';
import { getErrorMessage } from '../../services/axios/errorMessages';
import { useRefetchOnFocus } from '../../shared/hooks/useRefetchOnFocus';
import {
  selectIsOffline,
  selectSavedAt,
} from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { Banner } from './Banner';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { LastUpdatedNote } from './LastUpdatedNote';
import { LoadingState } from './LoadingState';

/** The part of a query hook's result that does not depend on its data. */
export interface QueryStatus {
  error?: unknown;
  requestId?: string;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryStatus & { currentData?: Data };
  /** Leads to a screen that works offline, for a query that does not. */
  offlineAction?: ButtonProps;
  children(data: Data): ReactNode;
}

/** Renders loading, an error with Retry, or the content. Content that may be out of date says so. */
export function QueryView<Data>({
  query: { currentData, error, requestId, fulfilledTimeStamp, refetch },
  offlineAction,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const updatedAt =
    useAppSelector(state => selectSavedAt(state, requestId)) ??
    fulfilledTimeStamp;
  useRefetchOnFocus(refetch);

  const retryAction = { label: t('common.retry'), onPress: () => refetch() };
  if (
    error &&
    (currentData === undefined || (isApiError(error) && isAccessLost(error)))
  ) {
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={getErrorMessage(error)}
        action={retryAction}
        secondaryAction={isOffline && offlineAction}
      />
    );
  }
  if (currentData === undefined) {
    return <LoadingState />;
  }
  return (
    <>
      {isOffline && updatedAt !== undefined && (
        <LastUpdatedNote updatedAt={updatedAt} />
      )}
      {error && !isOffline ? (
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
