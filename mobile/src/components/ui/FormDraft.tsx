import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';

/** Place inside <Formik>. Passes the values to onChange after each edit, for useDraft. */
export function FormDraft<Values>({ onChange }: { onChange: (values: Values) => void }): null {
  const { values, initialValues } = useFormikContext<Values>();
  const [valuesAtMount] = useState(values);
  // Compared by identity: Formik's `dirty` would miss an edit that restores the initial text.
  const isEdited = values !== valuesAtMount && values !== initialValues;

  useEffect(() => {
    if (isEdited) onChange(values);
  }, [values, isEdited, onChange]);
  return null;
}
