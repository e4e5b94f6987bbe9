import type { OpeningStatus } from '@spotlit/common/api';
import { useOpenings } from '@spotlit/common/queries/openings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningCard } from '@/components/openings/OpeningCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/Skeleton';

const STATUSES: OpeningStatus[] = ['open', 'closed'];

export default function OpeningsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OpeningStatus>('open');
  const query = useOpenings({ status });
  const createAction = { label: t('openings.create'), onPress: () => router.push('/openings/new') };

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('openings.list.title')}
          actions={<IconButton icon="add" variant="glass" {...createAction} />}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('openings.list.status')}
          options={STATUSES.map((value) => ({ value, label: t(`labels.openingState.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(opening) => <OpeningCard opening={opening} />}
        skeleton={<SkeletonList count={3} height={200} />}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t(`openings.list.${status}.emptyTitle`)}
            message={t(`openings.list.${status}.emptyMessage`)}
            action={status === 'open' ? createAction : undefined}
          />
        }
      />
    </Screen>
  );
}
