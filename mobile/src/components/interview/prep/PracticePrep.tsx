import { PRACTICE_QUESTION_COUNTS } from '@spotlit/common/interviews';
import { useStartPracticeInterview } from '@spotlit/common/queries/interviews';
import { usePosition } from '@spotlit/common/queries/positions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui/Stepper';
import { useLanguage } from '@/i18n/language';

import { PendingScreen } from '../PendingScreen';
import { PrepForm } from './PrepForm';

interface PracticePrepProps {
  positionId: string;
  focusCompetency?: string;
}

export function PracticePrep({ positionId, focusCompetency }: PracticePrepProps): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const query = usePosition(positionId);
  const start = useStartPracticeInterview();
  const [questionCount, setQuestionCount] = useState<number>(PRACTICE_QUESTION_COUNTS.default);

  const position = query.data;
  if (!position) return <PendingScreen title={t('interview.prep.title')} query={query} />;

  const focus = position.competencies.find((competency) => competency === focusCompetency);
  return (
    <PrepForm
      title={position.title[appLanguage]}
      subtitle={
        focus
          ? t('interview.prep.focus', { competency: t(`labels.competency.${focus}`) })
          : t('interview.practice')
      }
      defaultLanguage={appLanguage}
      questionCountRow={
        <Stepper
          label={t('interview.prep.countLabel')}
          min={PRACTICE_QUESTION_COUNTS.min}
          max={PRACTICE_QUESTION_COUNTS.max}
          value={questionCount}
          onChange={setQuestionCount}
        />
      }
      startInterview={(language) =>
        start.mutateAsync({ body: { positionId, language, questionCount, focusCompetency: focus } })
      }
    />
  );
}
