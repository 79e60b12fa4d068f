import { i18n } from '../../utils/language/i18n';
import { isApiError, type ApiError } from './apiError';

// The fallback code by HTTP status, for a response whose code is missing or newer than the app.
const CODES_BY_STATUS: Record<number, ApiError['code']> = {
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  422: 'validation_failed',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'timeout',
};

export function getFieldErrorMessage(
  code: string,
  params?: ApiError['params'],
): string {
  return i18n.t(`fieldErrors.${code}`, {
    replace: params,
    defaultValue: i18n.t('common.fieldErrors.invalid'),
  });
}

export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('common.errors.unknown');
  if (!isApiError(error)) {
    return defaultValue;
  }
  const fieldError = error.errors?.[0];
  if (error.code === 'validation_failed' && fieldError) {
    return getFieldErrorMessage(fieldError.code, error.params);
  }
  const minutes = Math.ceil(Number(error.params?.retryAfterSeconds ?? 60) / 60);
  const hasOwnMessage =
    error.code !== 'unknown' && i18n.exists(`errors.${error.code}`);
  const code = hasOwnMessage ? error.code : CODES_BY_STATUS[error.status ?? 0];
  return i18n.t(`errors.${code ?? 'unknown'}`, {
    replace: { minutes, ...error.params },
    defaultValue,
  });
}
