import type { ApplicationDecision, ApplicationDetail } from '@spotlit/common/api';
import { getDecision } from '@spotlit/common/applications/status';
import { useDecideApplications } from '@spotlit/common/queries/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { ApplicationStatusChip } from './ApplicationStatusChip';
import { DecisionButtons } from './DecisionButtons';

interface DecisionFooterProps {
  application: ApplicationDetail;
  /** Undefined for the last candidate. */
  onNext?: () => void;
}

export function DecisionFooter({ application, onNext }: DecisionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const { mutate, isPending, variables } = useDecideApplications();
  const { id, status, decisionVersion, decidedBy, decidedAt, opening } = application;

  function decide(decision: ApplicationDecision | null): void {
    mutate({ body: { changes: [{ applicationId: id, decision, decisionVersion }] } });
  }

  if (getDecision(status) === null) {
    const pendingDecision = isPending ? variables.body.changes[0]?.decision : null;
    return (
      <DecisionButtons disabled={isPending} pendingDecision={pendingDecision} onDecide={decide} />
    );
  }

  const deciderName = decidedBy
    ? (decidedBy.displayName ?? t('applications.detail.formerColleague'))
    : t('applications.decision.integration');
  return (
    <>
      <Row gap="sm">
        <ApplicationStatusChip status={status} />
        <Column gap="none" fill>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {deciderName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {decidedAt && formatRelativeTime(decidedAt)}
          </Text>
        </Column>
        <Button
          title={t('applications.decision.undo')}
          variant="ghost"
          size="small"
          loading={isPending}
          onPress={() => decide(null)}
        />
      </Row>
      {onNext ? (
        <Button title={t('applications.decision.next')} onPress={onNext} />
      ) : (
        <Button
          title={t('applications.decision.backToTable')}
          variant="secondary"
          onPress={() => router.dismissTo(`/openings/${opening.id}`)}
        />
      )}
    </>
  );
}
