import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { BankQuestion, CustomQuestion, Language } from '@spotlit/common/api';
import { findQuestionIndex, MAX_CUSTOM_QUESTION_COUNT } from '@spotlit/common/openings/questions';
import { useBankQuestions } from '@spotlit/common/queries/openings';
import { spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Flex';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';

interface BankPickerProps {
  positionId: string;
  language: Language;
  questions: CustomQuestion[];
  onAdd: (question: CustomQuestion) => void;
  onRemove: (index: number) => void;
  onDone: () => void;
}

/** The content of a full sheet. A checked question is one that the opening already has. */
export function BankPicker({
  positionId,
  language,
  questions,
  onAdd,
  onRemove,
  onDone,
}: BankPickerProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const query = useBankQuestions(positionId);
  const [searchText, setSearchText] = useState('');
  const isFull = questions.length >= MAX_CUSTOM_QUESTION_COUNT;

  function isMatch({ text, competency }: BankQuestion): boolean {
    const searchedText = `${text[language]} ${t(`labels.competency.${competency}`)}`;
    return searchedText.toLowerCase().includes(searchText.trim().toLowerCase());
  }

  function renderQuestion({ item: { text, competency } }: { item: BankQuestion }) {
    const index = findQuestionIndex(questions, text[language]);
    return (
      <Column style={styles.question}>
        <Checkbox
          label={text[language]}
          description={t(`labels.competency.${competency}`)}
          checked={index !== -1}
          disabled={isFull && index === -1}
          onChange={(isChecked) =>
            isChecked ? onAdd({ text: text[language], competency }) : onRemove(index)
          }
        />
      </Column>
    );
  }

  return (
    <Column fill style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
      <SearchField
        placeholder={t('openings.questions.bankSearch')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Column fill>
        <QueryState query={query}>
          {(bank) => (
            <BottomSheetFlatList
              data={bank.filter(isMatch)}
              extraData={questions}
              keyExtractor={({ id }: BankQuestion) => id}
              renderItem={renderQuestion}
              keyboardShouldPersistTaps="handled"
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={<Text color="muted">{t('common.noResults')}</Text>}
            />
          )}
        </QueryState>
      </Column>
      <Text variant="small" color={isFull ? 'warning' : 'muted'} align="center" aria-live="polite">
        {t('openings.questions.bankCount', {
          questionCount: questions.length,
          max: MAX_CUSTOM_QUESTION_COUNT,
        })}
      </Text>
      <Button title={t('common.done')} onPress={onDone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  question: { paddingVertical: spacing.md },
});
