import type { PriceList } from '@spotlit/common/api';
import { usePrices } from '@spotlit/common/queries/orders';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

interface PriceLoaderProps {
  title: string;
  /** Renders its own Screen. */
  children: (prices: PriceList) => ReactElement;
}

export function PriceLoader({ title, children }: PriceLoaderProps): ReactElement {
  const query = usePrices();
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
