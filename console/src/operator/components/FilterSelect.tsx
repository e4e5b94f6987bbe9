import type { ReactElement } from 'react';

import { Select } from '@/components/ui/fields';

import { listOptions } from './options';

interface FilterSelectProps<Value extends string> {
  label: string;
  /** The option that applies no filter. */
  allLabel: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string>({
  label,
  allLabel,
  labels,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  const options = listOptions(labels);
  return (
    <Select
      hideLabel
      label={label}
      className="w-56"
      options={[{ value: '', label: allLabel }, ...options]}
      value={value ?? ''}
      onChange={({ target }) =>
        onChange(options.find((option) => option.value === target.value)?.value)
      }
    />
  );
}
