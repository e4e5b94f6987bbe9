import { useUpdateMe } from '@spotlit/common/queries/accounts';
import { spacing } from '@spotlit/common/tokens';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { Intro } from '@/components/ui/Intro';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { useCurrentUser } from '@/stores/session';

const MAX_NAME_LENGTH = 50;

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const updateMe = useUpdateMe();
  const { draft, saveDraft, clearDraft } = useDraft<{ displayName: string }>('profile');

  return (
    <Formik
      initialValues={draft ?? { displayName: '' }}
      validationSchema={object({
        displayName: string().trim().required(t('auth.profile.required')),
      })}
      onSubmit={async ({ displayName }) => {
        await updateMe.mutateAsync({ body: { displayName: displayName.trim() } });
        clearDraft();
      }}
    >
      {({ values, isSubmitting, submitForm, handleSubmit }) => (
        <Screen
          glow
          contentStyle={styles.content}
          footer={
            <>
              <Button title={t('common.continue')} loading={isSubmitting} onPress={submitForm} />
              <SignOutButton />
            </>
          }
        >
          <FormDraft onChange={saveDraft} />
          <Avatar name={values.displayName} size={72} />
          <Intro
            title={t('auth.profile.title')}
            description={t(
              role === 'candidate' ? 'auth.profile.candidate' : 'auth.profile.colleague',
            )}
          />
          <FormTextField
            autoFocus
            name="displayName"
            label={t('auth.profile.label')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            maxLength={MAX_NAME_LENGTH}
            onSubmitEditing={() => handleSubmit()}
          />
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.section },
});
