import type { TeamRole } from '@spotlit/common/api';
import { DEFAULT_COUNTRY, normalizePhone } from '@spotlit/common/phone';
import { useAddSeat } from '@spotlit/common/queries/team';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPicker } from '@/components/auth/CountryPicker';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { RoleOptions } from './RoleOptions';

export function SeatForm({ onAdded }: { onAdded: () => void }): ReactElement {
  const { t } = useTranslation();
  const addSeat = useAddSeat();
  const form = useFormik({
    initialValues: { phone: '', country: DEFAULT_COUNTRY, role: 'recruiter' as TeamRole },
    onSubmit: async ({ role, ...values }, { setFieldError }) => {
      const phone = normalizePhone(values.phone, values.country);
      if (!phone) return setFieldError('phone', t('errors.invalid_phone'));
      try {
        await addSeat.mutateAsync({ body: { phone, role } });
        showToast(t('company.team.seatAdded'));
        onAdded();
      } catch (error) {
        setFieldError('phone', getErrorMessage(error));
      }
    },
  });

  return (
    <>
      <TextField
        label={t('company.team.phone')}
        value={form.values.phone}
        error={form.errors.phone}
        onChangeText={form.handleChange('phone')}
        inputMode="tel"
        autoComplete="off"
        maxLength={32}
        leading={
          <CountryPicker
            value={form.values.country}
            onChange={(country) => void form.setFieldValue('country', country)}
          />
        }
      />
      <RoleOptions
        value={form.values.role}
        onChange={(role) => void form.setFieldValue('role', role)}
      />
      <Button title={t('company.team.sendSeat')} onPress={form.submitForm} />
    </>
  );
}
