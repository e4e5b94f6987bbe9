import { useMyCompany } from '@spotlit/common/queries/accounts';
import { usePoolSearch } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchToolbar, type Search } from '@/components/pool/SearchToolbar';
import { TalentCard } from '@/components/pool/TalentCard';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';

const EMPTY_SEARCH: Search = { text: '' };

export default function EmployerTalentScreen(): ReactElement {
  const { t } = useTranslation();
  const quota = useMyCompany().data?.downloadQuota;
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const { keyword, position, cityCode, experience, minScore } = search;
  const searchQuery = { keyword, positionId: position?.id, cityCode, experience, minScore };
  const cards = usePoolSearch(searchQuery);

  const actions = (
    <>
      {quota !== undefined && (
        <Chip
          icon="download-outline"
          label={t('pool.search.quotaChip', { quota })}
          accessibilityLabel={t('pool.search.quota', { count: quota })}
          onPress={() => router.push('/quota')}
        />
      )}
      <IconButton
        icon="bookmark-outline"
        variant="glass"
        label={t('pool.saved.title')}
        onPress={() => router.push('/talent/saved')}
      />
    </>
  );

  const emptyState = Object.values(searchQuery).some(Boolean) ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('pool.search.noMatchTitle')}
      message={t('pool.search.noMatchMessage')}
      action={{ label: t('pool.search.clear'), onPress: () => setSearch(EMPTY_SEARCH) }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('pool.search.emptyTitle')}
      message={t('pool.search.emptyMessage')}
      action={{
        label: t('pool.search.createPosition'),
        onPress: () => router.push('/openings/new'),
      }}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('common.tabs.talent')}
          subtitle={t('pool.search.subtitle')}
          actions={actions}
        />
      }
      toolbar={<SearchToolbar search={search} onChange={setSearch} />}
    >
      <PagedList
        // A new key returns the list to its top, where the best match is.
        key={JSON.stringify(searchQuery)}
        query={cards}
        keyExtractor={({ id }) => id}
        renderItem={(card) => <TalentCard card={card} />}
        skeleton={<SkeletonList count={3} height={220} />}
        empty={emptyState}
      />
    </Screen>
  );
}
