import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../services/api/queryStatus';
import { Banner } from './Banner';

interface InlineQueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Identifies the data that failed to load, because the rest of the screen still renders. */
  errorMessage: string;
  children(data: Data): ReactNode;
}

/** A QueryView for one part of a screen or a form: nothing while it loads, and a banner with Retry when that fails. */
export function InlineQueryView<Data>({
  query: { currentData, error, refetch },
  errorMessage,
  children,
}: InlineQueryViewProps<Data>) {
  const { t } = useTranslation();

  if (currentData !== undefined) {
    return children(currentData);
  }
  return error ? (
    <Banner
      tone="warning"
      message={errorMessage}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  ) : null;
}
