import type { ApplicationDecision, ApplicationDetail } from '@spotlit/common/api';
import { getDecision } from '@spotlit/common/applications/status';
import { useDecideApplications } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { SHORTCUT_KEYS, useShortcut } from '@/hooks/useShortcut';

import { ApplicationStatusChip } from './ApplicationStatusChip';

export function DecisionControls({
  application,
}: {
  application: ApplicationDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const { mutate, isPending } = useDecideApplications();
  const { id: applicationId, status, decisionVersion, decidedBy, decidedAt } = application;
  const currentDecision = getDecision(status);
  const deciderName = decidedBy
    ? (decidedBy.displayName ?? t('applications.detail.formerColleague'))
    : t('applications.decision.integration');

  function decide(decision: ApplicationDecision | null): void {
    if (isPending || decision === currentDecision) return;
    mutate({ body: { changes: [{ applicationId, decision, decisionVersion }] } });
  }
  useShortcut('shortlist', () => decide('shortlisted'));
  useShortcut('reject', () => decide('rejected'));
  useShortcut('undo', () => decide(null));

  return (
    <>
      <div role="status" className="text-right">
        {currentDecision && (
          <>
            <ApplicationStatusChip status={status} />
            <p className="mt-0.5 max-w-56 truncate text-caption text-muted">
              {deciderName} · {decidedAt && formatRelativeTime(decidedAt)}
            </p>
          </>
        )}
      </div>
      {currentDecision ? (
        <Button
          variant="ghost"
          aria-keyshortcuts={SHORTCUT_KEYS.undo}
          disabled={isPending}
          onClick={() => decide(null)}
        >
          {t('applications.decision.undo')}
        </Button>
      ) : (
        <>
          <Button
            aria-keyshortcuts={SHORTCUT_KEYS.reject}
            disabled={isPending}
            onClick={() => decide('rejected')}
          >
            {t('applications.decision.reject')}
          </Button>
          <Button
            variant="primary"
            icon={IoCheckmark}
            aria-keyshortcuts={SHORTCUT_KEYS.shortlist}
            disabled={isPending}
            onClick={() => decide('shortlisted')}
          >
            {t('applications.decision.shortlist')}
          </Button>
        </>
      )}
    </>
  );
}
