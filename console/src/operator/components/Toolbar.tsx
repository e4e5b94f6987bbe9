import type { ReactElement, ReactNode } from 'react';

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <div className="flex flex-wrap items-center gap-3">{children}</div>;
}
