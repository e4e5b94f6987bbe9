import type { ComponentProps, ReactElement } from 'react';

import { DocumentTitle } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';

export function MessagePage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <div className="flex flex-1 spotlight">
      <DocumentTitle title={props.title} />
      <EmptyState {...props} />
    </div>
  );
}
