import type { PointsEntry, PointsReason } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

const REASON_ICONS: Record<PointsReason, IconName> = {
  interview: 'videocam-outline',
  course: 'school-outline',
  check_in: 'sunny-outline',
  redemption: 'gift-outline',
  refund: 'return-down-back-outline',
};

export function PointsEntryRow({ entry }: { entry: PointsEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const isEarned = entry.delta > 0;
  return (
    <Row accessible>
      <IconCircle name={REASON_ICONS[entry.reason]} tone="neutral" />
      <Column fill gap="none">
        <Text>{t(`points.history.reasons.${entry.reason}`)}</Text>
        <Text variant="caption" color="muted">
          {formatDateTime(entry.createdAt)}
        </Text>
      </Column>
      <Text variant="button" color={isEarned ? 'warning' : 'secondary'} tabular>
        {`${isEarned ? '+' : '−'}${formatNumber(Math.abs(entry.delta))}`}
      </Text>
    </Row>
  );
}
