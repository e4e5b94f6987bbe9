import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';

interface SetupCardProps {
  icon: IconName;
  title: string;
  description: string;
  isActive: boolean;
  children: ReactNode;
}

export function SetupCard({
  icon,
  title,
  description,
  isActive,
  children,
}: SetupCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="secondary">
      <Row gap="sm">
        <IconCircle name={icon} size={32} />
        <Column fill>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
        </Column>
        <StatusChip
          tone={isActive ? 'success' : 'neutral'}
          label={t(isActive ? 'integration.active' : 'integration.inactive')}
        />
      </Row>
      <Text variant="small" color="muted">
        {description}
      </Text>
      {children}
    </Card>
  );
}
