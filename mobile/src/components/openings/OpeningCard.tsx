import type { OpeningListItem } from '@spotlit/common/api';
import { getOpeningState, OPENING_STATE_TONES } from '@spotlit/common/openings/state';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { FunnelSummary } from './FunnelSummary';
import { OpeningMenu } from './OpeningMenu';

export function OpeningCard({ opening }: { opening: OpeningListItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { id, deadline, isAccepting } = opening;
  const state = getOpeningState(opening);
  const facts = [
    opening.city.name[language],
    t('openings.questionCount', { count: opening.questionCount }),
    ...(deadline ? [t('openings.until', { date: formatDate(deadline) })] : []),
  ];

  return (
    <Card variant="secondary" style={styles.card}>
      <Touchable onPress={() => router.push(`/openings/${id}`)} style={styles.summary}>
        <Row>
          <Column gap="none" fill>
            <Text variant="heading" numberOfLines={2}>
              {opening.title}
            </Text>
            <Text variant="small" color="muted">
              {facts.join(' · ')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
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
});
