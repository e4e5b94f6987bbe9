import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ShareRecipient } from '@spotlit/common/api';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useShareRecipients } from '@spotlit/common/queries/shares';
import { sizes, spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const SEARCH_DELAY_MS = 250;

interface RecipientPickerProps {
  /** Companies that can already see the report. */
  excludedIds: string[];
  onSelect: (company: ShareRecipient) => void;
}

function RecipientRow({
  company,
  hasAccess,
  onPress,
}: {
  company: ShareRecipient;
  hasAccess: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const details = [
    t(`labels.industry.${company.industry}`),
    company.creditCodeSuffix &&
      t('applications.share.creditCode', { suffix: company.creditCodeSuffix }),
  ];
  return (
    <Touchable disabled={hasAccess} onPress={onPress}>
      <Row align="flex-start">
        <Avatar name={company.name} size={40} />
        <Column gap="xs" fill>
          <Text variant="bodyStrong">{company.name}</Text>
          <Text variant="caption" color="muted">
            {hasAccess ? t('applications.share.hasAccess') : details.filter(Boolean).join(' · ')}
          </Text>
          {company.isVerified ? (
            <StatusChip icon="shield-checkmark" tone="success" label={t('applications.verified')} />
          ) : (
            <StatusChip tone="warning" label={t('applications.unverified')} />
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

/** The content of a full-height Sheet. */
export function RecipientPicker({ excludedIds, onSelect }: RecipientPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const recipients = useShareRecipients(search);

  function renderResults(results: ShareRecipient[]): ReactElement {
    const companies = search ? results : results.filter(({ id }) => !excludedIds.includes(id));
    if (companies.length === 0) {
      const state = search ? 'noMatch' : 'prompt';
      return (
        <EmptyState
          compact
          icon="business"
          title={t(`applications.share.${state}Title`)}
          message={t(`applications.share.${state}Message`)}
        />
      );
    }
    return (
      <>
        {!search && (
          <Text variant="captionStrong" color="muted">
            {t('applications.share.suggestions')}
          </Text>
        )}
        {companies.map((company) => (
          <RecipientRow
            key={company.id}
            company={company}
            hasAccess={excludedIds.includes(company.id)}
            onPress={() => onSelect(company)}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('applications.share.search')}
          maxLength={100}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        <QueryState query={recipients} compact>
          {renderResults}
        </QueryState>
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen },
  list: { gap: spacing.screen, padding: spacing.screen, paddingBottom: sizes.button },
});
