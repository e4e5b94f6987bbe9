import { useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type ObjectShape } from 'yup';

import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface DialogFormOptions<Values> {
  initialValues: Values;
  rules: ObjectShape;
  save: (values: Values) => Promise<unknown>;
  successMessage?: string;
  onClose: () => void;
}

export type DialogForm<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  close: () => void;
};

/** Closes after `save` succeeds. After a failure, `status` holds the error message. */
export function useDialogForm<Values extends FormikValues>({
  initialValues,
  rules,
  save,
  successMessage,
  onClose,
}: DialogFormOptions<Values>): DialogForm<Values> {
  const { t } = useTranslation();
  // A refetch while the dialog is open must not change what counts as an edit.
  const [openedValues] = useState(initialValues);
  const form = useFormik({
    initialValues: openedValues,
    validationSchema: object(rules),
    validateOnBlur: false,
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await save(values);
        onClose();
        showToast(successMessage ?? t('common.saved'));
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });
  return { ...form, close: onClose };
}
