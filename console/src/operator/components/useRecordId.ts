import { useState } from 'react';

/** Keeps one id for a new record, so that saving again after a failure cannot create two. */
export function useRecordId(record: { id: string } | undefined): string {
  const [id] = useState(() => record?.id ?? crypto.randomUUID());
  return id;
}
