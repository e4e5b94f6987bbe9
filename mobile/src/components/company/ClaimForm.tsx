import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';

interface ClaimFormProps {
  draftKey: string;
  label: string;
  hint: string;
  maxLength: number;
  multiline?: boolean;
  submitLabel: string;
  onSubmit: (text: string) => Promise<void>;
}

/** The one-field form of Ask to join and of Dispute. */
export function ClaimForm({
  draftKey,
  submitLabel,
  onSubmit,
  ...field
}: ClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, saveDraft, clearDraft } = useDraft<{ text: string }>(draftKey);
  return (
    <Formik
      initialValues={draft ?? { text: '' }}
      validationSchema={object({ text: string().trim().required(t('common.required')) })}
      onSubmit={async ({ text }) => {
        await onSubmit(text.trim());
        clearDraft();
      }}
    >
      {({ submitForm }) => (
        <>
          <FormDraft onChange={saveDraft} />
          <FormTextField name="text" {...field} />
          <Button title={submitLabel} onPress={submitForm} />
        </>
      )}
    </Formik>
  );
}
