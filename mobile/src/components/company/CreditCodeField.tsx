import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

/** Place inside <Formik>. `serverError` is the server's verdict on the current code. */
export function CreditCodeField({ serverError }: { serverError?: string }): ReactElement {
  const { t } = useTranslation();
  const [creditCode, { touched, error }, { setValue }] = useField<string>('creditCode');
  return (
    <TextField
      label={t('company.setup.creditCode')}
      hint={t('company.setup.creditCodeHint')}
      value={creditCode.value}
      error={(touched && error) || serverError}
      onChangeText={(text) => void setValue(text)}
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="ascii-capable"
      maxLength={32}
    />
  );
}
