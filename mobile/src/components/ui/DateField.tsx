import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useFormatter } from '@/hooks/useFormatter';

import { PickerField, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface DateFieldProps extends FieldProps {
  value: Date | null;
  /** Only the day of the date is meaningful. */
  onChange: (date: Date) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  minimumDate?: Date;
  maximumDate?: Date;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = useDeviceAdapters();
  const { formatDate } = useFormatter();
  const [initialDate, setInitialDate] = useState<Date | null>(null);

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : undefined}
        accessory={
          value &&
          onClear && (
            <IconButton icon="close" color="muted" label={t('common.clear')} onPress={onClear} />
          )
        }
        onPress={() => setInitialDate(value ?? new Date())}
      />
      {initialDate && (
        <datePicker.Dialog
          title={field.label}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setInitialDate(null)}
          onSelect={(date) => {
            setInitialDate(null);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
