import { useCheckIn, usePoints } from '@spotlit/common/queries/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export function CheckInRow({ variant }: { variant?: 'pill' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceAdapters();
  const checkIn = useCheckIn();
  const isDone = usePoints().data?.hasCheckedInToday;

  async function submitCheckIn(): Promise<void> {
    await checkIn.mutateAsync({});
    haptics.play('success');
  }

  return (
    <ListRow
      variant={variant}
      icon={isDone ? 'checkmark' : 'sunny'}
      tone={isDone ? 'success' : 'warning'}
      title={t(isDone ? 'points.checkIn.doneTitle' : 'points.checkIn.title')}
      subtitle={t(isDone ? 'points.checkIn.done' : 'points.checkIn.prompt')}
      trailing={
        isDone === false && (
          <Button
            variant="secondary"
            size="small"
            title={t('points.checkIn.action')}
            onPress={submitCheckIn}
          />
        )
      }
    />
  );
}
