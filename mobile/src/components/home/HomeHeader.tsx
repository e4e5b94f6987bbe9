import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InboxButton } from '@/components/notifications/InboxButton';
import { PointsChip } from '@/components/points/PointsChip';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/session';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  return (
    <Row gap="sm" style={styles.header}>
      <Column gap="none" fill>
        <Text variant="small" color="muted" numberOfLines={1}>
          {t('home.greeting')}
        </Text>
        <Text variant="title" role="heading" numberOfLines={1}>
          {displayName}
        </Text>
      </Column>
      <PointsChip />
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
