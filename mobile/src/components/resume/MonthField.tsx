import { formatResumeMonth } from '@spotlit/common/resume';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Field, PickerField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

const PAST_YEAR_COUNT = 60;

interface MonthFieldProps {
  label: string;
  /** YYYY-MM. */
  value: string | null;
  /** What null means. Without it, null is simply not chosen yet. */
  nullLabel?: string;
  futureYearCount?: number;
  error?: string;
  onChange: (value: string | null) => void;
}

export function MonthField(props: MonthFieldProps): ReactElement {
  const { label, value, nullLabel, futureYearCount = 0, error, onChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const monthNames = new Intl.DateTimeFormat(useLanguage(), { month: 'short' });
  const [currentYear] = useState(() => new Date().getFullYear());
  const [year, setYear] = useState(value ? Number(value.slice(0, 4)) : currentYear);
  const [isOpen, setIsOpen] = useState(false);

  const yearOptions = Array.from({ length: PAST_YEAR_COUNT }, (_value, index) => {
    const option = currentYear + futureYearCount - index;
    return { value: option, label: String(option) };
  });
  const monthOptions = Array.from({ length: 12 }, (_value, index) => ({
    value: `${year}-${String(index + 1).padStart(2, '0')}`,
    label: monthNames.format(new Date(year, index, 15)),
  }));

  function selectMonth(month: string | null): void {
    setIsOpen(false);
    onChange(month);
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        valueText={value ? formatResumeMonth(value, formatter) : nullLabel}
        placeholder={t('resume.entry.chooseMonth')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Field label={t('resume.entry.year')}>
          <ChipGroup scrollable options={yearOptions} selected={year} onSelect={setYear} />
        </Field>
        <Field label={t('resume.entry.month')}>
          <ChipGroup
            columnCount={4}
            options={monthOptions}
            selected={value}
            onSelect={selectMonth}
          />
        </Field>
        {nullLabel && (
          <Button variant="secondary" title={nullLabel} onPress={() => selectMonth(null)} />
        )}
      </Sheet>
    </>
  );
}
