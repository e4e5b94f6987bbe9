import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';
import { LEGAL_DOCUMENTS } from '@/i18n/legalDocuments';

export default function LegalScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  const { title, sections } =
    LEGAL_DOCUMENTS[useLanguage()][name === 'terms' ? 'terms' : 'privacy'];
  return (
    <Screen header={<Header title={title} />}>
      {sections.map(([heading, text]) => (
        <Section key={heading} title={heading}>
          <Text color="secondary">{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
