import { usePoolDownloaders } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { CompanyBlockRow } from './CompanyBlockRow';

const RECENT_COUNT = 3;

/** Someone outside the pool sees this section only if they were downloaded earlier. */
export function RecentDownloaders({ isMember }: { isMember: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const query = usePoolDownloaders();
  const downloaders = query.data?.pages[0]?.items ?? [];
  if (!isMember && downloaders.length === 0) return null;

  const seeAll = { label: t('common.seeAll'), onPress: () => router.push('/pool/downloads') };
  return (
    <Section
      title={t('pool.downloaders.title')}
      action={downloaders.length > RECENT_COUNT ? seeAll : undefined}
    >
      <QueryState query={query} compact>
        {() =>
          downloaders.length === 0 ? (
            <Text variant="small" color="muted">
              {t('pool.downloaders.emptyMessage')}
            </Text>
          ) : (
            downloaders
              .slice(0, RECENT_COUNT)
              .map((downloader) => <CompanyBlockRow key={downloader.company.id} {...downloader} />)
          )
        }
      </QueryState>
    </Section>
  );
}
