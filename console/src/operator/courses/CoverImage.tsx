import type { CourseCover } from '@spotlit/common/api';
import { buildCoverSvg } from '@spotlit/common/courses/cover';
import { useId, type ReactElement } from 'react';

export function CoverImage({
  cover,
  className,
}: {
  cover: CourseCover;
  className: string;
}): ReactElement {
  // The markup is built from fixed shapes and holds no text that a user wrote.
  const svg = buildCoverSvg(cover, useId());
  return (
    <div
      aria-hidden
      className={`aspect-video shrink-0 overflow-hidden ${className}`}
      dangerouslySetInnerHTML={{ __html: svg }}
    />
  );
}
