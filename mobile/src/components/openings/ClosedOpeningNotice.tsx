import type { Opening } from '@spotlit/common/api';
import { getOpeningState } from '@spotlit/common/openings/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';

import { useOpeningStatusActions } from './useOpeningStatusActions';

export function ClosedOpeningNotice({ opening }: { opening: Opening }): ReactElement {
  const { t } = useTranslation();
  const { reopenOpening } = useOpeningStatusActions(opening);
  return (
    <Notice
      tone="warning"
      title={t(`labels.openingState.${getOpeningState(opening)}`)}
      message={t('errors.opening_closed')}
    >
      <NoticeButton
        title={t('openings.actions.reopen')}

        onPress={reopenOpening}
      />
    </Notice>
  );
}
