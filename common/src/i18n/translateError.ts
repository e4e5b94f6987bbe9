import { isApiError } from '../api/errors';

type Translate = (key: string, options: { defaultValue: string; replace?: object }) => string;

/** Translates an ApiError by its code, with its details as interpolation values. */
export function translateError(translate: Translate, error: unknown): string {
  const defaultValue = translate('errors.unexpected', { defaultValue: '' });
  if (!isApiError(error)) return defaultValue;
  return translate(`errors.${error.code}`, { replace: error.details, defaultValue });
}
