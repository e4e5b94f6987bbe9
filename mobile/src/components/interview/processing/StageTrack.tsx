import { colors, radii, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

const STAGES = ['queued', 'uploading', 'scoring', 'done'] as const;

export type Stage = (typeof STAGES)[number];

export function StageTrack({ stage }: { stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STAGES.indexOf(stage);
  const color = tones[stage === 'done' ? 'success' : 'brand'].solid;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('interview.processing.stageLabel', {
        number: currentIndex + 1,
        stage: t(`interview.processing.stages.${stage}`),
      })}
      gap="xs"
      align="flex-start"
    >
      {STAGES.map((name, index) => (
        <Column key={name} gap="sm" fill>
          <View style={[styles.bar, index <= currentIndex && { backgroundColor: color }]} />
          <Text
            variant={name === stage ? 'captionStrong' : 'caption'}
            color={name === stage ? 'primary' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.1}
          >
            {t(`interview.processing.stages.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
});
