import type { Opening } from '@spotlit/common/api';
import { useOpening } from '@spotlit/common/queries/openings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

interface OpeningLoaderProps {
  /** The header's title until the opening has loaded. */
  title: string;
  children: (opening: Opening) => ReactElement;
}

/** Loads the opening of the route's `id`, for a screen that cannot render without it. */
export function OpeningLoader({ title, children }: OpeningLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpening(id);
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
