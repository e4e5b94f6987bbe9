import type { ApplicationSummary } from '@spotlit/common/api';
import { MAX_DECISION_COUNT } from '@spotlit/common/applications/status';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { showToast } from '@/components/ui/toast';

export interface Selection {
  /**
   * Null outside selection mode. Each row is kept as it was when selected, so that the server
   * notices a decision that a colleague has made since.
   */
  rows: ApplicationSummary[] | null;
  select: (rows: ApplicationSummary[]) => void;
  toggle: (row: ApplicationSummary) => void;
  exit: () => void;
}

export function useSelection(): Selection {
  const { t } = useTranslation();
  const [rows, setRows] = useState<ApplicationSummary[] | null>(null);
  const isSelecting = rows !== null;

  useEffect(() => {
    if (!isSelecting) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setRows(null);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  function select(requestedRows: ApplicationSummary[]): void {
    const decidableRows = requestedRows.filter(({ reportId }) => reportId !== null);
    if (decidableRows.length > MAX_DECISION_COUNT) {
      showToast(t('applications.table.selectionLimit', { maxCount: MAX_DECISION_COUNT }), {
        tone: 'info',
      });
    }
    setRows(decidableRows.slice(0, MAX_DECISION_COUNT));
  }

  function toggle(row: ApplicationSummary): void {
    const selectedRows = rows ?? [];
    const otherRows = selectedRows.filter(({ id }) => id !== row.id);
    select(otherRows.length < selectedRows.length ? otherRows : [...otherRows, row]);
  }

  return { rows, select, toggle, exit: () => setRows(null) };
}
