import type { CompanySummary } from '@spotlit/common/api';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useBlockedCompanies } from '@spotlit/common/queries/pool';
import { useShareRecipients } from '@spotlit/common/queries/shares';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyBlockRow } from '@/components/pool/CompanyBlockRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

export default function BlockedCompaniesScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const blockedCompanies = useBlockedCompanies();
  const matchingCompanies = useShareRecipients(search);
  const isSearching = search !== '';
  const blockedIds = new Set(blockedCompanies.data?.map(({ id }) => id));

  return (
    <Screen
      header={<Header title={t('pool.blocks.title')} />}
      onRefresh={blockedCompanies.refetch}
      toolbar={
        <SearchField
          placeholder={t('pool.blocks.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryState<CompanySummary[]> query={isSearching ? matchingCompanies : blockedCompanies}>
        {(companies) =>
          companies.length === 0 ? (
            <EmptyState
              icon={isSearching ? 'search' : 'eye-off-outline'}
              title={t(isSearching ? 'pool.blocks.noMatchTitle' : 'pool.blocks.emptyTitle')}
              message={t(isSearching ? 'pool.blocks.noMatchMessage' : 'pool.blocks.emptyMessage')}
            />
          ) : (
            <Column gap="lg">
              {!isSearching && (
                <Notice tone="neutral" icon="eye-off" message={t('pool.blocks.explanation')} />
              )}
              {companies.map((company) => (
                <CompanyBlockRow
                  key={company.id}
                  company={company}
                  isBlocked={blockedIds.has(company.id)}
                />
              ))}
            </Column>
          )
        }
      </QueryState>
    </Screen>
  );
}
