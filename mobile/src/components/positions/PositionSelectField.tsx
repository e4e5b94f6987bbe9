import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { PositionSummary } from '@spotlit/common/api';
import { groupByIndustry } from '@spotlit/common/positions/groups';
import { sizes, spacing } from '@spotlit/common/tokens';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerField, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useLanguage } from '@/i18n/language';

import { PositionRow } from './PositionRow';
import { PositionSearchEmpty } from './PositionSearchEmpty';
import { usePositions } from './usePositions';
import { usePositionSearch } from './usePositionSearch';

interface PositionSelectFieldProps extends FieldProps {
  /** A position id. */
  value: string | null | undefined;
  onChange: (position: PositionSummary) => void;
  /** Adds a Clear button while a position is selected. */
  onClear?: () => void;
  placeholder?: string;
}

/** A field that picks one catalog position in a searchable sheet. */
export function PositionSelectField({
  value,
  onChange,
  onClear,
  ...field
}: PositionSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = usePositions();
  const [isOpen, setIsOpen] = useState(false);

  function selectPosition(position: PositionSummary): void {
    setIsOpen(false);
    onChange(position);
  }

  return (
    <>
      <PickerField
        {...field}
        valueText={query.data?.find(({ id }) => id === value)?.title[language]}
        accessory={
          !!value &&
          onClear && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('positions.clear')}
              onPress={onClear}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={field.label} size="full" onClose={() => setIsOpen(false)}>
        <QueryState
          query={query}
          skeleton={
            <View style={styles.inset}>
              <SkeletonList height={64} />
            </View>
          }
        >
          {(positions) => (
            <PositionOptions positions={positions} selectedId={value} onSelect={selectPosition} />
          )}
        </QueryState>
      </Sheet>
    </>
  );
}

interface PositionOptionsProps {
  positions: PositionSummary[];
  selectedId: string | null | undefined;
  onSelect: (position: PositionSummary) => void;
}

function PositionOptions({ positions, selectedId, onSelect }: PositionOptionsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const search = usePositionSearch(positions, searchText);
  const sortedPositions = useMemo(
    () => groupByIndustry(positions, language).flatMap((group) => group.positions),
    [positions, language],
  );
  return (
    <>
      <View style={styles.inset}>
        <SearchField
          placeholder={t('positions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetFlatList
        // A new key returns the list to its top, where the best match is.
        key={searchText}
        data={search.status === 'idle' ? sortedPositions : search.results}
        keyExtractor={({ id }: PositionSummary) => id}
        renderItem={({ item }: { item: PositionSummary }) => (
          <PositionRow
            position={item}
            showsIndustry
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.inset, styles.list]}
        ListEmptyComponent={
          <PositionSearchEmpty search={search} onClear={() => setSearchText('')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  list: { gap: spacing.sm, paddingBottom: sizes.button },
});
