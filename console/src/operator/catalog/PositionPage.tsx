import type { OperatorPosition } from '@spotlit/common/api';
import {
  useOperatorPosition,
  useSetPositionRetired,
} from '@spotlit/common/queries/operatorContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { useParams } from 'react-router';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { QueryState } from '@/components/ui/states';
import { useLanguage } from '@/i18n/language';

import { PositionDialog } from './PositionDialog';
import { QuestionDialog } from './QuestionDialog';
import { QuestionList } from './QuestionList';

const MAX_INTERVIEW_QUESTION_COUNT = 15;

function PositionDetail({ position }: { position: OperatorPosition }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const setRetired = useSetPositionRetired();
  const [dialog, setDialog] = useState<'position' | 'question'>();
  const { id: positionId, isRetired, questionCount } = position;

  async function toggleRetirement(): Promise<void> {
    const isConfirmed =
      isRetired ||
      (await requestConfirmation({
        title: t('operator.catalog.retireTitle', { name: position.title[language] }),
        message: t('operator.catalog.retiredNotice'),
        confirmLabel: t('operator.catalog.retire'),
        destructive: true,
      }));
    if (isConfirmed) setRetired.mutate({ path: { positionId }, body: { isRetired: !isRetired } });
  }

  return (
    <Page
      title={position.title[language]}
      subtitle={[
        position.code,
        t(`labels.industry.${position.industry}`),
        t('operator.catalog.questionTotal', { count: questionCount }),
      ].join(' · ')}
      backTo="/operator/positions"
      actions={
        <>
          <Button variant="ghost" loading={setRetired.isPending} onClick={toggleRetirement}>
            {t(isRetired ? 'operator.catalog.restorePosition' : 'operator.catalog.retirePosition')}
          </Button>
          <Button onClick={() => setDialog('position')}>
            {t('operator.catalog.editPosition')}
          </Button>
          <Button variant="primary" icon={IoAdd} onClick={() => setDialog('question')}>
            {t('operator.catalog.addQuestion')}
          </Button>
        </>
      }
    >
      {isRetired && (
        <Notice tone="warning" title={t('operator.catalog.statuses.retired')}>
          {t('operator.catalog.retiredNotice')}
        </Notice>
      )}
      {!isRetired && questionCount < MAX_INTERVIEW_QUESTION_COUNT && (
        <Notice tone="warning">
          {t('operator.catalog.smallBank', { maxCount: MAX_INTERVIEW_QUESTION_COUNT })}
        </Notice>
      )}
      <QuestionList positionId={positionId} />
      {dialog === 'position' && (
        <PositionDialog position={position} onClose={() => setDialog(undefined)} />
      )}
      {dialog === 'question' && (
        <QuestionDialog position={position} onClose={() => setDialog(undefined)} />
      )}
    </Page>
  );
}

export function PositionPage(): ReactElement {
  const { positionId = '' } = useParams();
  const query = useOperatorPosition(positionId);
  return (
    <QueryState query={query}>{(position) => <PositionDetail position={position} />}</QueryState>
  );
}
