import { useCities } from '@spotlit/common/queries/pool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, type FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useLanguage } from '@/i18n/language';

interface CityFieldProps extends FieldProps {
  /** A city code. */
  value: string | null | undefined;
  onChange: (cityCode: string) => void;
  /** Adds a first option with this label, whose value is the empty string. */
  anyLabel?: string;
}

export function CityField({ value, onChange, anyLabel, ...field }: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const cities = useCities();

  if (!cities.data) {
    return (
      <PickerField
        {...field}
        valueText={undefined}
        placeholder={t(cities.error ? 'common.retry' : 'common.loading')}
        icon={cities.error ? 'refresh' : undefined}
        error={cities.error ? getErrorMessage(cities.error) : field.error}
        onPress={() => void cities.refetch()}
      />
    );
  }

  const options = cities.data.map(({ code, name }) => ({
    value: code,
    label: name[language],
    keywords: `${code} ${name.en} ${name.zh}市`,
  }));
  return (
    <SelectField
      {...field}
      options={anyLabel ? [{ value: '', label: anyLabel }, ...options] : options}
      value={value}
      onChange={onChange}
    />
  );
}
