import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewOpeningEditor } from '@/components/openings/editor/NewOpeningEditor';
import { OpeningLoader } from '@/components/openings/OpeningLoader';

export default function DuplicateOpeningScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OpeningLoader title={t('openings.editor.newTitle')}>
      {(opening) => <NewOpeningEditor template={opening} />}
    </OpeningLoader>
  );
}
