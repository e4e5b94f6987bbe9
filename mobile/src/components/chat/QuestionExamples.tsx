import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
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
          <Text variant="small" color="secondary">
            {text}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
