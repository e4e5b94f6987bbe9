import { radii } from '@spotlit/common/tokens';
import type { ComponentProps, ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';

interface PendingScreenProps {
  title?: string;
  query: ComponentProps<typeof QueryState>['query'];
}

/** The loading, offline or error state of a screen whose header and footer need the query's data. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  const skeleton = (
    <>
      <Skeleton height={216} radius={radii.sheet} />
      <SkeletonList count={3} height={56} />
    </>
  );
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
