import type { Order, RecruitingChannel } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useFormatter } from '@/hooks/useFormatter';

interface OutsourcingTrackingProps {
  channels: RecruitingChannel[];
  updates: Order['updates'];
}

export function OutsourcingTracking({ channels, updates }: OutsourcingTrackingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { sharing } = useDeviceAdapters();
  const candidates = updates.filter(({ kind }) => kind === 'candidate');

  function renderChannel(channel: RecruitingChannel): ReactElement {
    const posting = updates.filter((update) => update.channel === channel).at(-1);
    const url = posting?.url;
    return (
      <Column key={channel} gap="none">
        <ListRow
          variant="plain"
          icon={posting ? 'checkmark' : 'time-outline'}
          tone={posting ? 'success' : 'neutral'}
          title={t(`labels.recruitingChannel.${channel}`)}
          subtitle={
            posting
              ? t('orders.tracking.posted', { date: formatDate(posting.createdAt) })
              : t('orders.tracking.notPosted')
          }
          trailing={url ? <Icon name="open-outline" size={18} color="muted" /> : null}
          onPress={url ? () => void sharing.openLink(url).catch(showErrorToast) : undefined}
        />
        {!!posting?.text && (
          <Text variant="small" color="secondary" style={styles.postingText}>
            {posting.text}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <>
      <Section title={t('orders.tracking.channels')}>
        <Card variant="secondary" style={styles.channels}>
          {channels.map(renderChannel)}
        </Card>
      </Section>
      <Section
        title={t('orders.tracking.candidates')}
        description={candidates.length === 0 ? t('orders.tracking.noCandidates') : undefined}
      >
        {candidates.map(({ id, candidateName, text, createdAt }) => (
          <Card key={id} variant="secondary">
            <Row>
              <Avatar name={candidateName} size={40} />
              <Column fill>
                <Text variant="bodyStrong">{candidateName}</Text>
              </Column>
              <Text variant="caption" color="muted">
                {formatDate(createdAt)}
              </Text>
            </Row>
            {!!text && (
              <Text variant="small" color="secondary" selectable>
                {text}
              </Text>
            )}
          </Card>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  channels: { gap: 0, paddingVertical: spacing.sm },
  postingText: { marginLeft: 52, marginBottom: spacing.sm },
});
