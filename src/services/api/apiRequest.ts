import type { AxiosRequestConfig } from 'axios';
import type { api } from './generated';

export type OperationId = keyof typeof api.endpoints;

/** A request as the generated client describes it. */
export interface EndpointRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'headers'
> {
  url: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export interface ApiRequest extends EndpointRequest {
  operationId: string;
  signal: AbortSignal;
}
