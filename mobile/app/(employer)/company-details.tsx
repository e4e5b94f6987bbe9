import { useMyCompany } from '@spotlit/common/queries/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyEditor } from '@/components/company/CompanyEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

export default function CompanyDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'employer_admin';
  const query = useMyCompany();
  if (isAdmin && query.data) return <CompanyEditor company={query.data} />;

  return (
    <Screen header={<Header title={t('company.edit.title')} />}>
      <QueryState query={query}>
        {() => <EmptyState icon="lock-closed-outline" title={t('company.edit.adminsOnly')} />}
      </QueryState>
    </Screen>
  );
}
