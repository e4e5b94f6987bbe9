import { getDecision } from '@spotlit/common/applications/status';
import { formatPhone } from '@spotlit/common/phone';
import { useApplication, useNextApplication } from '@spotlit/common/queries/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getApplicationHref,
  useApplicationParams,
} from '@/components/applications/applicationHref';
import { ApplicationReport } from '@/components/applications/ApplicationReport';
import { DecisionFooter } from '@/components/applications/DecisionFooter';
import { MissingReport } from '@/components/applications/MissingReport';
import { useApplicantName } from '@/components/applications/useApplicantName';
import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, filter } = useApplicationParams();
  const query = useApplication(id);
  const application = query.data;
  const name = useApplicantName(application);
  const nextId = useNextApplication(id, filter).data?.applicationId;
  const openNext = nextId ? () => router.replace(getApplicationHref(nextId, filter)) : undefined;
  const isDecided = !!application && getDecision(application.status) !== null;

  return (
    <Screen
      key={id}
      glow={!!application?.reportId}
      header={
        <Header
          title={application && name}
          subtitle={
            application?.name && application.phone ? formatPhone(application.phone) : undefined
          }
          actions={
            openNext &&
            !isDecided && (
              <Button
                title={t('applications.decision.nextShort')}
                accessibilityLabel={t('applications.decision.next')}
                variant="ghost"
                size="small"
                onPress={openNext}
              />
            )
          }
        />
      }
      footer={
        !!application?.reportId && <DecisionFooter application={application} onNext={openNext} />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ReportSkeleton />}>
        {(detail) =>
          detail.reportId ? (
            <ApplicationReport application={detail} reportId={detail.reportId} />
          ) : (
            <MissingReport application={detail} />
          )
        }
      </QueryState>
    </Screen>
  );
}
