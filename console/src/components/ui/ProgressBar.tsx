import type { Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone }: ProgressBarProps): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-pill bg-surface"
    >
      <div
        data-tone={tone}
        style={{ width: `${percent}%` }}
        className={`h-full rounded-pill transition-[width] ${tone ? 'bg-tone' : 'bg-linear-to-r from-brand to-brand-accent'}`}
      />
    </div>
  );
}
