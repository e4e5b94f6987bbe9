import { parseInviteCode } from '@spotlit/common/openings/inviteCode';
import { useFetchInvite } from '@spotlit/common/queries/invitations';
import { fontSizes } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepScreen } from '@/components/ui/StepScreen';
import { TextField } from '@/components/ui/TextField';
import { getErrorMessage } from '@/i18n/getErrorMessage';

export default function EnterInviteCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const fetchInvite = useFetchInvite();
  const form = useFormik({
    initialValues: { code: '' },
    onSubmit: async ({ code }, { setFieldError }) => {
      const inviteCode = parseInviteCode(code);
      if (!inviteCode) return setFieldError('code', t('invitations.code.malformed'));
      try {
        await fetchInvite(inviteCode);
        router.replace(`/invite/${inviteCode}`);
      } catch (error) {
        setFieldError('code', getErrorMessage(error));
      }
    },
  });

  return (
    <StepScreen
      title={t('invitations.code.title')}
      description={t('invitations.code.description')}
      submitButton={{
        title: t('common.continue'),
        loading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <TextField
        autoFocus
        label={t('invitations.code.label')}
        value={form.values.code}
        error={form.errors.code}
        onChangeText={form.handleChange('code')}
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        style={styles.code}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: fontSizes.title, letterSpacing: 4, textAlign: 'center' },
});
