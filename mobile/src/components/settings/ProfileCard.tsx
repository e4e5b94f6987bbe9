import { formatPhone } from '@spotlit/common/phone';
import { useUpdateMe } from '@spotlit/common/queries/accounts';
import { spacing } from '@spotlit/common/tokens';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/stores/session';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, phone } = useCurrentUser();
  const updateMe = useUpdateMe();
  const [isEditing, setIsEditing] = useState(false);

  async function saveProfile(body: { displayName: string }): Promise<void> {
    await updateMe.mutateAsync({ body });
    setIsEditing(false);
    showToast(t('settings.profile.saved'), { tone: 'success' });
  }

  return (
    <Card variant="hero" style={styles.card}>
      <Row>
        <Avatar name={displayName} size={52} />
        <Column gap="none" fill>
          <Text variant="heading">{displayName}</Text>
          <Text variant="small" color="secondary">
            {formatPhone(phone ?? '')}
          </Text>
        </Column>
        <IconButton
          icon="create-outline"
          label={t('settings.profile.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <Sheet
        visible={isEditing}
        title={t('settings.profile.edit')}
        onClose={() => setIsEditing(false)}
      >
        <Formik
          initialValues={{ displayName: displayName ?? '' }}
          validationSchema={object({
            displayName: string().trim().required(t('auth.profile.required')),
          })}
          onSubmit={saveProfile}
        >
          {({ submitForm }) => (
            <>
              <FormTextField
                name="displayName"
                label={t('auth.profile.label')}
                autoComplete="name"
                autoCapitalize="words"
                maxLength={50}
              />
              <Button title={t('common.save')} onPress={submitForm} />
            </>
          )}
        </Formik>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
