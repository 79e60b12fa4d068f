import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { StoreServices } from '../../shared/redux/store';
import { convertToApiError, type ApiError } from '../axios/apiError';

interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'headers'
> {
  params?: Record<string, unknown>;
  body?: unknown;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal },
) => {
  const { httpClient } = extra as StoreServices;
  try {
    const response = await httpClient.request<unknown>({
      ...request,
      data: body,
      signal,
    });
    return { data: response.data };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['ServerData'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
