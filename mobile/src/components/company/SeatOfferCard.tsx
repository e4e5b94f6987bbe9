import type { SeatOffer } from '@spotlit/common/api';
import { useAcceptSeat, useDeclineSeat } from '@spotlit/common/queries/team';
import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { VerificationChip } from './VerificationChip';

export function SeatOfferCard({ offer }: { offer: SeatOffer }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const acceptSeat = useAcceptSeat();
  const declineSeat = useDeclineSeat();
  const { name, isVerified } = offer.company;
  const path = { seatId: offer.id };

  async function confirmAndDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('company.setup.declineTitle', { name }),
      confirmLabel: t('company.setup.decline'),
      destructive: true,
    });
    if (isConfirmed) await declineSeat.mutateAsync({ path });
  }

  return (
    <Card variant="hero" style={styles.card}>
      <Row align="flex-start">
        <IconCircle name="business" tone="brand" size={48} />
        <Column gap="xs" fill>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="secondary">
            {t('company.setup.offeredRole', { role: t(`labels.role.${offer.role}`) })}
          </Text>
          <VerificationChip isVerified={isVerified} />
        </Column>
      </Row>
      <Column gap="xs">
        <Button
          title={t('company.setup.accept')}
          onPress={() => acceptSeat.mutateAsync({ path })}
        />
        <Button
          title={t('company.setup.decline')}
          variant="ghost"
          size="small"
          onPress={confirmAndDecline}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.screen, paddingBottom: spacing.sm } });
