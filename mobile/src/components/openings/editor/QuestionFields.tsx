import type { CustomQuestion } from '@spotlit/common/api';
import { MAX_CUSTOM_QUESTION_COUNT } from '@spotlit/common/openings/questions';
import type { ArrayHelpers } from 'formik';
import { FieldArray, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';

import { BankPicker } from './BankPicker';
import type { OpeningValues } from './openingValues';
import { QuestionCard } from './QuestionCard';
import { QuestionForm } from './QuestionForm';

function QuestionList({ helpers }: { helpers: ArrayHelpers<CustomQuestion[]> }) {
  const { t } = useTranslation();
  const {
    customQuestions: questions,
    questionCount,
    positionId,
    language,
  } = useFormikContext<OpeningValues>().values;
  const [openSheet, setOpenSheet] = useState<'form' | 'bank' | null>(null);
  const unusedCount = questions.length - questionCount;
  const closeSheet = () => setOpenSheet(null);

  function openBank(): void {
    if (positionId) setOpenSheet('bank');
    else showToast(t('openings.questions.bankNeedsPosition'), { tone: 'info' });
  }

  return (
    <Section
      title={t('openings.questions.title')}
      description={t('openings.questions.description')}
    >
      {questions.map((question, index) => (
        <QuestionCard
          key={question.text}
          questions={questions}
          question={question}
          index={index}
          isAsked={index < questionCount}
          onMove={(newIndex) => helpers.move(index, newIndex)}
          onSave={(editedQuestion) => helpers.replace(index, editedQuestion)}
          onDelete={() => helpers.remove(index)}
        />
      ))}
      {unusedCount > 0 && (
        <Notice
          tone="warning"
          message={t('openings.questions.unusedNotice', { count: unusedCount })}
        />
      )}
      {questions.length < MAX_CUSTOM_QUESTION_COUNT ? (
        <Row gap="sm" wrap>
          <Button
            title={t('openings.questions.write')}
            variant="secondary"
            size="small"
            icon="create-outline"
            onPress={() => setOpenSheet('form')}
            style={styles.button}
          />
          <Button
            title={t('openings.questions.pick')}
            variant="secondary"
            size="small"
            icon="library-outline"
            onPress={openBank}
            style={styles.button}
          />
        </Row>
      ) : (
        <Notice message={t('openings.questions.full', { max: MAX_CUSTOM_QUESTION_COUNT })} />
      )}
      <Sheet
        visible={openSheet === 'form'}
        title={t('openings.questions.newTitle')}
        onClose={closeSheet}
      >
        <QuestionForm
          otherQuestions={questions}
          onSave={(question) => {
            helpers.push(question);
            closeSheet();
          }}
        />
      </Sheet>
      <Sheet
        visible={openSheet === 'bank'}
        title={t('openings.questions.bankTitle')}
        size="full"
        onClose={closeSheet}
      >
        <BankPicker
          positionId={positionId}
          language={language}
          questions={questions}
          onAdd={helpers.push}
          onRemove={helpers.remove}
          onDone={closeSheet}
        />
      </Sheet>
    </Section>
  );
}

export function QuestionFields(): ReactElement {
  return (
    <FieldArray name="customQuestions">
      {(helpers) => <QuestionList helpers={helpers} />}
    </FieldArray>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
