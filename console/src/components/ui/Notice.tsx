import type { Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { IoAlertCircle, IoInformationCircle } from 'react-icons/io5';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  children: ReactNode;
}

export function Notice({ tone = 'info', title, children }: NoticeProps): ReactElement {
  const Icon = tone === 'danger' || tone === 'warning' ? IoAlertCircle : IoInformationCircle;
  return (
    <div
      data-tone={tone}
      role={tone === 'danger' ? 'alert' : undefined}
      className="flex break-inside-avoid gap-2.5 rounded-input bg-tone-tint p-3.5"
    >
      <Icon aria-hidden size={20} className="shrink-0 text-tone-text" />
      <div className="min-w-0 flex-1 space-y-1 text-secondary">
        {title && <p className="font-semibold text-primary">{title}</p>}
        {children}
      </div>
    </div>
  );
}
