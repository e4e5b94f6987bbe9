import type { PoolCard } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { CandidateSummary } from './CandidateSummary';
import { CardThumbnail } from './CardThumbnail';
import { useDownloadFlow } from './useDownloadFlow';
import { useIsNarrowCard } from './useIsNarrowCard';

interface TalentCardProps {
  card: PoolCard;
  header?: ReactNode;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TalentCard({ card, header, compact, style }: TalentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const downloadCard = useDownloadFlow();
  const isNarrow = useIsNarrowCard();
  const { id, initial, thumbnailUrl, downloadId } = card;
  const icon = downloadId ? 'checkmark-circle' : 'download-outline';

  return (
    <Card variant="secondary" style={style}>
      {header}
      <CandidateSummary
        details={card}
        picture={<CardThumbnail initial={initial} url={thumbnailUrl} />}
        compact={compact}
      />
      <Row gap="xs" style={styles.footer}>
        <Text variant="caption" color="muted" style={styles.date}>
          {t('pool.card.interviewed', { date: formatDate(card.interviewedAt) })}
        </Text>
        <Button
          // A recycled list row must not inherit another card's pending press.
          key={id}
          title={t(downloadId ? 'pool.download.open' : 'pool.download.action')}
          icon={isNarrow ? undefined : icon}
          variant={downloadId ? 'ghost' : 'secondary'}
          size="small"
          onPress={() => (downloadId ? router.push(`/talent/${downloadId}`) : downloadCard(id))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  date: { flex: 1 },
});
