import { spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InboxButton } from '@/components/notifications/InboxButton';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/session';

interface HomeHeaderProps {
  /** The line above the user's name. */
  eyebrow: string;
  actions?: ReactNode;
}

export function HomeHeader({ eyebrow, actions }: HomeHeaderProps): ReactElement {
  const { displayName } = useCurrentUser();
  return (
    <Row gap="sm" style={styles.header}>
      <Column gap="none" fill>
        <Text variant="small" color="muted" numberOfLines={1}>
          {eyebrow}
        </Text>
        <Text variant="title" role="heading" numberOfLines={1}>
          {displayName}
        </Text>
      </Column>
      {actions}
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
