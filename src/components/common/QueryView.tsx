import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import type { QueryResult } from '../../services/api/queryStatus';
import { isNotFoundError } from '../../services/axios/apiError';
import { getErrorMessage } from '../../services/axios/errorMessages';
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

/** Responses that arrived within this time share one "Last updated" note. */
const SAME_UPDATE_MS = 60_000;

/** When the data of the enclosing QueryView arrived, in epoch milliseconds. */
const OuterUpdatedAtContext = createContext(0);

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Navigates to a screen that works offline. Shown when this query has no cached response. */
  offlineAction?: ButtonProps;
  /** Replaces the general message of a 404. */
  notFoundMessage?: string;
  children(data: Data): ReactNode;
}

/** Renders loading, an error with Retry or Go back, or the content. Stale content is rendered below a notice. */
export function QueryView<Data>({
  query,
  offlineAction,
  notFoundMessage,
  children,
}: QueryViewProps<Data>) {
  const { error, requestId, fulfilledTimeStamp, refetch } = query;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const outerUpdatedAt = useContext(OuterUpdatedAtContext);
  const updatedAt =
    useAppSelector(state => selectSavedAt(state, requestId)) ??
    fulfilledTimeStamp ??
    outerUpdatedAt;

  const retryAction = { label: t('common.retry'), onPress: () => refetch() };
  const backAction = { label: t('common.goBack'), onPress: navigation.goBack };
  const data = getAccessibleData(query);
  if (error && data === undefined) {
    const isNotFound = isNotFoundError(error);
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={
          isNotFound && notFoundMessage
            ? notFoundMessage
            : getErrorMessage(error)
        }
        action={isNotFound && navigation.canGoBack() ? backAction : retryAction}
        secondaryAction={isOffline && offlineAction}
      />
    );
  }
  if (data === undefined) {
    return <LoadingState />;
  }
  return (
    <OuterUpdatedAtContext value={updatedAt}>
      {isOffline && Math.abs(updatedAt - outerUpdatedAt) > SAME_UPDATE_MS && (
        <LastUpdatedNote updatedAt={updatedAt} />
      )}
      {error && !isOffline ? (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          action={retryAction}
        />
      ) : null}
      {children(data)}
    </OuterUpdatedAtContext>
  );
}
