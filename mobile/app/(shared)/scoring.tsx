import { useCompetencyModel } from '@spotlit/common/queries/positions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompetencyDefinitionCard } from '@/components/coaching/CompetencyDefinitionCard';
import { NumberedList } from '@/components/reports/NumberedList';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Intro } from '@/components/ui/Intro';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

const CRITERIA = [
  ['relevance', 'locate'],
  ['structure', 'git-commit'],
  ['specifics', 'search'],
  ['ownership', 'person'],
  ['competency', 'ribbon'],
] as const;
const TOTAL_STEPS = ['answer', 'competency', 'overall'] as const;

export default function ScoringScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCompetencyModel();
  return (
    <Screen header={<Header title={t('coaching.scoring.title')} />}>
      <Intro title={t('coaching.scoring.heading')} description={t('coaching.scoring.intro')} />
      <Section title={t('coaching.scoring.criteriaTitle')}>
        <Card variant="secondary">
          {CRITERIA.map(([criterion, icon]) => (
            <ListRow
              key={criterion}
              variant="plain"
              icon={icon}
              title={t(`labels.criterion.${criterion}`)}
              subtitle={t(`coaching.scoring.criteria.${criterion}`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('coaching.scoring.totalTitle')}>
        <NumberedList items={TOTAL_STEPS.map((step) => t(`coaching.scoring.total.${step}`))} />
      </Section>
      <Notice message={t('coaching.scoring.limits')} />
      <Section title={t('coaching.scoring.competenciesTitle')}>
        <QueryState query={query} compact>
          {(definitions) =>
            definitions.map((definition) => (
              <CompetencyDefinitionCard key={definition.competency} definition={definition} />
            ))
          }
        </QueryState>
      </Section>
    </Screen>
  );
}
