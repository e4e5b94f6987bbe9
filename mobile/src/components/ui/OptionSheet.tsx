import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { sizes, spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from './Flex';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Shown at the end of the row. */
  detail?: string;
  /** Further text that the search matches, such as the name in the other language. */
  keywords?: string;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** Picks one option, then closes. A long list is searchable and virtualised. */
export function OptionSheet<Value extends string | number>({
  visible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const renderOption = (option: Option<Value>) => (
    <Touchable
      key={option.value}
      role="radio"
      aria-label={option.detail && `${option.label} ${option.detail}`}
      aria-checked={option.value === value}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
      style={styles.option}
    >
      <Column gap="none" fill>
        <Text color={option.value === value ? 'brand' : 'primary'}>{option.label}</Text>
        {!!option.description && (
          <Text variant="small" color="muted">
            {option.description}
          </Text>
        )}
      </Column>
      {option.value === value && <Icon name="checkmark-circle" size={22} color="brand" />}
      {!!option.detail && (
        <Text color="muted" tabular>
          {option.detail}
        </Text>
      )}
    </Touchable>
  );

  return (
    <Sheet visible={visible} title={title} size={isSearchable ? 'full' : 'auto'} onClose={onClose}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, description, detail, keywords }) =>
    [label, description, detail, keywords]
      .join(' ')
      .toLowerCase()
      .includes(searchText.trim().toLowerCase()),
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: Option<Value>) => String(option.value)}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Text color="muted">{t('common.noResults')}</Text>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  search: { paddingHorizontal: spacing.screen },
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: sizes.button },
});
