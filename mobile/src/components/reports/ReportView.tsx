import type { Report } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';

import { AnswersSection } from './AnswersSection';
import { CompetencySection } from './CompetencySection';
import { ReportHero } from './ReportHero';

interface ReportViewProps {
  report: Report;
  /** Shown between the overall score and the competencies. */
  header?: ReactNode;
  /** Shown after the answers. */
  footer?: ReactNode;
}

/** A whole report, for any audience. Place it in a scrolling <Screen glow>. */
export function ReportView({ report, header, footer }: ReportViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.sections}>
      <ReportHero report={report} />
      {header}
      <CompetencySection scores={report.competencyScores} />
      <AnswersSection key={report.id} report={report} />
      <ListRow
        icon="help-circle"
        tone="neutral"
        title={t('coaching.scoring.title')}
        subtitle={t('reports.scoringHint')}
        onPress={() => router.push('/scoring')}
      />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.section } });
