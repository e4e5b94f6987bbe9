import type { Company } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentUser } from '@/stores/session';

export function CompanyLinks({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isAdmin = useCurrentUser().role === 'employer_admin';
  return (
    <>
      <Section title={t('company.groups.hiring')}>
        <Column gap="sm">
          <ListRow
            icon="briefcase"
            title={t('company.links.positions')}
            onPress={() => router.push('/openings')}
          />
          <ListRow
            icon="people"
            title={t('company.links.team')}
            onPress={() => router.push('/team')}
          />
          <ListRow
            icon="document-text"
            title={t('company.links.sharedReports')}
            onPress={() => router.push('/shared-reports')}
          />
          {isAdmin && (
            <ListRow
              icon="git-network"
              title={t('company.links.integration')}
              onPress={() => router.push('/integration')}
            />
          )}
        </Column>
      </Section>
      <Section title={t('company.groups.services')}>
        <Column gap="sm">
          <ListRow
            icon="shield-checkmark"
            tone="info"
            title={t('company.links.services')}
            onPress={() => router.push('/services')}
          />
          <ListRow
            icon="receipt"
            tone="info"
            title={t('company.links.orders')}
            onPress={() => router.push('/orders')}
          />
          <ListRow
            icon="download"
            tone="info"
            title={t('company.links.quota')}
            value={formatNumber(company.downloadQuota)}
            onPress={() => router.push('/quota')}
          />
        </Column>
      </Section>
      <Section title={t('company.groups.personal')}>
        <Column gap="sm">
          <ListRow
            icon="school"
            tone="success"
            title={t('company.links.courses')}
            onPress={() => router.push('/employer/courses')}
          />
          <ListRow
            icon="star"
            tone="warning"
            title={t('company.links.points')}
            onPress={() => router.push('/points')}
          />
          <ListRow
            icon="settings"
            tone="neutral"
            title={t('company.links.settings')}
            onPress={() => router.push('/settings')}
          />
        </Column>
      </Section>
    </>
  );
}
