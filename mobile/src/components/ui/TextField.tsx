import { useField } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, inputStyles, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends FieldProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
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
  const counter =
    input.multiline && input.maxLength
      ? `${input.value?.length ?? 0}/${input.maxLength}`
      : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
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
