import type { JoinOptions } from '@spotlit/common/api';
import { useCancelJoinRequest } from '@spotlit/common/queries/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';

const DISPUTE_TONES = { open: 'info', upheld: 'success', dismissed: 'warning' } as const;

/** The state of the user's request to join and of their latest dispute. */
export function ClaimNotices({ joinRequest, dispute }: Omit<JoinOptions, 'seats'>): ReactElement {
  const { t } = useTranslation();
  const cancelJoinRequest = useCancelJoinRequest();
  const isPending = joinRequest?.status === 'pending';
  return (
    <>
      {joinRequest && (
        <Notice
          tone={isPending ? 'info' : 'warning'}
          icon={isPending ? 'time' : undefined}
          title={t(`company.claim.${joinRequest.status}.title`, { name: joinRequest.company.name })}
          message={t(`company.claim.${joinRequest.status}.message`)}
        >
          <NoticeButton
            title={t(isPending ? 'company.claim.cancelRequest' : 'company.claim.dismiss')}

            onPress={() => cancelJoinRequest.mutateAsync({})}
          />
        </Notice>
      )}
      {dispute && (
        <Notice
          tone={DISPUTE_TONES[dispute.status]}
          title={t(`company.claim.${dispute.status}.title`)}
          message={t(`company.claim.${dispute.status}.message`, { creditCode: dispute.creditCode })}
        />
      )}
    </>
  );
}
