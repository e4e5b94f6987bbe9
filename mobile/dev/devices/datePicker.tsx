import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { DatePicker, DatePickerProps } from '@/devices/interfaces/datePicker';

const toInputValue = (date?: Date) => date && format(date, 'yyyy-MM-dd');

function DateDialog({ title, value, minimumDate, maximumDate, ...props }: DatePickerProps) {
  const { t } = useTranslation();
  const [inputValue, setInputValue] = useState(toInputValue(value));
  return (
    <Dialog title={title} onClose={props.onCancel}>
      <input
        type="date"
        aria-label={title}
        value={inputValue}
        min={toInputValue(minimumDate)}
        max={toInputValue(maximumDate)}
        onChange={(event) => setInputValue(event.target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
      <Button
        title={t('common.done')}
        disabled={!inputValue}
        onPress={() => inputValue && props.onSelect(parseISO(inputValue))}
      />
    </Dialog>
  );
}

export const datePicker: DatePicker = { Dialog: DateDialog };
