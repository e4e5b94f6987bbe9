import type { OwnApplication } from '@spotlit/common/api';
import { STATUS_TONES } from '@spotlit/common/applications/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface OwnApplicationCardProps {
  application: OwnApplication;
  onPress?: () => void;
}

export function OwnApplicationCard({
  application,
  onPress,
}: OwnApplicationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { opening, company, status, activityAt, reviewRequestedAt, reviewedAt } = application;
  return (
    <Card variant="secondary" onPress={onPress}>
      <Row>
        <Avatar name={company.name} size={44} />
        <Column gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {opening.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {company.name} · {formatDate(activityAt)}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
      <Divider />
      <Row gap="sm" wrap>
        <StatusChip
          label={t(`labels.ownApplicationStatus.${status}`)}
          tone={status === 'rejected' ? 'neutral' : STATUS_TONES[status]}
        />
        {!!reviewRequestedAt && (
          <StatusChip
            icon={reviewedAt ? 'checkmark' : 'hand-left'}
            tone="info"
            label={t(reviewedAt ? 'applications.own.reviewed' : 'applications.reviewRequested')}
          />
        )}
      </Row>
      <Text variant="small" color="secondary">
        {t(`applications.own.hints.${status}`)}
      </Text>
    </Card>
  );
}
