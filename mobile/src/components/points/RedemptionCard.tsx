import type { Redemption } from '@spotlit/common/api';
import { REDEMPTION_TONES } from '@spotlit/common/rewards';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column, Row } from '@/components/ui/Flex';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { RewardArt } from './RewardArt';

export function RedemptionCard({ redemption }: { redemption: Redemption }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { reward, cost, status, threadId, deliveryAddress, note, createdAt } = redemption;
  return (
    <Card variant="secondary">
      <Row gap="lg">
        <RewardArt reward={reward} width={72} height={72} />
        <Column fill gap="xs" align="flex-start">
          <Text variant="bodyStrong">{reward.name[useLanguage()]}</Text>
          <Text variant="caption" color="muted">
            {`${t('points.amount', { count: cost })} · ${formatDate(createdAt)}`}
          </Text>
          <StatusChip
            label={t(`labels.redemptionStatus.${status}`)}
            tone={REDEMPTION_TONES[status]}
          />
        </Column>
      </Row>
      {deliveryAddress && (
        <>
          <Divider />
          <ExplainerRow
            icon="location"
            tone="neutral"
            title={deliveryAddress.recipient}
            message={deliveryAddress.address}
          />
        </>
      )}
      {note && (
        <Text variant="small" selectable>
          {note}
        </Text>
      )}
      {threadId && (
        <Button
          variant="secondary"
          size="small"
          icon="chatbubbles-outline"
          title={t('points.redemptions.openChat')}
          onPress={() => router.push(`/threads/${threadId}`)}
        />
      )}
    </Card>
  );
}
