import { useFormikContext } from 'formik';
import { useEffect } from 'react';

/** Place inside <Formik>. Passes the values to onChange after each edit, for useDraft. */
export function FormDraft<Values>({ onChange }: { onChange: (values: Values) => void }): null {
  const { values, dirty } = useFormikContext<Values>();
  useEffect(() => {
    if (dirty) onChange(values);
  }, [values, dirty, onChange]);
  return null;
}
