import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors } from '@spotlit/common/tokens';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLanguage } from '@/i18n/language';

import type { DatePicker, DatePickerProps } from '../interfaces/datePicker';

// The library's component reopens the dialog at each render, which resets the date being chosen.
function AndroidDialog({ value, minimumDate, maximumDate, onSelect, onCancel }: DatePickerProps) {
  const reportSelection = useEffectEvent(onSelect);
  const reportCancellation = useEffectEvent(onCancel);
  const [dates] = useState({ value, minimumDate, maximumDate });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates,
      onValueChange: (_event, date) => reportSelection(date),
      onDismiss: () => reportCancellation(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [dates]);

  return null;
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
