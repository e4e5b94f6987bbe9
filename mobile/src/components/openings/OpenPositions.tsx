import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';

import { OpeningCard } from './OpeningCard';
import { useLatestOpenings } from './useLatestOpenings';

export function OpenPositions(): ReactElement {
  const { t } = useTranslation();
  const query = useLatestOpenings();
  return (
    <QueryState query={query} compact skeleton={<SkeletonList count={2} height={200} />}>
      {({ pages }) =>
        pages[0]?.items.length ? (
          <Section
            title={t('openings.home.openPositions')}
            action={{ label: t('common.seeAll'), onPress: () => router.push('/openings') }}
          >
            {pages[0].items.map((opening) => (
              <OpeningCard key={opening.id} opening={opening} />
            ))}
          </Section>
        ) : null
      }
    </QueryState>
  );
}
