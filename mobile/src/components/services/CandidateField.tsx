import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { CheckCandidate } from '@spotlit/common/api';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useCheckCandidates } from '@spotlit/common/queries/services';
import { spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PickerField } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/i18n/language';

const SEARCH_DEBOUNCE_MS = 250;

function CandidateOptions({ onSelect }: { onSelect: (candidate: CheckCandidate) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, 50), SEARCH_DEBOUNCE_MS);
  const query = useCheckCandidates({ search });

  return (
    <>
      <View style={styles.inset}>
        <SearchField
          placeholder={t('services.check.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetFlatList
        data={query.data ?? []}
        keyExtractor={({ id }: CheckCandidate) => id}
        renderItem={({ item }: { item: CheckCandidate }) => (
          <ListRow
            variant="plain"
            leading={<Avatar name={item.name} size={40} />}
            title={item.name}
            subtitle={`${t(`services.check.source.${item.source}`)} · ${item.positionTitle[language]}`}
            onPress={() => onSelect(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.inset, styles.list]}
        ListEmptyComponent={
          <QueryState query={query} compact>
            {() =>
              search ? (
                <EmptyState compact icon="search" title={t('common.noResults')} />
              ) : (
                <EmptyState
                  compact
                  icon="people"
                  title={t('services.check.noCandidatesTitle')}
                  message={t('services.check.noCandidates')}
                />
              )
            }
          </QueryState>
        }
      />
    </>
  );
}

interface CandidateFieldProps {
  name: string | undefined;
  error: string | undefined;
  onChange: (candidate: CheckCandidate) => void;
}

export function CandidateField({ name, error, onChange }: CandidateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('orders.facts.candidate');

  function selectCandidate(candidate: CheckCandidate): void {
    setIsOpen(false);
    onChange(candidate);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={name ? undefined : t('services.check.candidateHint')}
        valueText={name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} size="full" onClose={() => setIsOpen(false)}>
        <CandidateOptions onSelect={selectCandidate} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  list: { paddingBottom: spacing.section * 2 },
});
