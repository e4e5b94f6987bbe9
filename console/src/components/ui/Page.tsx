import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  backTo?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function DocumentTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return <title>{`${title} · ${t('common.appName')}`}</title>;
}

/** Fills the window. A table among the children scrolls by itself; other content scrolls as one. */
export function Page({ title, subtitle, backTo, actions, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DocumentTitle title={title} />
      <header className="flex flex-wrap items-center gap-3 px-7 pt-6 pb-4 print:hidden">
        {backTo && (
          <Link
            to={backTo}
            aria-label={t('common.back')}
            className="-ml-2 rounded-pill p-2 hover:bg-surface"
          >
            <IoChevronBack aria-hidden size={22} />
          </Link>
        )}
        <div className="min-w-48 flex-1">
          <h1 className="truncate text-title">{title}</h1>
          {subtitle && <div className="text-muted">{subtitle}</div>}
        </div>
        {actions}
      </header>
      <div className="relative flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto px-7 pt-1 pb-6 print:block print:overflow-visible print:p-0">
        {children}
      </div>
    </>
  );
}
