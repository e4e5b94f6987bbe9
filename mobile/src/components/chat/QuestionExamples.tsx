import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/session';

const EXAMPLE_KEYS = ['first', 'second', 'third'] as const;

export function QuestionExamples({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const audience = useCurrentUser().role === 'candidate' ? 'candidate' : 'employer';
  return (
    <Section title={t('chat.ask.examples')}>
      {EXAMPLE_KEYS.map((key) => t(`chat.ask.${audience}.${key}`)).map((text) => (
        <Card key={text} variant="secondary" onPress={() => onSelect(text)}>
          <Row>
            <Column fill>
              <Text variant="small" color="secondary">
                {text}
              </Text>
            </Column>
            <Icon name="add-circle-outline" color="brand" />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
