import type { ExpertQuestion } from '@spotlit/common/api';
import { MAX_MESSAGE_LENGTH } from '@spotlit/common/chat';
import { useAskExpert } from '@spotlit/common/queries/chat';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { QuestionExamples } from '@/components/chat/QuestionExamples';
import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { Header } from '@/components/ui/Header';
import { Intro } from '@/components/ui/Intro';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';

type QuestionValues = Pick<ExpertQuestion, 'text'>;

export default function AskExpertScreen(): ReactElement {
  const { t } = useTranslation();
  const askExpert = useAskExpert();
  const { draft, saveDraft, clearDraft } = useDraft<QuestionValues>('expertQuestion');

  async function submitQuestion({ text }: QuestionValues): Promise<void> {
    // A retry of the same question keeps its id, so a lost response opens no second thread.
    const previousBody = askExpert.variables?.body;
    const body = previousBody?.text === text ? previousBody : { threadId: randomUUID(), text };
    const thread = await askExpert.mutateAsync({ body });
    clearDraft();
    router.replace(`/threads/${thread.id}`);
  }

  return (
    <Formik
      initialValues={draft ?? { text: '' }}
      validationSchema={object({ text: string().trim().required(t('chat.ask.required')) })}
      onSubmit={submitQuestion}
    >
      {({ values, isSubmitting, setFieldValue, submitForm }) => (
        <Screen
          header={<Header title={t('chat.askExpert')} />}
          footer={
            <Button title={t('chat.ask.submit')} loading={isSubmitting} onPress={submitForm} />
          }
        >
          <FormDraft onChange={saveDraft} />
          <Intro title={t('chat.ask.title')} description={t('chat.ask.description')} />
          <FormTextField
            multiline
            name="text"
            label={t('chat.ask.label')}
            placeholder={t('chat.ask.placeholder')}
            maxLength={MAX_MESSAGE_LENGTH}
          />
          {values.text === '' && (
            <QuestionExamples onSelect={(text) => void setFieldValue('text', text)} />
          )}
        </Screen>
      )}
    </Formik>
  );
}
