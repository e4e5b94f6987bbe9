import { useSavedCandidates } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateSummary } from '@/components/pool/CandidateSummary';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

export default function SavedCandidatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const query = useSavedCandidates();

  return (
    <Screen scroll={false} header={<Header title={t('pool.saved.title')} />}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(candidate) => (
          <Card variant="secondary" onPress={() => router.push(`/talent/${candidate.id}`)}>
            <CandidateSummary
              compact
              details={candidate}
              picture={<Avatar name={candidate.displayName} size={52} />}
            />
            <Text variant="caption" color="muted">
              {t('pool.saved.savedAt', { date: formatDate(candidate.savedAt) })}
            </Text>
          </Card>
        )}
        skeleton={<SkeletonList count={4} height={150} />}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('pool.saved.emptyTitle')}
            message={t('pool.saved.emptyMessage')}
            action={{
              label: t('pool.saved.search'),
              onPress: () => router.dismissTo('/employer/talent'),
            }}
          />
        }
      />
    </Screen>
  );
}
