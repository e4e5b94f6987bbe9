import {
  useIssueWebhookSecret,
  useSendTestEvent,
  useSetWebhookUrl,
} from '@spotlit/common/queries/integration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { SecretSheet, useConfirmRotation } from './SecretSheet';
import { SetupCard } from './SetupCard';

export function WebhookSection({ webhookUrl }: { webhookUrl: string | null }): ReactElement {
  const { t } = useTranslation();
  const confirmRotation = useConfirmRotation();
  const setUrl = useSetWebhookUrl();
  const issueSecret = useIssueWebhookSecret();
  const sendTestEvent = useSendTestEvent();
  const { draft, saveDraft, clearDraft } = useDraft<string>('webhookUrl');
  const text = draft ?? webhookUrl ?? '';
  const enteredUrl = text.trim() || null;
  const isChanged = enteredUrl !== webhookUrl;

  async function rotateSecret(): Promise<void> {
    if (await confirmRotation()) await issueSecret.mutateAsync({});
  }

  function closeSecret(): void {
    setUrl.reset();
    issueSecret.reset();
  }

  return (
    <SetupCard
      icon="flash"
      isActive={webhookUrl !== null}
      title={t('integration.webhook.title')}
      description={t('integration.webhook.description')}
    >
      <TextField
        label={t('integration.webhook.label')}
        placeholder="https://"
        hint={webhookUrl === null ? undefined : t('integration.webhook.removeHint')}
        error={setUrl.error ? getErrorMessage(setUrl.error) : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        value={text}
        onChangeText={saveDraft}
      />
      {isChanged && (
        <Button
          variant="secondary"
          size="small"
          title={t('common.save')}
          loading={setUrl.isPending}
          onPress={() => setUrl.mutate({ body: { url: enteredUrl } }, { onSuccess: clearDraft })}
        />
      )}
      {!isChanged && webhookUrl !== null && (
        <>
          <Button
            variant="secondary"
            size="small"
            icon="paper-plane-outline"
            title={t('integration.webhook.sendTest')}
            onPress={() => sendTestEvent.mutateAsync({})}
          />
          <Button
            variant="ghost"
            size="small"
            title={t('integration.webhook.rotate')}
            onPress={rotateSecret}
          />
        </>
      )}
      <SecretSheet
        title={t('integration.webhook.secretTitle')}
        secret={issueSecret.data?.secret ?? setUrl.data?.secret}
        onClose={closeSecret}
      />
    </SetupCard>
  );
}
