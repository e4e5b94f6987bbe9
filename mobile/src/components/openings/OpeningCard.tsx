import type { OpeningListItem } from '@spotlit/common/api';
import { getOpeningState, OPENING_STATE_TONES } from '@spotlit/common/openings/state';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { FunnelSummary } from './FunnelSummary';
import { OpeningMenu } from './OpeningMenu';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="muted" />
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </Row>
  );
}

export function OpeningCard({ opening }: { opening: OpeningListItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { id, deadline, isAccepting } = opening;
  const state = getOpeningState(opening);
  return (
    <Card variant="secondary" style={styles.card}>
      <Touchable onPress={() => router.push(`/openings/${id}`)} style={styles.summary}>
        <Column gap="xs">
          <Row gap="sm" align="flex-start">
            <Text variant="heading" numberOfLines={3} style={styles.title}>
              {opening.title}
            </Text>
            <View style={styles.chevron}>
              <Icon name="chevron-forward" size={18} color="muted" />
            </View>
          </Row>
          <View style={styles.facts}>
            <Fact icon="location-outline" text={opening.city.name[language]} />
            <Fact
              icon="videocam-outline"
              text={t('openings.questionCount', { count: opening.questionCount })}
            />
            {!!deadline && opening.status === 'open' && (
              <Fact
                icon="time-outline"
                text={t('openings.until', { date: formatDate(deadline) })}
              />
            )}
          </View>
        </Column>
        <FunnelSummary funnel={opening.funnel} />
      </Touchable>
      <Row gap="sm" justify="space-between">
        {isAccepting ? (
          <Row gap="sm" wrap fill>
            <Chip
              icon="person-add-outline"
              label={t('openings.actions.invite')}
              onPress={() => router.push(`/openings/${id}/invite`)}
            />
            <Chip
              icon="qr-code-outline"
              label={t('common.share')}
              onPress={() => router.push(`/openings/${id}/share`)}
            />
          </Row>
        ) : (
          <StatusChip label={t(`labels.openingState.${state}`)} tone={OPENING_STATE_TONES[state]} />
        )}
        <OpeningMenu opening={opening} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  summary: { gap: spacing.md },
  title: { flex: 1 },
  chevron: { paddingTop: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
