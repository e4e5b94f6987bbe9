import { useMyCompany } from '@spotlit/common/queries/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { CompanyCard } from '@/components/company/CompanyCard';
import { CompanyLinks } from '@/components/company/CompanyLinks';
import { SuspendedCompany } from '@/components/company/SuspendedCompany';
import { TabHeader } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

export default function EmployerCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useCurrentUser();
  const query = useMyCompany();
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.company')}
          subtitle={`${displayName} · ${t(`labels.role.${role}`)}`}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(company) =>
          company.suspendedAt ? (
            <SuspendedCompany name={company.name} />
          ) : (
            <>
              <CompanyCard company={company} />
              <CompanyLinks company={company} />
            </>
          )
        }
      </QueryState>
      {!query.data && <SignOutButton />}
    </Screen>
  );
}
