import type { Integration } from '@spotlit/common/api';
import { useIssueApiSecret } from '@spotlit/common/queries/integration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

import { CopyableValue } from './CopyableValue';
import { SecretSheet, useConfirmRotation } from './SecretSheet';

export function CredentialSection({ integration }: { integration: Integration }): ReactElement {
  const { t } = useTranslation();
  const confirmRotation = useConfirmRotation();
  const issueSecret = useIssueApiSecret();
  const { apiUrl, clientId } = integration;

  async function createOrRotateSecret(): Promise<void> {
    if (clientId === null || (await confirmRotation())) await issueSecret.mutateAsync({});
  }

  return (
    <Section
      title={t('integration.credential.title')}
      description={t('integration.credential.description')}
    >
      {clientId !== null && (
        <Card variant="secondary">
          <CopyableValue label={t('integration.credential.apiUrl')} value={apiUrl} />
          <Divider />
          <CopyableValue label={t('integration.credential.clientId')} value={clientId} />
        </Card>
      )}
      <Button
        variant={clientId === null ? 'primary' : 'secondary'}
        size={clientId === null ? 'large' : 'small'}
        icon="key-outline"
        title={t(
          clientId === null ? 'integration.credential.create' : 'integration.credential.rotate',
        )}
        onPress={createOrRotateSecret}
      />
      <SecretSheet
        title={t('integration.credential.secretTitle')}
        secret={issueSecret.data?.secret}
        onClose={issueSecret.reset}
      />
    </Section>
  );
}
