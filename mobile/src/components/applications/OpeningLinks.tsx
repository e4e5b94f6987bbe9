import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const LINKS = [
  { path: 'invite', icon: 'person-add-outline', labelKey: 'applications.table.invite' },
  { path: 'share', icon: 'qr-code-outline', labelKey: 'common.share' },
  { path: 'analytics', icon: 'bar-chart-outline', labelKey: 'applications.table.analytics' },
] as const;

export function OpeningLinks({ openingId }: { openingId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wrap>
      {LINKS.map(({ path, icon, labelKey }) => (
        <Touchable
          key={path}
          aria-label={t(labelKey)}
          onPress={() => router.push(`/openings/${openingId}/${path}`)}
          style={styles.link}
        >
          <Icon name={icon} size={18} color="brand" />
          <Text variant="label" color="secondary" maxFontSizeMultiplier={1.1}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
});
