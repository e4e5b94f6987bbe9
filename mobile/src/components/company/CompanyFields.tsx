import type { CompanySize, CompanyUpdate, Industry } from '@spotlit/common/api';
import { general } from '@spotlit/common/i18n/domains/general';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';

import { Column } from '@/components/ui/Flex';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';

const INDUSTRIES = Object.keys(general.en.labels.industry) as Industry[];
const COMPANY_SIZES: CompanySize[] = ['1-19', '20-99', '100-499', '500-1999', '2000+'];

export function buildCompanyRules(
  requiredMessage: string,
): Record<keyof CompanyUpdate, StringSchema> {
  const requiredText = string().trim().required(requiredMessage);
  return { name: requiredText, industry: requiredText, size: requiredText };
}

/** Place inside <Formik>. `children` follow the name, industry and size. */
export function CompanyFields({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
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
      {children}
    </Column>
  );
}
