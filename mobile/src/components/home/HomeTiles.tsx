import { useUnreadMessageCount } from '@spotlit/common/queries/chat';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TILES = [
  { name: 'positions', href: '/positions', icon: 'search', tone: 'brand' },
  { name: 'reports', href: '/reports', icon: 'stats-chart', tone: 'success' },
  { name: 'courses', href: '/courses', icon: 'school', tone: 'warning' },
  { name: 'resume', href: '/resume', icon: 'document-text', tone: 'info' },
  { name: 'chat', href: '/threads', icon: 'chatbubbles', tone: 'brand' },
  { name: 'invite', href: '/invite', icon: 'ticket', tone: 'success' },
] as const;

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Row gap="sm" align="stretch" wrap>
      {TILES.map(({ name, href, icon, tone }) => (
        <Card
          key={name}
          variant="secondary"
          onPress={() => router.navigate(href)}
          style={styles.tile}
        >
          <IconCircle name={icon} tone={tone} />
          <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
            {t(`home.tiles.${name}`)}
          </Text>
          {name === 'chat' && (
            <View style={styles.badge}>
              <Badge count={unreadMessageCount} />
            </View>
          )}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
