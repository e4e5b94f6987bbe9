import DateTimePicker from '@react-native-community/datetimepicker';
import { colors } from '@spotlit/common/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLanguage } from '@/i18n/language';

import type { DatePicker, DatePickerProps } from '../interfaces/datePicker';

function AndroidDialog({ value, minimumDate, maximumDate, onSelect, onCancel }: DatePickerProps) {
  return (
    <DateTimePicker
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onCancel}
    />
  );
}

// On iOS the picker is a plain view, so it needs a dialog around it.
function IosDialog({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Dialog title={title} onClose={onCancel}>
      <DateTimePicker
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        locale={language}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button title={t('common.done')} onPress={() => onSelect(selectedDate)} />
    </Dialog>
  );
}

export const datePicker: DatePicker = { Dialog: Platform.OS === 'ios' ? IosDialog : AndroidDialog };
