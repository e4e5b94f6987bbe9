import type { AccountType } from '@spotlit/common/api';
import { listCountryOptions } from '@spotlit/common/countries';
import { DEFAULT_COUNTRY, normalizePhone } from '@spotlit/common/phone';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Select, TextField } from '@/components/ui/fields';
import { Tabs } from '@/components/ui/Tabs';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useLanguage } from '@/i18n/language';

const ACCOUNT_TYPES = ['candidate', 'employer', 'staff'] as const;

interface PhoneFormProps {
  role: AccountType;
  onRoleChange: (role: AccountType) => void;
  onSubmit: (phone: string) => Promise<void>;
}

export function PhoneForm({ role, onRoleChange, onSubmit }: PhoneFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useFormik({
    initialValues: { phone: '', country: DEFAULT_COUNTRY },
    validateOnBlur: false,
    onSubmit: async (values, { setFieldError }) => {
      const phone = normalizePhone(values.phone, values.country);
      if (!phone) return setFieldError('phone', t('errors.invalid_phone'));
      await onSubmit(phone).catch((error) => setFieldError('phone', getErrorMessage(error)));
    },
  });

  return (
    <form onSubmit={form.handleSubmit} className="flex flex-col gap-5">
      <h2 className="text-title">{t('shell.signIn.title')}</h2>
      <Tabs
        label={t('shell.signIn.accountType')}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`shell.signIn.${value}`) }))}
        value={role}
        onChange={onRoleChange}
      />
      <Select
        label={t('auth.phone.country')}
        options={listCountryOptions(language).map(({ value, name, callingCode }) => ({
          value,
          label: `${name} ${callingCode}`,
        }))}
        {...form.getFieldProps('country')}
      />
      <TextField
        autoFocus
        type="tel"
        autoComplete="tel"
        maxLength={32}
        label={t('auth.phone.label')}
        hint={t(`auth.phone.${role}`)}
        error={form.errors.phone}
        {...form.getFieldProps('phone')}
      />
      <Button type="submit" variant="primary" size="large" loading={form.isSubmitting}>
        {t('auth.phone.submit')}
      </Button>
    </form>
  );
}
