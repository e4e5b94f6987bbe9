import { translateError } from '@spotlit/common/i18n/translateError';
import i18next from 'i18next';

export function getErrorMessage(error: unknown): string {
  return translateError((key, options) => i18next.t(key, options), error);
}
