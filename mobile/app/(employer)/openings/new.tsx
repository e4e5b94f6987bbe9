import type { ReactElement } from 'react';

import { NewOpeningEditor } from '@/components/openings/editor/NewOpeningEditor';

export default function NewOpeningScreen(): ReactElement {
  return <NewOpeningEditor />;
}
