import { isApiError } from '@spotlit/common/api/errors';
import i18next from 'i18next';

/** Translates an ApiError by its code, with its details as interpolation values. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18next.t('errors.unexpected');
  if (!isApiError(error)) return defaultValue;
  return i18next.t(`errors.${error.code}`, { replace: error.details, defaultValue });
}
