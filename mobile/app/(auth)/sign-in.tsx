import { DEFAULT_COUNTRY, normalizePhone } from '@spotlit/common/phone';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPicker } from '@/components/auth/CountryPicker';
import { LegalAgreement } from '@/components/settings/LegalAgreement';
import { StepScreen } from '@/components/ui/StepScreen';
import { TextField } from '@/components/ui/TextField';
import { useSendCode } from '@/hooks/useSendCode';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useSignInStore } from '@/stores/signIn';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const role = useSignInStore((signIn) => signIn.role);
  const sendCode = useSendCode();

  const form = useFormik({
    initialValues: { phone: '', country: DEFAULT_COUNTRY },
    onSubmit: async (values, { setFieldError }) => {
      const phone = normalizePhone(values.phone, values.country);
      if (!phone) return setFieldError('phone', t('errors.invalid_phone'));
      try {
        await sendCode(phone);
        router.navigate('/verify');
      } catch (error) {
        setFieldError('phone', getErrorMessage(error));
      }
    },
  });

  return (
    <StepScreen
      title={t('auth.phone.title')}
      description={t(`auth.phone.${role}`)}
      submitButton={{
        title: t('auth.phone.submit'),
        loading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <TextField
        autoFocus
        label={t('auth.phone.label')}
        value={form.values.phone}
        error={form.errors.phone}
        onChangeText={form.handleChange('phone')}
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        inputMode="tel"
        autoComplete="tel"
        maxLength={32}
        leading={
          <CountryPicker
            value={form.values.country}
            onChange={(country) => void form.setFieldValue('country', country)}
          />
        }
      />
      <LegalAgreement />
    </StepScreen>
  );
}
