import type {
  ApplicationDecision,
  ApplicationDecisionChange,
  ApplicationSummary,
} from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';
import { getDecision } from '@spotlit/common/applications/status';
import { useDecideApplications } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { showToast } from '@/components/ui/toast';

import { DecisionButtons } from './DecisionButtons';
import type { Selection } from './useSelection';

/** Restores the decision that each row had before `savedChanges`. */
function buildUndoChanges(
  rows: ApplicationSummary[],
  savedChanges: ApplicationDecisionChange[],
): ApplicationDecisionChange[] {
  const previousDecisions = new Map(rows.map(({ id, status }) => [id, getDecision(status)]));
  return savedChanges.map((change) => ({
    ...change,
    decision: previousDecisions.get(change.applicationId) ?? null,
  }));
}

export function BulkDecisionBar({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending, variables } = useDecideApplications();
  const rows = selection.rows ?? [];
  const count = rows.length;

  function confirmRejection(): Promise<boolean> {
    return confirm({
      title: t('applications.decision.confirmTitle', { count }),
      message: t('applications.decision.confirmMessage'),
      confirmLabel: t('applications.decision.reject'),
      destructive: true,
    });
  }

  async function decide(decision: ApplicationDecision): Promise<void> {
    if (decision === 'rejected' && !(await confirmRejection())) return;
    const changes = rows.map(({ id, decisionVersion }) => ({
      applicationId: id,
      decision,
      decisionVersion,
    }));
    mutate(
      { body: { changes } },
      {
        onSuccess: (savedChanges) => {
          const undo = () => mutate({ body: { changes: buildUndoChanges(rows, savedChanges) } });
          showToast(t(`applications.decision.${decision}`, { count }), {
            action: { label: t('applications.decision.undo'), onPress: undo },
          });
          selection.exit();
        },
        onError: (error) => {
          // The selected rows hold the stale versions that the server refused.
          if (isApiError(error) && error.status === 409) selection.select([]);
        },
      },
    );
  }

  return (
    <DecisionButtons
      disabled={count === 0 || isPending}
      pendingDecision={isPending ? variables.body.changes[0]?.decision : null}
      onDecide={(decision) => void decide(decision)}
    />
  );
}
