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

import { DESTINATIONS, type DestinationName } from './destinations';

interface DestinationTilesProps {
  names: DestinationName[];
  badgeCounts?: Partial<Record<DestinationName, number>>;
}

/** Links in rows of three. */
export function DestinationTiles({ names, badgeCounts }: DestinationTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch" wrap>
      {names.map((name) => {
        const { href, titleKey, icon, tone } = DESTINATIONS[name];
        return (
          <Card
            key={name}
            variant="secondary"
            onPress={() => router.navigate(href)}
            style={styles.tile}
          >
            <IconCircle name={icon} tone={tone} />
            <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.1}>
              {t(titleKey)}
            </Text>
            <View style={styles.badge}>
              <Badge count={badgeCounts?.[name] ?? 0} />
            </View>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
