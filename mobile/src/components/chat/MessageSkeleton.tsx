import { radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Skeleton } from '@/components/ui/Skeleton';

const BUBBLE_HEIGHTS = [68, 44, 44, 92];

export function MessageSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column fill justify="flex-end" accessible aria-label={t('common.loading')} style={styles.list}>
      {BUBBLE_HEIGHTS.map((height, index) => (
        <Row key={index} justify={index % 2 === 0 ? 'flex-end' : 'flex-start'}>
          <Skeleton height={height} width={140 + height} radius={radii.card} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.screen },
});
