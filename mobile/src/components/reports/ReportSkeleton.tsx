import { radii } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Flex';
import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';

export function ReportSkeleton(): ReactElement {
  return (
    <>
      <Column gap="lg" align="center">
        <Skeleton width={168} height={168} radius={radii.pill} />
        <Skeleton width="60%" height={28} />
      </Column>
      <SkeletonList count={2} height={240} />
    </>
  );
}
