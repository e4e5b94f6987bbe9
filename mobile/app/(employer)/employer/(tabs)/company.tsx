import { useMyCompany } from '@spotlit/common/queries/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { CompanyCard } from '@/components/company/CompanyCard';
import { CompanyLinks } from '@/components/company/CompanyLinks';
import { SuspendedCompany } from '@/components/company/SuspendedCompany';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

export default function EmployerCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useCurrentUser();
  const query = useMyCompany();
  const isEditable = role === 'employer_admin' && query.data?.suspendedAt === null;
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.company')}
          subtitle={`${displayName} · ${t(`labels.role.${role}`)}`}
          actions={
            isEditable && (
              <IconButton
                icon="create-outline"
                label={t('company.edit.action')}
                onPress={() => router.push('/company-details')}
              />
            )
          }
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
