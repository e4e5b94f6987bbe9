import type { TeamSeat } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useCancelSeat } from '@spotlit/common/queries/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/stores/session';

export function SeatRow({ seat }: { seat: TeamSeat }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancelSeat = useCancelSeat();
  const isAdmin = useCurrentUser().role === 'employer_admin';
  const phone = formatPhone(seat.phone);
  const cancelLabel = t('company.team.cancelSeat', { phone });

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: cancelLabel,
      confirmLabel: t('company.team.cancelSeatAction'),
      cancelLabel: t('company.team.keep'),
      destructive: true,
    });
    if (isConfirmed) await cancelSeat.mutateAsync({ path: { seatId: seat.id } });
  }

  return (
    <ListRow
      variant="plain"
      icon="hourglass"
      tone="warning"
      title={phone}
      subtitle={t(`labels.role.${seat.role}`)}
      trailing={
        isAdmin && (
          <IconButton icon="close" color="muted" label={cancelLabel} onPress={confirmAndCancel} />
        )
      }
    />
  );
}
