import { usePoints } from '@spotlit/common/queries/points';
import type { ReactElement } from 'react';

import { DestinationRow } from '@/components/navigation/DestinationRow';
import { useFormatter } from '@/hooks/useFormatter';

export function PointsRow(): ReactElement {
  const { formatNumber } = useFormatter();
  const points = usePoints().data;
  return <DestinationRow name="points" value={points && formatNumber(points.balance)} />;
}
