import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** Opens when mounted. */
  Dialog: ComponentType<DatePickerProps>;
}
