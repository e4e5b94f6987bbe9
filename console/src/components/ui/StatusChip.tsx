import type { Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';

export function StatusChip({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  return (
    <span
      data-tone={tone}
      className="inline-block rounded-pill bg-tone-tint px-2.5 py-0.5 text-caption font-semibold whitespace-nowrap text-tone-text"
    >
      {label}
    </span>
  );
}
