import {
  useGetExploreBoundsQuery,
  type GetExploreBoundsApiArg,
  type GetExploreBoundsApiResponse,
} from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';

export type BoundsQuery = QueryResult<GetExploreBoundsApiResponse>;

export function useMapBounds({
  country,
  query,
}: GetExploreBoundsApiArg): BoundsQuery {
  // The type is left out, so that choosing one does not move the map.
  const boundsQuery = useGetExploreBoundsQuery({ country, query });
  useRefetchOnFocus(boundsQuery.refetch);
  // The previous bounds keep the map mounted while the next ones load.
  const currentData = boundsQuery.isFetching
    ? boundsQuery.data
    : boundsQuery.currentData;
  return { ...boundsQuery, currentData };
}
