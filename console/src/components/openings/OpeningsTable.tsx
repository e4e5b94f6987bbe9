import type { OpeningListItem, OpeningStatus } from '@spotlit/common/api';
import { formatInviteCode } from '@spotlit/common/openings/inviteCode';
import { getOpeningState, OPENING_STATE_TONES } from '@spotlit/common/openings/state';
import { useOpenings } from '@spotlit/common/queries/openings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBriefcase } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';

import { EmptyState } from '@/components/ui/states';
import { StatusChip } from '@/components/ui/StatusChip';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

const FUNNEL_COLUMNS = ['invited', 'completed', 'shortlisted'] as const;

const getCandidatesPath = ({ id }: OpeningListItem) => `/openings/${id}/candidates`;

export function OpeningsTable({ status }: { status: OpeningStatus }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatNumber } = useFormatter();
  const navigate = useNavigate();

  const columns: Column<OpeningListItem>[] = [
    {
      header: t('results.openings.position'),
      className: 'w-full max-w-0',
      renderCell: (opening) => (
        <div className="py-1.5">
          <Link to={getCandidatesPath(opening)} className="block truncate text-body font-semibold">
            {opening.title}
          </Link>
          <p className="truncate text-muted">
            {opening.city.name[language]} ·{' '}
            {t('openings.questionCount', { count: opening.questionCount })}
          </p>
        </div>
      ),
    },
    ...FUNNEL_COLUMNS.map((stage) => ({
      header: t(`openings.funnel.${stage}`),
      className: 'min-w-24 text-right',
      renderCell: ({ funnel }: OpeningListItem) => (
        <span className="text-body font-semibold">{formatNumber(funnel[stage])}</span>
      ),
    })),
    {
      header: t('openings.share.code'),
      className: 'pl-12 whitespace-nowrap text-muted',
      renderCell: ({ inviteCode }) => formatInviteCode(inviteCode),
    },
    {
      header: t('results.openings.deadline'),
      className: 'min-w-32 whitespace-nowrap text-muted',
      renderCell: ({ deadline }) =>
        deadline ? formatDate(deadline) : t('openings.editor.noDeadline'),
    },
    {
      header: t('openings.list.status'),
      renderCell: (opening) => {
        const state = getOpeningState(opening);
        return (
          <StatusChip tone={OPENING_STATE_TONES[state]} label={t(`labels.openingState.${state}`)} />
        );
      },
    },
  ];

  return (
    <PagedTable
      label={t('openings.list.title')}
      query={useOpenings({ status })}
      columns={columns}
      getRowKey={({ id }) => id}
      onRowClick={(opening) => navigate(getCandidatesPath(opening))}
      empty={
        <EmptyState
          icon={IoBriefcase}
          title={t(`openings.list.${status}.emptyTitle`)}
          message={t(
            status === 'open'
              ? 'results.openings.emptyMessage'
              : 'openings.list.closed.emptyMessage',
          )}
        />
      }
    />
  );
}
