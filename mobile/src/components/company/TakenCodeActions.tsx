import { useFileDispute, useRequestToJoin } from '@spotlit/common/queries/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { ClaimForm } from './ClaimForm';

interface TakenCodeActionsProps {
  creditCode: string;
  onClaimSent: () => void;
}

export function TakenCodeActions({ creditCode, onClaimSent }: TakenCodeActionsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'join' | 'dispute' | null>(null);
  const requestToJoin = useRequestToJoin();
  const fileDispute = useFileDispute();
  const closeSheet = () => setOpenSheet(null);

  async function finishClaim(request: Promise<unknown>): Promise<void> {
    await request;
    closeSheet();
    onClaimSent();
  }

  return (
    <Card variant="secondary">
      <Text variant="small" color="secondary">
        {t('company.claim.message')}
      </Text>
      <Row gap="sm" wrap>
        <Button
          title={t('company.claim.askToJoin')}
          variant="secondary"
          size="small"
          onPress={() => setOpenSheet('join')}
        />
        <Button
          title={t('company.claim.dispute')}
          variant="ghost"
          size="small"
          onPress={() => setOpenSheet('dispute')}
        />
      </Row>
      <Sheet
        visible={openSheet === 'join'}
        title={t('company.claim.askToJoin')}
        onClose={closeSheet}
      >
        <ClaimForm
          draftKey="joinRequest"
          label={t('company.claim.name')}
          hint={t('company.claim.nameHint')}
          maxLength={50}
          submitLabel={t('company.claim.sendRequest')}
          onSubmit={(name) =>
            finishClaim(requestToJoin.mutateAsync({ body: { creditCode, name } }))
          }
        />
      </Sheet>
      <Sheet
        visible={openSheet === 'dispute'}
        title={t('company.claim.dispute')}
        onClose={closeSheet}
      >
        <ClaimForm
          multiline
          draftKey="dispute"
          label={t('company.claim.reason')}
          hint={t('company.claim.reasonHint')}
          maxLength={1000}
          submitLabel={t('company.claim.sendDispute')}
          onSubmit={(reason) =>
            finishClaim(fileDispute.mutateAsync({ body: { creditCode, reason } }))
          }
        />
      </Sheet>
    </Card>
  );
}
