import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useState } from 'react';

const DEBOUNCE_MS = 250;

interface Search {
  /** The debounced text, for the query. */
  search: string;
  fieldProps: { value: string; onChange: (value: string) => void; className: string };
}

export function useSearch(): Search {
  const [value, setValue] = useState('');
  return {
    search: useDebouncedValue(value, DEBOUNCE_MS),
    fieldProps: { value, onChange: setValue, className: 'min-w-56 flex-1' },
  };
}
