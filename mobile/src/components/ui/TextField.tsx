import { useField } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, inputStyles, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends FieldProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

const COUNTER_REMAINING_LENGTH = 500;

/** Returns undefined while `maxLength` is too far away to matter. */
function formatCounter({ multiline, maxLength, value = '' }: InputProps): string | undefined {
  if (!multiline || !maxLength || maxLength - value.length > COUNTER_REMAINING_LENGTH)
    return undefined;
  return `${value.length}/${maxLength}`;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} counter={formatCounter(input)}>
      <View
        style={[inputStyles.box, isFocused && inputStyles.focused, !!error && inputStyles.invalid]}
      >
        {leading}
        <Input
          aria-label={label}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[input.multiline && styles.multiline, input.style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

type FormTextFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> & {
  name: string;
};

/** A TextField bound to the Formik field `name`. Its error shows after blur or submission. */
export function FormTextField({ name, ...props }: FormTextFieldProps): ReactElement {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => {
        if (!touched) void setTouched(true);
      }}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, lineHeight: 22, textAlignVertical: 'top' },
});
