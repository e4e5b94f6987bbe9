import { usePoints } from '@spotlit/common/queries/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentUser } from '@/stores/session';

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { role } = useCurrentUser();
  return (
    <QueryState compact query={usePoints()} skeleton={<Skeleton height={150} />}>
      {({ balance }) => (
        <Card variant="hero">
          <Row>
            <Column fill gap="none">
              <Text variant="label" color="secondary">
                {t('points.balance')}
              </Text>
              <Text variant="display" tabular>
                {formatNumber(balance)}
              </Text>
            </Column>
            <IconCircle name="star" tone="warning" size={56} />
          </Row>
          <Text variant="small" color="secondary">
            {t(role === 'candidate' ? 'points.earnCandidate' : 'points.earnEmployer')}
          </Text>
        </Card>
      )}
    </QueryState>
  );
}
