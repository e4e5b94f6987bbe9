import { useField } from 'formik';
import { useState, type ReactElement } from 'react';

import { PickerField, type FieldProps } from './Field';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerField {...field} valueText={valueText} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={field.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

type FormSelectFieldProps<Value> = Omit<SelectFieldProps<Value>, 'value' | 'onChange' | 'error'> & {
  name: string;
};

/** A SelectField bound to the Formik field `name`. */
export function FormSelectField<Value extends string | number>({
  name,
  ...props
}: FormSelectFieldProps<Value>): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<Value>(name);
  return (
    <SelectField
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChange={(newValue) => void setValue(newValue)}
    />
  );
}
