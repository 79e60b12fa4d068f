import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ResponseMeta } from '../../shared/redux/connectionSlice';
import type { ApiError } from '../axios/apiError';
import type { EndpointRequest } from './apiRequest';
import { sendRequest, type ApiResult } from './sendRequest';

const baseQuery: BaseQueryFn<
  EndpointRequest,
  unknown,
  ApiError,
  object,
  ResponseMeta
> = (request, { dispatch, endpoint, signal }) =>
  dispatch<Promise<ApiResult>>(
    sendRequest({ operationId: endpoint, ...request, signal }),
  );

export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
