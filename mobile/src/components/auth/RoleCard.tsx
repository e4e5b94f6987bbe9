import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface RoleCardProps {
  icon: IconName;
  title: string;
  description: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** In a narrower window, the title needs the chevron's space to stay on one line. */
const CHEVRON_MIN_WINDOW_WIDTH = 360;

export function RoleCard({
  icon,
  title,
  description,
  isPrimary,
  onPress,
}: RoleCardProps): ReactElement {
  const hasChevron = useWindowDimensions().width >= CHEVRON_MIN_WINDOW_WIDTH;
  return (
    <Card variant={isPrimary ? 'hero' : 'secondary'} onPress={onPress} style={styles.card}>
      <Row>
        <IconCircle name={icon} size={44} tone={isPrimary ? 'brand' : 'info'} />
        <Column gap="none" fill>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="secondary">
            {description}
          </Text>
        </Column>
        {hasChevron && <Icon name="chevron-forward" color="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 92, justifyContent: 'center', padding: spacing.lg },
});
