import { isAxiosError } from 'axios';
import type { ErrorCode, Problem } from '../api/generated';

/** The codes that the app assigns when there are no problem details. */
type ClientErrorCode = 'not_cached' | 'timeout' | 'unknown' | 'unreachable';

/** A failed request as a serialisable value, which the Redux store requires. */
export interface ApiError extends Pick<Problem, 'errors' | 'params'> {
  /** A newer server can also send a code that this type lacks. */
  code: ErrorCode | ClientErrorCode;
  /** Null when no response arrived; `code` is then `timeout` or `unreachable`. */
  status: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    !(error instanceof Error) &&
    'status' in error &&
    'code' in error
  );
}

export function convertToApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError<Partial<Problem> | undefined>(error)) {
    console.error(error);
    return { status: null, code: 'unknown' };
  }
  if (!error.response) {
    return {
      status: null,
      code: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
    };
  }
  // A proxy in front of the server can answer without problem details.
  const { status, data } = error.response;
  return {
    status,
    code: data?.code ?? 'unknown',
    errors: data?.errors,
    params: data?.params,
  };
}

export function isNotFoundError(error: unknown): boolean {
  return isApiError(error) && error.status === 404;
}

/** Returns whether the record was deleted, or the user may no longer read it. */
export function isAccessLost({ status }: ApiError): boolean {
  return status === 403 || status === 404;
}

export function isServerUnavailable({ status, code }: ApiError): boolean {
  // A proxy answers 502 to 504, without a code, when the server behind it is down.
  const isProxyError = code === 'unknown' && status !== null && status >= 502;
  return (
    isProxyError || ['unreachable', 'timeout', 'unavailable'].includes(code)
  );
}
