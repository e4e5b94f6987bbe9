import type { LessonBlock } from '@spotlit/common/api';
import { radii, spacing, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const CALLOUTS = {
  script: { icon: 'chatbubble-ellipses', tone: 'brand' },
  exercise: { icon: 'pencil', tone: 'success' },
} as const;

function Block({ block: { type, text } }: { block: LessonBlock }): ReactElement {
  const { t } = useTranslation();
  const bodyText = (
    <Text selectable color="secondary" style={styles.body}>
      {text}
    </Text>
  );

  switch (type) {
    case 'paragraph':
      return bodyText;
    case 'heading':
      return (
        <Text variant="heading" role="heading">
          {text}
        </Text>
      );
    case 'note':
      return (
        <Text variant="small" color="muted">
          {text}
        </Text>
      );
    case 'bullet':
      return (
        <Row align="flex-start">
          <Text aria-hidden color="brand" style={styles.marker}>
            •
          </Text>
          {bodyText}
        </Row>
      );
    case 'script':
    case 'exercise': {
      const { icon, tone } = CALLOUTS[type];
      return (
        <Column gap="sm" style={[styles.callout, { backgroundColor: tones[tone].tint }]}>
          <Row gap="sm">
            <Icon name={icon} size={16} color={tone} />
            <Text variant="label" color={tone}>
              {t(`courses.lesson.${type}`)}
            </Text>
          </Row>
          {bodyText}
        </Column>
      );
    }
  }
}

export function LessonText({ blocks }: { blocks: LessonBlock[] }): ReactElement {
  return (
    <Column gap="lg">
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Column>
  );
}

const LINE_HEIGHT = 27;

const styles = StyleSheet.create({
  body: { flexShrink: 1, lineHeight: LINE_HEIGHT },
  marker: { lineHeight: LINE_HEIGHT },
  callout: { padding: spacing.lg, borderRadius: radii.card },
});
