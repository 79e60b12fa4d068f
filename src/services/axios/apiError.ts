import { isAxiosError } from 'axios';
import type { Problem } from '../api/generated';

/** A failed request, in a form that the store can hold. */
export interface ApiError extends Pick<Problem, 'code' | 'errors' | 'params'> {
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
