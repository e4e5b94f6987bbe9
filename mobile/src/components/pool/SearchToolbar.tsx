import { useCities } from '@spotlit/common/queries/pool';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useLanguage } from '@/i18n/language';

import { FilterSheet, type Filters } from './FilterSheet';

export interface Search extends Filters {
  /** The text in the field. */
  text: string;
  /** The text as last submitted. Every search shapes recommendations, so typing sends none. */
  keyword?: string;
}

interface SearchToolbarProps {
  search: Search;
  onChange: (search: Search) => void;
}

const MAX_KEYWORD_LENGTH = 60;

export function SearchToolbar({ search, onChange }: SearchToolbarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const cities = useCities();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { text, keyword, ...filters } = search;
  const { position, cityCode, experience, minScore } = filters;

  const chips = Object.entries({
    position: position?.title[language],
    cityCode: cities.data?.find(({ code }) => code === cityCode)?.name[language],
    experience: experience && t(`labels.experienceBand.${experience}`),
    minScore: minScore && t('pool.search.scoreChip', { score: minScore }),
  }).flatMap(([name, label]) => (label ? [{ name, label }] : []));

  function submitSearch(newFilters: Filters): void {
    setIsSheetOpen(false);
    onChange({ ...newFilters, text, keyword: text.trim() || undefined });
  }

  return (
    <>
      <Row gap="sm">
        <Column fill>
          <SearchField
            placeholder={t('pool.search.placeholder')}
            maxLength={MAX_KEYWORD_LENGTH}
            value={text}
            onChangeText={(newText) =>
              onChange({ ...filters, text: newText, keyword: newText === '' ? undefined : keyword })
            }
            onSubmitEditing={() => submitSearch(filters)}
          />
        </Column>
        <IconButton
          icon="options-outline"
          variant="glass"
          label={t('pool.search.filters')}
          badgeCount={chips.length}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              trailingIcon="close"
              accessibilityLabel={t('pool.search.removeFilter', { label })}
              onPress={() => submitSearch({ ...filters, [name]: undefined })}
            />
          ))}
        </ChipRow>
      )}
      <FilterSheet
        visible={isSheetOpen}
        filters={filters}
        onApply={submitSearch}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
