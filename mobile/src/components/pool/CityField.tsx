import { useCities } from '@spotlit/common/queries/pool';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, type FieldProps } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useLanguage } from '@/i18n/language';

interface CityFieldProps extends FieldProps {
  /** A city code. */
  value: string | null | undefined;
  onChange: (cityCode: string) => void;
  /** Adds a first option with this label, whose value is the empty string. */
  anyLabel?: string;
}

/** A press while the list is loading opens the sheet as soon as it has loaded. */
export function CityField({ value, onChange, anyLabel, ...field }: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: cities, error, isPaused, refetch } = useCities();
  const [isOpen, setIsOpen] = useState(false);
  const options = (cities ?? []).map(({ code, name }) => ({
    value: code,
    label: name[language],
    keywords: `${code} ${name.en} ${name.zh}市`,
  }));
  const pendingText = t(
    isPaused ? 'common.offlineTitle' : error ? 'common.retry' : 'common.loading',
  );

  function openSheet(): void {
    if (error) void refetch();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={cities ? anyLabel : pendingText}
        error={error && !cities ? getErrorMessage(error) : field.error}
        onPress={openSheet}
      />
      <OptionSheet
        visible={isOpen && cities !== undefined}
        title={field.label}
        options={anyLabel ? [{ value: '', label: anyLabel }, ...options] : options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
