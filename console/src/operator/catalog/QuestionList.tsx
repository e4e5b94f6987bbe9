import type { Competency, OperatorQuestion } from '@spotlit/common/api';
import {
  useOperatorQuestions,
  useSetQuestionRetired,
} from '@spotlit/common/queries/operatorContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/fields';
import { StatusChip } from '@/components/ui/StatusChip';
import { PagedTable, type Column } from '@/components/ui/Table';
import { showToast } from '@/components/ui/toast';
import { useLanguage } from '@/i18n/language';

import { createActionsColumn, FLEXIBLE_COLUMN, LocalizedCell } from '../components/cells';
import { FilterSelect } from '../components/FilterSelect';
import { NoMatches } from '../components/NoMatches';
import { Toolbar } from '../components/Toolbar';
import { useSearch } from '../components/useSearch';
import { CatalogStatusTabs, type CatalogStatus } from './CatalogStatusTabs';
import { QuestionDialog } from './QuestionDialog';

/** Lists the bank of one position, or without `positionId` the banks of all. */
export function QuestionList({ positionId }: { positionId?: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { search, fieldProps } = useSearch();
  const [competency, setCompetency] = useState<Competency>();
  const [status, setStatus] = useState<CatalogStatus>('active');
  const [editedQuestion, setEditedQuestion] = useState<OperatorQuestion>();
  const query = useOperatorQuestions({ positionId, search, competency, status, limit: 50 });
  const { mutate } = useSetQuestionRetired();

  function setRetired(questionId: string, isRetired: boolean): void {
    const undo = {
      label: t('operator.catalog.undo'),
      onClick: () => setRetired(questionId, false),
    };
    const showResult = () =>
      isRetired
        ? showToast(t('operator.catalog.questionRetired'), { action: undo })
        : showToast(t('operator.catalog.questionRestored'));
    mutate({ path: { questionId }, body: { isRetired } }, { onSuccess: showResult });
  }

  const positionColumn: Column<OperatorQuestion> = {
    header: t('operator.catalog.position'),
    className: 'min-w-44',
    renderCell: ({ position }) => (
      <Link to={`/operator/positions/${position.id}`} className="text-brand-text hover:underline">
        {position.title[language]}
      </Link>
    ),
  };
  const columns: Column<OperatorQuestion>[] = [
    {
      header: t('operator.catalog.question'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ text }) => <LocalizedCell text={text} />,
    },
    ...(positionId ? [] : [positionColumn]),
    {
      header: t('operator.catalog.competency'),
      renderCell: (question) => (
        <StatusChip label={t(`labels.competency.${question.competency}`)} />
      ),
    },
    createActionsColumn((question) => (
      <>
        <Button size="small" onClick={() => setEditedQuestion(question)}>
          {t('common.edit')}
        </Button>
        <Button
          size="small"
          variant="ghost"
          onClick={() => setRetired(question.id, !question.isRetired)}
        >
          {t(question.isRetired ? 'operator.catalog.restore' : 'operator.catalog.retire')}
        </Button>
      </>
    )),
  ];

  return (
    <>
      <Toolbar>
        <SearchField label={t('operator.catalog.searchQuestions')} {...fieldProps} />
        <FilterSelect
          label={t('operator.catalog.competency')}
          allLabel={t('operator.catalog.allCompetencies')}
          labels={t('labels.competency', { returnObjects: true })}
          value={competency}
          onChange={setCompetency}
        />
        <CatalogStatusTabs value={status} onChange={setStatus} />
      </Toolbar>
      <PagedTable
        label={t('operator.nav.questions')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={<NoMatches />}
      />
      {editedQuestion && (
        <QuestionDialog
          position={editedQuestion.position}
          question={editedQuestion}
          onClose={() => setEditedQuestion(undefined)}
        />
      )}
    </>
  );
}
