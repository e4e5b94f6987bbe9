import type { Integration } from '@spotlit/common/api';
import { useIssueApiSecret } from '@spotlit/common/queries/integration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

import { CopyableValue } from './CopyableValue';
import { SecretSheet, useConfirmRotation } from './SecretSheet';
import { SetupCard } from './SetupCard';

export function CredentialSection({ integration }: { integration: Integration }): ReactElement {
  const { t } = useTranslation();
  const confirmRotation = useConfirmRotation();
  const issueSecret = useIssueApiSecret();
  const { apiUrl, clientId, isSecretRevoked } = integration;
  const isActive = clientId !== null && !isSecretRevoked;

  async function createOrRotateSecret(): Promise<void> {
    if (!isActive || (await confirmRotation())) await issueSecret.mutateAsync({});
  }

  return (
    <SetupCard
      icon="key"
      isActive={isActive}
      title={t('integration.credential.title')}
      description={t('integration.credential.description')}
    >
      {isSecretRevoked && <Notice tone="warning" message={t('integration.credential.revoked')} />}
      {clientId !== null && (
        <>
          <Divider />
          <CopyableValue label={t('integration.credential.apiUrl')} value={apiUrl} />
          <Divider />
          <CopyableValue label={t('integration.credential.clientId')} value={clientId} />
        </>
      )}
      <Button
        variant={isActive ? 'secondary' : 'primary'}
        size={isActive ? 'small' : 'large'}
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
    </SetupCard>
  );
}
