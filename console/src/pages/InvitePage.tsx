import { useInvitationStatus } from '@spotlit/common/queries/invitations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLockClosed } from 'react-icons/io5';

import { InvitationCard } from '@/components/invitations/InvitationCard';
import { InviteLinkCard } from '@/components/invitations/InviteLinkCard';
import { ReminderCard } from '@/components/invitations/ReminderCard';
import { useCurrentOpening } from '@/components/openings/OpeningLayout';
import { EmptyState, QueryState } from '@/components/ui/states';

export function InvitePage(): ReactElement {
  const { t } = useTranslation();
  const opening = useCurrentOpening();
  const query = useInvitationStatus(opening.id);

  if (!opening.isAccepting) {
    return (
      <EmptyState
        icon={IoLockClosed}
        tone="neutral"
        title={t('results.invite.closedTitle')}
        message={t('results.invite.closedMessage')}
      />
    );
  }
  return (
    <QueryState query={query}>
      {(status) => (
        <div className="grid grid-cols-[3fr_2fr] items-start gap-4">
          <InvitationCard openingId={opening.id} status={status} />
          <div className="space-y-4">
            <InviteLinkCard opening={opening} />
            {status.unfinishedCount > 0 && <ReminderCard openingId={opening.id} status={status} />}
          </div>
        </div>
      )}
    </QueryState>
  );
}
