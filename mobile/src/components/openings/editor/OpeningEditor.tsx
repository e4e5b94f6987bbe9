import type { Opening } from '@spotlit/common/api';
import { Formik } from 'formik';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { FormDraft } from '@/components/ui/FormDraft';
import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/useDraft';

import { DetailFields } from './DetailFields';
import { InterviewFields } from './InterviewFields';
import { createOpeningSchema, type OpeningValues } from './openingValues';
import { QuestionFields } from './QuestionFields';

interface OpeningEditorProps {
  header: ReactNode;
  draftKey: string;
  initialValues: OpeningValues;
  /** The opening being edited. Absent for a new one. */
  opening?: Opening;
  onSubmit: (values: OpeningValues) => Promise<void>;
}

export function OpeningEditor({
  header,
  draftKey,
  initialValues,
  opening,
  onSubmit,
}: OpeningEditorProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const { draft, saveDraft, clearDraft } = useDraft<OpeningValues>(draftKey);
  const [isRestored, setIsRestored] = useState(draft !== undefined);

  async function discardDraft(resetValues: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: t('openings.editor.discardTitle'),
      confirmLabel: t('openings.editor.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    resetValues();
    clearDraft();
    setIsRestored(false);
  }

  return (
    <Formik
      // Newer saved values replace the cached ones, unless the user has a draft.
      enableReinitialize={draft === undefined}
      initialValues={draft ?? initialValues}
      validationSchema={createOpeningSchema(t, opening?.deadline ?? null)}
      onSubmit={async (values) => {
        await onSubmit(values);
        clearDraft();
      }}
    >
      {({ submitForm, validateForm, resetForm }) => (
        <Screen
          header={header}
          scrollRef={scrollRef}
          footer={
            <Button
              title={t(opening ? 'openings.editor.submitEdit' : 'openings.editor.submitNew')}
              onPress={async () => {
                // Every field that can be invalid is at the top.
                if (Object.keys(await validateForm()).length > 0)
                  scrollRef.current?.scrollTo({ y: 0 });
                await submitForm();
              }}
            />
          }
        >
          <FormDraft onChange={saveDraft} />
          {isRestored && (
            <Notice message={t('openings.editor.restored')}>
              <NoticeButton
                title={t('openings.editor.discard')}

                onPress={() => discardDraft(() => resetForm({ values: initialValues }))}
              />
            </Notice>
          )}
          <DetailFields fixedPosition={opening?.position} />
          <InterviewFields />
          <QuestionFields />
        </Screen>
      )}
    </Formik>
  );
}
