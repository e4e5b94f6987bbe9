import { usePinPoolReport, usePoolProfile } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

/** Offers to put the candidate's own report on their talent pool card. */
export function PinReportOffer({ reportId }: { reportId: string }): ReactElement | null {
  const { t } = useTranslation();
  const profile = usePoolProfile().data;
  const pinReport = usePinPoolReport();
  if (!profile) return null;

  if (profile.pinnedReport?.id === reportId) {
    return (
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title={t('pool.offer.pinned')}
        subtitle={t('pool.title')}
        onPress={() => router.push('/pool')}
      />
    );
  }

  const offer =
    profile.status === 'out'
      ? {
          title: t('pool.intro.title'),
          message: t('pool.offer.joinMessage'),
          actionTitle: t('pool.intro.action'),
          accept: () => router.push(`/pool/edit?reportId=${reportId}`),
        }
      : {
          title: t('pool.offer.pinTitle'),
          message: t(
            profile.pinnedReport ? 'pool.offer.replaceMessage' : 'pool.offer.hiddenMessage',
          ),
          actionTitle: t('pool.offer.pin'),
          accept: () => pinReport.mutateAsync({ body: { reportId } }),
        };
  return (
    <Card variant="secondary">
      <Row align="flex-start">
        <IconCircle name="people" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{offer.title}</Text>
          <Text variant="small" color="muted">
            {offer.message}
          </Text>
        </Column>
      </Row>
      <Button title={offer.actionTitle} variant="secondary" size="small" onPress={offer.accept} />
    </Card>
  );
}
