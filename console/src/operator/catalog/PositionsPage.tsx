import type { Industry, OperatorPosition } from '@spotlit/common/api';
import { useOperatorPositions } from '@spotlit/common/queries/operatorContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';

import { Button, LinkButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/fields';
import { Page } from '@/components/ui/Page';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { FLEXIBLE_COLUMN, TwoLineCell } from '../components/cells';
import { FilterSelect } from '../components/FilterSelect';
import { NoMatches } from '../components/NoMatches';
import { Toolbar } from '../components/Toolbar';
import { useSearch } from '../components/useSearch';
import { CatalogStatusTabs, type CatalogStatus } from './CatalogStatusTabs';
import { PositionDialog } from './PositionDialog';

export function PositionsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigate = useNavigate();
  const { formatNumber } = useFormatter();
  const { search, fieldProps } = useSearch();
  const [industry, setIndustry] = useState<Industry>();
  const [status, setStatus] = useState<CatalogStatus>('active');
  const [isAdding, setIsAdding] = useState(false);
  const query = useOperatorPositions({ search, industry, status, limit: 50 });

  const columns: Column<OperatorPosition>[] = [
    {
      header: t('operator.catalog.position'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ id, title, aliases }) => (
        <TwoLineCell
          title={<Link to={id}>{title[language]}</Link>}
          detail={[title[language === 'en' ? 'zh' : 'en'], ...aliases].join(' · ')}
        />
      ),
    },
    {
      header: t('operator.catalog.code'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: ({ code }) => code,
    },
    {
      header: t('operator.catalog.industry'),
      className: 'min-w-44 text-secondary',
      renderCell: (position) => t(`labels.industry.${position.industry}`),
    },
    {
      header: t('operator.catalog.questionCount'),
      className: 'text-right',
      renderCell: ({ questionCount }) => formatNumber(questionCount),
    },
  ];

  return (
    <Page
      title={t('operator.nav.positions')}
      subtitle={t('operator.catalog.positionsSubtitle')}
      actions={
        <>
          <LinkButton to="/operator/questions/import" icon={IoCloudUploadOutline}>
            {t('operator.imports.questions.title')}
          </LinkButton>
          <Button variant="primary" icon={IoAdd} onClick={() => setIsAdding(true)}>
            {t('operator.catalog.addPosition')}
          </Button>
        </>
      }
    >
      <Toolbar>
        <SearchField label={t('operator.catalog.searchPositions')} {...fieldProps} />
        <FilterSelect
          label={t('operator.catalog.industry')}
          allLabel={t('operator.catalog.allIndustries')}
          labels={t('labels.industry', { returnObjects: true })}
          value={industry}
          onChange={setIndustry}
        />
        <CatalogStatusTabs value={status} onChange={setStatus} />
      </Toolbar>
      <PagedTable
        label={t('operator.nav.positions')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        onRowClick={({ id }) => navigate(id)}
        empty={<NoMatches />}
      />
      {isAdding && <PositionDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
