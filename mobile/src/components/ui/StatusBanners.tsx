import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { radii, spacing, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasFailedWrites } from '@/stores/storageEntries';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

function OfflineBanner() {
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

function StorageBanner() {
  const { t } = useTranslation();
  if (!useHasFailedWrites()) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="danger"
        title={t('common.storageFailedTitle')}
        message={t('common.storageFailedMessage')}
      />
    </View>
  );
}

/** The conditions of the device that concern every screen. */
export function StatusBanners(): ReactElement {
  return (
    <>
      <OfflineBanner />
      <StorageBanner />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  banner: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.tint,
  },
});
