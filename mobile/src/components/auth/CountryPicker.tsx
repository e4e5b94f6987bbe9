import { formatCallingCode, listCountryOptions, type CountryCode } from '@spotlit/common/countries';
import { colors, sizes, spacing } from '@spotlit/common/tokens';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/i18n/language';

interface CountryPickerProps {
  value: CountryCode;
  onChange: (country: CountryCode) => void;
}

export function CountryPicker({ value, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const callingCode = formatCallingCode(value);
  const options = useMemo(
    () =>
      listCountryOptions(language).map((country) => ({
        ...country,
        label: country.name,
        detail: country.callingCode,
      })),
    [language],
  );

  return (
    <>
      <Touchable
        aria-label={`${t('auth.phone.country')}, ${callingCode}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="bodyStrong">{callingCode}</Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('auth.phone.country')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
});
