import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { radii, spacing, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row gap="sm" justify="center" role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="label" color="warning">
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.tint,
  },
});
