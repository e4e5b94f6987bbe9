import type { FormikValues } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { bindField } from '@/components/ui/bindField';
import { TextArea, TextField } from '@/components/ui/fields';

import { LANGUAGES } from './options';
import type { DialogForm } from './useDialogForm';

interface LocalizedFieldsProps<Values extends FormikValues> {
  form: DialogForm<Values>;
  name: keyof Values & string;
  label: string;
  /** Makes the fields text areas. */
  rows?: number;
}

/** The English and the Chinese field of one `LocalizedText` value, side by side. */
export function LocalizedFields<Values extends FormikValues>({
  form,
  name,
  label,
  rows,
}: LocalizedFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="grid grid-cols-2 gap-4">
      {LANGUAGES.map((language) => {
        const props = {
          label: t(`operator.form.${language}`, { label }),
          lang: language,
          ...bindField(form, `${name}.${language}`),
        };
        return rows ? (
          <TextArea key={language} rows={rows} {...props} />
        ) : (
          <TextField key={language} {...props} />
        );
      })}
    </div>
  );
}
