import type { ApplicationDetail } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Timeline } from '@/components/ui/Timeline';
import { useFormatter } from '@/hooks/useFormatter';

import { CallRow } from './CallRow';

/** Says why an application has no report. */
export function MissingReport({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, activityAt, opening, phone } = application;

  if (status === 'invited' || status === 'started') {
    return (
      <>
        <Card variant="secondary">
          <Timeline
            steps={[
              { title: t('labels.applicationStatus.invited'), status: 'done' },
              {
                title: t(`applications.detail.${status}.title`),
                description: t(`applications.detail.${status}.message`, {
                  date: formatDate(activityAt),
                }),
                status: 'current',
              },
              { title: t('applications.detail.reportStep'), status: 'upcoming' },
              { title: t('applications.detail.decisionStep'), status: 'upcoming' },
            ]}
          />
        </Card>
        <Section title={t('applications.detail.nextSteps')}>
          {!!phone && <CallRow phone={phone} />}
          <ListRow
            icon="notifications"
            tone="warning"
            title={t('applications.detail.remind')}
            subtitle={t('applications.detail.remindHint')}
            onPress={() => router.push(`/openings/${opening.id}/invite`)}
          />
        </Section>
      </>
    );
  }
  return (
    <EmptyState
      icon="person-remove"
      tone="neutral"
      title={t('applications.detail.withdrawn.title')}
      message={t('applications.detail.withdrawn.message')}
      action={{
        label: t('applications.decision.backToTable'),
        onPress: () => router.dismissTo(`/openings/${opening.id}`),
      }}
    />
  );
}
