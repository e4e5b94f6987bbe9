import type { CoachingFocus } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPracticeHref } from '@/components/positions/getPracticeHref';
import { useLanguage } from '@/i18n/language';

import { ActionCard } from './ActionCard';

/** One tap to practise the weakest competency. */
export function FocusCard({ focus }: { focus: CoachingFocus }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { competency, score, position } = focus;
  return (
    <ActionCard
      icon="barbell"
      eyebrow={t('coaching.focus.eyebrow')}
      title={t(`labels.competency.${competency}`)}
      message={t('coaching.focus.message', { score, position: position.title[language] })}
      action={t('coaching.focus.action')}
      href={getPracticeHref(position.id, competency)}
    />
  );
}
