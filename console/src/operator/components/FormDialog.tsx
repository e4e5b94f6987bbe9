import type { FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';

import type { DialogForm } from './useDialogForm';

interface FormDialogProps<Values extends FormikValues> {
  form: DialogForm<Values>;
  title: string;
  description?: string;
  size?: 'small' | 'medium' | 'large';
  submitLabel?: string;
  destructive?: boolean;
  children: ReactNode;
}

export function FormDialog<Values extends FormikValues>({
  form,
  submitLabel,
  destructive,
  children,
  ...dialogProps
}: FormDialogProps<Values>): ReactElement {
  const { t } = useTranslation();

  async function cancel(): Promise<void> {
    const canClose =
      !form.dirty ||
      (await requestConfirmation({
        title: t('operator.form.discardTitle'),
        message: t('operator.form.discardMessage'),
        confirmLabel: t('operator.form.discard'),
        destructive: true,
      }));
    if (canClose) form.close();
  }

  return (
    <Dialog {...dialogProps} onClose={cancel}>
      <form noValidate onSubmit={form.handleSubmit} className="flex flex-col gap-4">
        {children}
        {form.status && <Notice tone="danger">{form.status}</Notice>}
        <DialogActions>
          <Button onClick={cancel}>{t('common.cancel')}</Button>
          <Button
            type="submit"
            variant={destructive ? 'destructive' : 'primary'}
            loading={form.isSubmitting}
          >
            {submitLabel ?? t('common.save')}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
