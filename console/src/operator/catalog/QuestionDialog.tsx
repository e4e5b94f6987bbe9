import type { OperatorQuestion, PositionReference } from '@spotlit/common/api';
import {
  useCreateOperatorQuestion,
  useEditOperatorQuestion,
} from '@spotlit/common/queries/operatorContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { bindField } from '@/components/ui/bindField';
import { Select } from '@/components/ui/fields';
import { useLanguage } from '@/i18n/language';

import { FormDialog } from '../components/FormDialog';
import { LocalizedFields } from '../components/LocalizedFields';
import { EMPTY_TEXT, listOptions } from '../components/options';
import { requireLocalizedText } from '../components/rules';
import { useDialogForm } from '../components/useDialogForm';

interface QuestionDialogProps {
  position: PositionReference;
  question?: OperatorQuestion;
  onClose: () => void;
}

export function QuestionDialog({ position, question, onClose }: QuestionDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const createQuestion = useCreateOperatorQuestion();
  const editQuestion = useEditOperatorQuestion();
  const form = useDialogForm({
    initialValues: {
      text: question?.text ?? EMPTY_TEXT,
      competency: question?.competency ?? 'professional_knowledge',
    },
    rules: { text: requireLocalizedText(500) },
    save: (body) =>
      question
        ? editQuestion.mutateAsync({ path: { questionId: question.id }, body })
        : createQuestion.mutateAsync({ path: { positionId: position.id }, body }),
    onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t(question ? 'operator.catalog.editQuestion' : 'operator.catalog.addQuestion')}
      description={t('operator.catalog.questionScope', { name: position.title[language] })}
    >
      <LocalizedFields form={form} name="text" label={t('operator.catalog.question')} rows={5} />
      <Select
        label={t('operator.catalog.competency')}
        options={listOptions(t('labels.competency', { returnObjects: true }))}
        {...bindField(form, 'competency')}
      />
    </FormDialog>
  );
}
