import { getOpeningState } from '@spotlit/common/openings/state';
import { useUpdateOpening } from '@spotlit/common/queries/openings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningEditor } from '@/components/openings/editor/OpeningEditor';
import { getOpeningValues } from '@/components/openings/editor/openingValues';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { OpeningMenu } from '@/components/openings/OpeningMenu';
import { Header } from '@/components/ui/Header';
import { showToast } from '@/components/ui/toast';
import { goBack } from '@/navigation/goBack';

export default function EditOpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const updateOpening = useUpdateOpening();
  const title = t('openings.actions.edit');

  return (
    <OpeningLoader title={title}>
      {(opening) => (
        <OpeningEditor
          header={
            <Header
              title={title}
              subtitle={t(`labels.openingState.${getOpeningState(opening)}`)}
              actions={<OpeningMenu opening={opening} hiddenLink="edit" />}
            />
          }
          draftKey={`opening:${opening.id}`}
          initialValues={getOpeningValues(opening)}
          opening={opening}
          onSubmit={async (body) => {
            await updateOpening.mutateAsync({ path: { openingId: opening.id }, body });
            showToast(t('common.saved'));
            goBack();
          }}
        />
      )}
    </OpeningLoader>
  );
}
