import type { AxiosRequestConfig } from 'axios';
import type { api } from './generated';

export type OperationId = keyof typeof api.endpoints;

/** A request as the generated client describes it. */
export interface EndpointRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'headers'
> {
  /** Set by an endpoint whose name differs from the id of its operation. */
  operationId?: string;
  url: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export interface ApiRequest extends EndpointRequest {
  operationId: string;
  signal: AbortSignal;
}
