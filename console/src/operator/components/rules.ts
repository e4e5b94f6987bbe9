import i18next from 'i18next';
import { number, object, string, type Schema } from 'yup';

export function requireText(maxLength: number): Schema {
  return string()
    .trim()
    .required(i18next.t('common.required'))
    .max(maxLength, i18next.t('operator.form.tooLong', { maxLength }));
}

export function requireLocalizedText(maxLength: number): Schema {
  return object({ en: requireText(maxLength), zh: requireText(maxLength) });
}

export function requireInteger(min: number, max: number): Schema {
  const message = i18next.t('operator.form.integer', { min, max });
  return number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}
