import type { ConsentRequest } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useAnswerConsentRequest } from '@spotlit/common/queries/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Row } from '@/components/ui/Flex';

export function ConsentAnswerButtons({ request }: { request: ConsentRequest }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const answerRequest = useAnswerConsentRequest();
  const isDisabled = !isOnline || answerRequest.isPending;
  const path = { requestId: request.id };

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('services.consent.declineTitle'),
      message: t('services.consent.declineMessage'),
      confirmLabel: t('services.consent.decline'),
      destructive: true,
    });
    if (isConfirmed) await answerRequest.mutateAsync({ path, body: { answer: 'declined' } });
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('services.consent.revokeTitle'),
      message: t('services.consent.revokeMessage'),
      confirmLabel: t('services.consent.revokeConfirm'),
      destructive: true,
    });
    if (isConfirmed) await answerRequest.mutateAsync({ path, body: { answer: 'revoked' } });
  }

  if (request.status === 'granted') {
    return (
      <Button
        title={t('services.consent.revoke')}
        variant="destructive"
        disabled={isDisabled}
        onPress={confirmRevocation}
      />
    );
  }
  return (
    <Row>
      <Button
        title={t('services.consent.decline')}
        variant="secondary"
        disabled={isDisabled}
        onPress={confirmDecline}
        style={styles.button}
      />
      <Button
        title={t('services.consent.grant')}
        disabled={isDisabled}
        onPress={() => answerRequest.mutateAsync({ path, body: { answer: 'granted' } })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
