import type { CompanySize, Industry } from '@spotlit/common/api';
import { general } from '@spotlit/common/i18n/domains/general';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField, TextField } from '@/components/ui/TextField';

const INDUSTRIES = Object.keys(general.en.labels.industry) as Industry[];
const COMPANY_SIZES: CompanySize[] = ['1-19', '20-99', '100-499', '500-1999', '2000+'];

/** Place inside <Formik>. `creditCodeError` is the server's verdict on the current code. */
export function CompanyFields({ creditCodeError }: { creditCodeError?: string }): ReactElement {
  const { t } = useTranslation();
  const [creditCode, { touched, error }, { setValue }] = useField<string>('creditCode');
  return (
    <Column gap="lg">
      <FormTextField
        name="name"
        label={t('company.setup.name')}
        placeholder={t('company.setup.namePlaceholder')}
        autoComplete="organization"
        autoCapitalize="words"
        maxLength={100}
      />
      <FormSelectField
        name="industry"
        label={t('company.setup.industry')}
        options={INDUSTRIES.map((value) => ({ value, label: t(`labels.industry.${value}`) }))}
      />
      <FormSelectField
        name="size"
        label={t('company.setup.size')}
        options={COMPANY_SIZES.map((value) => ({
          value,
          label: t('company.size', { size: value }),
        }))}
      />
      <TextField
        label={t('company.setup.creditCode')}
        hint={t('company.setup.creditCodeHint')}
        value={creditCode.value}
        error={(touched && error) || creditCodeError}
        onChangeText={(text) => void setValue(text)}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        maxLength={32}
      />
    </Column>
  );
}
