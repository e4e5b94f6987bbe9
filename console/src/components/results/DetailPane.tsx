import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPrintOutline } from 'react-icons/io5';

import { Brand } from '@/components/shell/Brand';
import { IconButton } from '@/components/ui/Button';

interface DetailPaneProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  isPrintable?: boolean;
  children: ReactNode;
}

/** The content of a SplitView's detail, which is all that a printed page shows. */
export function DetailPane({
  title,
  subtitle,
  actions,
  isPrintable = true,
  children,
}: DetailPaneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <div className="flex min-h-17 shrink-0 items-center gap-2 border-b border-line bg-surface-secondary py-2 pr-3 pl-5 print:px-0">
        <div className="min-w-0 flex-1">
          <h2
            title={title}
            className="truncate text-heading print:text-title print:whitespace-normal"
          >
            {title}
          </h2>
          {subtitle && <p className="truncate text-caption text-muted">{subtitle}</p>}
        </div>
        <div className="flex items-center gap-2 print:hidden">
          {actions}
          {isPrintable && (
            <IconButton
              icon={IoPrintOutline}
              label={t('results.print')}
              onClick={() => window.print()}
            />
          )}
        </div>
        <div className="hidden print:block">
          <Brand />
        </div>
      </div>
      <div
        role="group"
        aria-label={title}
        tabIndex={0}
        className="@container relative flex min-h-0 flex-1 flex-col gap-5 overflow-y-auto spotlight p-5 -outline-offset-2 print:block print:space-y-5 print:overflow-visible print:px-0"
      >
        {children}
      </div>
    </>
  );
}
