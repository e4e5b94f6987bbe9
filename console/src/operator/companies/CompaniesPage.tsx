import type { OperatorCompany } from '@spotlit/common/api';
import { useOperatorCompanies } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui/fields';
import { Page } from '@/components/ui/Page';
import { StatusChip } from '@/components/ui/StatusChip';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';

import { createActionsColumn, FLEXIBLE_COLUMN, TwoLineCell } from '../components/cells';
import { FilterSelect } from '../components/FilterSelect';
import { NoMatches } from '../components/NoMatches';
import { Toolbar } from '../components/Toolbar';
import { useSearch } from '../components/useSearch';
import { CompanyActions } from './CompanyActions';
import { ContactCell } from './ContactCell';

const STATUS_TONES = { unverified: 'warning', verified: 'success', suspended: 'danger' } as const;
type CompanyStatus = keyof typeof STATUS_TONES;

function getStatus({ suspendedAt, verifiedAt }: OperatorCompany): CompanyStatus {
  if (suspendedAt) return 'suspended';
  return verifiedAt ? 'verified' : 'unverified';
}

export function CompaniesPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { search, fieldProps } = useSearch();
  const [status, setStatus] = useState<CompanyStatus>();
  const query = useOperatorCompanies({ search, status, limit: 50 });
  const statusLabels = t('operator.companies.statuses', { returnObjects: true });

  const columns: Column<OperatorCompany>[] = [
    {
      header: t('operator.companies.company'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ name, industry, size }) => (
        <TwoLineCell
          title={name}
          detail={`${t(`labels.industry.${industry}`)} · ${t('operator.companies.size', { size })}`}
        />
      ),
    },
    {
      header: t('operator.companies.creditCode'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: ({ creditCode }) => creditCode ?? t('operator.companies.released'),
    },
    {
      header: t('labels.role.employer_admin'),
      renderCell: ({ admins }) =>
        admins.map((admin) => <ContactCell key={admin.id} contact={admin} />),
    },
    {
      header: t('operator.companies.quota'),
      className: 'text-right',
      renderCell: ({ downloadQuota }) => formatNumber(downloadQuota),
    },
    {
      header: t('operator.companies.registered'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: ({ createdAt }) => formatDate(createdAt),
    },
    {
      header: t('operator.status'),
      renderCell: (company) => (
        <StatusChip
          tone={STATUS_TONES[getStatus(company)]}
          label={statusLabels[getStatus(company)]}
        />
      ),
    },
    createActionsColumn((company) => <CompanyActions company={company} />),
  ];

  return (
    <Page title={t('operator.nav.companies')} subtitle={t('operator.companies.subtitle')}>
      <Toolbar>
        <SearchField label={t('operator.companies.search')} {...fieldProps} />
        <FilterSelect
          label={t('operator.status')}
          allLabel={t('operator.allStatuses')}
          labels={statusLabels}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedTable
        label={t('operator.nav.companies')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={<NoMatches />}
      />
    </Page>
  );
}
