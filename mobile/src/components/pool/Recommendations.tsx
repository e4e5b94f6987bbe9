import type { Recommendation } from '@spotlit/common/api';
import { useRecommendations } from '@spotlit/common/queries/pool';
import { radii, spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

import { TalentCard } from './TalentCard';

const MAX_CARD_WIDTH = 340;
/** Leaves the edge of the next card in view. */
const CARD_INSET = 56;

/** The recommendation strip of Employer Home. */
export function Recommendations(): ReactElement {
  const { t } = useTranslation();
  const query = useRecommendations();
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - CARD_INSET);

  return (
    <Section
      title={t('pool.recommendations.title')}
      action={{ label: t('common.search'), onPress: () => router.navigate('/employer/talent') }}
    >
      <QueryState query={query} compact skeleton={<Skeleton height={220} radius={radii.card} />}>
        {(recommendations) =>
          recommendations.length === 0 ? (
            <ListRow
              icon="sparkles-outline"
              tone="neutral"
              title={t('pool.recommendations.emptyTitle')}
              subtitle={t('pool.recommendations.emptyMessage')}
            />
          ) : (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              snapToInterval={cardWidth + spacing.md}
              decelerationRate="fast"
              style={styles.strip}
              contentContainerStyle={styles.stripContent}
            >
              {recommendations.map(({ card, reason }) => (
                <TalentCard
                  key={card.id}
                  compact
                  card={card}
                  header={<Reason card={card} reason={reason} />}
                  style={{ width: cardWidth }}
                />
              ))}
            </ScrollView>
          )
        }
      </QueryState>
    </Section>
  );
}

function Reason({ card, reason }: Recommendation) {
  const { t } = useTranslation();
  const language = useLanguage();
  const details = [
    reason.matchesPosition && card.position.title[language],
    reason.matchesCity && card.city.name[language],
    reason.minScore !== null && t('pool.search.scoreChip', { score: reason.minScore }),
  ];
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="sparkles" size={14} color="brand" />
      <Text variant="captionStrong" color="brand" style={styles.reason}>
        {t(`pool.recommendations.${reason.source}`, {
          details: details.filter(Boolean).join(' · '),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  stripContent: { gap: spacing.md, paddingHorizontal: spacing.screen },
  reason: { flex: 1 },
});
