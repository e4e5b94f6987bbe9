import type { CustomQuestion } from '@spotlit/common/api';
import {
  COMPETENCIES,
  findQuestionIndex,
  MAX_QUESTION_LENGTH,
} from '@spotlit/common/openings/questions';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FormDraft } from '@/components/ui/FormDraft';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';

interface QuestionFormProps {
  /** Absent for a new question. */
  question?: CustomQuestion;
  otherQuestions: CustomQuestion[];
  onSave: (question: CustomQuestion) => void;
  onDelete?: () => Promise<void>;
}

export function QuestionForm({
  question,
  otherQuestions,
  onSave,
  onDelete,
}: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, saveDraft, clearDraft } = useDraft<CustomQuestion>(
    `question:${question?.text ?? ''}`,
  );
  const schema = object({
    text: string()
      .trim()
      .required(t('common.required'))
      .test(
        'distinct',
        t('openings.questions.duplicate'),
        (text = '') => findQuestionIndex(otherQuestions, text) === -1,
      ),
  });

  return (
    <Formik<CustomQuestion>
      initialValues={draft ?? question ?? { text: '', competency: 'professional_knowledge' }}
      validationSchema={schema}
      onSubmit={({ text, competency }) => {
        onSave({ text: text.trim(), competency });
        clearDraft();
      }}
    >
      {({ isSubmitting, handleSubmit }) => (
        <>
          <FormDraft onChange={saveDraft} />
          <FormTextField
            multiline
            name="text"
            label={t('openings.questions.text')}
            placeholder={t('openings.questions.textPlaceholder')}
            maxLength={MAX_QUESTION_LENGTH}
          />
          <FormSelectField
            name="competency"
            label={t('openings.questions.competency')}
            options={COMPETENCIES.map((value) => ({
              value,
              label: t(`labels.competency.${value}`),
            }))}
          />
          <Column gap="sm">
            <Button
              title={t(question ? 'common.save' : 'openings.questions.add')}
              loading={isSubmitting}
              onPress={() => handleSubmit()}
            />
            {onDelete && (
              <Button
                title={t('openings.questions.remove')}
                variant="destructive"
                onPress={onDelete}
              />
            )}
          </Column>
        </>
      )}
    </Formik>
  );
}
