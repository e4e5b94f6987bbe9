import type { Opening } from '@spotlit/common/api';
import { formatInviteCode } from '@spotlit/common/openings/inviteCode';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

const QR_CODE_SIZE = 168;

export function InviteCodeCard({ opening }: { opening: Opening }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const { title, inviteCode, inviteUrl } = opening;

  async function copyText(text: string): Promise<void> {
    await sharing.copyText(text);
    showToast(t('common.copied'));
  }

  return (
    <Card variant="hero">
      <Column align="center" style={styles.poster}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <View accessible role="img" aria-label={t('openings.share.qrCode')} style={styles.qrCode}>
          <QrCode value={inviteUrl} size={QR_CODE_SIZE} />
        </View>
        <Text variant="small" color="secondary">
          {t('openings.share.scan')}
        </Text>
      </Column>
      <Divider />
      <Row>
        <Column gap="none" fill>
          <Text variant="caption" color="muted">
            {t('openings.share.code')}
          </Text>
          <Text variant="title" selectable style={styles.code}>
            {formatInviteCode(inviteCode)}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          variant="glass"
          label={t('openings.share.copyCode')}
          onPress={() => copyText(inviteCode)}
        />
      </Row>
      <Row>
        <Column gap="none" fill>
          <Text variant="caption" color="muted">
            {t('openings.share.link')}
          </Text>
          <Text variant="small" numberOfLines={1} ellipsizeMode="middle">
            {inviteUrl}
          </Text>
        </Column>
        <IconButton
          icon="link"
          variant="glass"
          label={t('openings.share.copyLink')}
          onPress={() => copyText(inviteUrl)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  poster: { paddingVertical: spacing.xs },
  qrCode: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.text },
  code: { letterSpacing: 2 },
});
