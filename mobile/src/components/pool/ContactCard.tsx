import type { DownloadedProfile } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

import { CandidateSummary } from './CandidateSummary';

export function ContactCard({ profile }: { profile: DownloadedProfile }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const { phone } = profile;

  async function copyPhone(text: string): Promise<void> {
    await sharing.copyText(text);
    showToast(t('common.copied'));
  }

  return (
    <Card variant="hero">
      <CandidateSummary
        // The report below opens with the score.
        details={{ ...profile, score: undefined }}
        picture={<Avatar name={profile.displayName} size={52} />}
      />
      {phone && (
        <>
          <Divider />
          <Row gap="sm">
            <Text variant="label" selectable style={styles.phone}>
              {formatPhone(phone)}
            </Text>
            <IconButton
              icon="copy-outline"
              variant="glass"
              label={t('pool.profile.copyPhone')}
              onPress={() => copyPhone(phone)}
            />
            <IconButton
              icon="call"
              variant="brand"
              label={t('pool.profile.call', { phone: formatPhone(phone) })}
              onPress={() => sharing.openLink(`tel:${phone}`)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ phone: { flex: 1 } });
