import type { LocalizedText } from '@spotlit/common/api';
import type { ReactElement, ReactNode } from 'react';
import i18next from 'i18next';

import type { Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

/** The column that takes the table's remaining width. */
export const FLEXIBLE_COLUMN = 'w-full max-w-0';

export function TwoLineCell({
  title,
  detail,
}: {
  title: ReactNode;
  detail: ReactNode;
}): ReactElement {
  return (
    <>
      <div className="truncate font-semibold">{title}</div>
      <div className="truncate text-caption text-muted">{detail}</div>
    </>
  );
}

/** Shows the text in the operator's language, above the other language. */
export function LocalizedCell({ text }: { text: LocalizedText }): ReactElement {
  const language = useLanguage();
  const otherLanguage = language === 'en' ? 'zh' : 'en';
  return (
    <div className="wrap-anywhere">
      <p>{text[language]}</p>
      <p lang={otherLanguage} className="text-caption text-muted">
        {text[otherLanguage]}
      </p>
    </div>
  );
}

export function TimeCell({ time }: { time: string }): ReactElement {
  const { formatDateTime } = useFormatter();
  return (
    <time dateTime={time} className="whitespace-nowrap text-secondary">
      {formatDateTime(time)}
    </time>
  );
}

export function createActionsColumn<Row>(renderActions: (row: Row) => ReactNode): Column<Row> {
  return {
    header: i18next.t('operator.actions'),
    hideHeader: true,
    renderCell: (row) => (
      <div className="flex items-center justify-end gap-1.5">{renderActions(row)}</div>
    ),
  };
}
