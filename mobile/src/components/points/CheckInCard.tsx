import { useCheckIn, usePoints } from '@spotlit/common/queries/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export function CheckInCard(): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useDeviceAdapters();
  const checkIn = useCheckIn();
  const isDone = usePoints().data?.hasCheckedInToday;
  if (isDone === undefined) return null;

  async function submitCheckIn(): Promise<void> {
    await checkIn.mutateAsync({});
    haptics.play('success');
    showToast(t('points.checkIn.success'), { tone: 'success' });
  }

  return (
    <Card variant="secondary">
      <Row>
        <IconCircle
          name={isDone ? 'checkmark' : 'sunny-outline'}
          tone={isDone ? 'success' : 'warning'}
        />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t('points.checkIn.title')}</Text>
          <Text variant="small" color="muted">
            {t(isDone ? 'points.checkIn.done' : 'points.checkIn.prompt')}
          </Text>
        </Column>
        {!isDone && (
          <Button
            variant="secondary"
            size="small"
            title={t('points.checkIn.action')}
            onPress={submitCheckIn}
          />
        )}
      </Row>
    </Card>
  );
}
