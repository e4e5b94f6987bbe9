import type { ApplicationDetail } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatter } from '@/hooks/useFormatter';

/** Says why an application has no report. */
export function MissingReport({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, activityAt, opening } = application;

  if (status === 'invited' || status === 'started') {
    return (
      <EmptyState
        icon={status === 'invited' ? 'mail' : 'videocam'}
        title={t(`applications.detail.${status}.title`)}
        message={t(`applications.detail.${status}.message`, { date: formatDate(activityAt) })}
        action={{
          label: t('applications.detail.remind'),
          onPress: () => router.push(`/openings/${opening.id}/invite`),
        }}
      />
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
