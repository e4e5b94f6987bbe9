import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/stores/session';

import { CheckInRow } from './CheckInRow';

export function WaysToEarn(): ReactElement {
  const { t } = useTranslation();
  const isCandidate = useCurrentUser().role === 'candidate';
  return (
    <Section title={t('points.earn.title')}>
      <RowGroup>
        <CheckInRow variant="plain" />
        {isCandidate && (
          <ListRow
            variant="plain"
            icon="videocam"
            title={t('points.earn.interview')}
            subtitle={t('points.earn.interviewHint')}
            onPress={() => router.push('/positions')}
          />
        )}
        <ListRow
          variant="plain"
          icon="school"
          tone="warning"
          title={t('points.earn.course')}
          subtitle={t('points.earn.courseHint')}
          onPress={() =>
            isCandidate ? router.dismissTo('/courses') : router.push('/employer/courses')
          }
        />
      </RowGroup>
    </Section>
  );
}
