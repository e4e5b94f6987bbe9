import type { FieldInputProps, FormikProps } from 'formik';

/** The props that connect a TextField, TextArea or Select to one field of a Formik form. */
export function bindField<Values>(
  form: Pick<FormikProps<Values>, 'getFieldProps' | 'getFieldMeta'>,
  name: string,
): FieldInputProps<string> & { error: string | undefined } {
  const { touched, error } = form.getFieldMeta(name);
  return { ...form.getFieldProps(name), error: touched ? error : undefined };
}
