import { colors, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, inputStyles } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

const extractDigits = (text: string) =>
  text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);

/** One invisible input over a box per digit, so that pasting and SMS autofill work. */
export function CodeInput({ label, value, error, onChange }: CodeInputProps): ReactElement {
  return (
    <Field label={label} error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                index === value.length && inputStyles.focused,
                !!error && inputStyles.invalid,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <Input
          autoFocus
          caretHidden
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text))}
          inputMode="numeric"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          selectionColor={colors.transparent}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: spacing.xs },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: colors.transparent, opacity: 0.02 },
});
