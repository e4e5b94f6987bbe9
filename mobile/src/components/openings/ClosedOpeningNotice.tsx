import type { Opening } from '@spotlit/common/api';
import { getOpeningState } from '@spotlit/common/openings/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';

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
      <Row>
        <Button
          title={t('openings.actions.reopen')}
          variant="secondary"
          size="small"
          onPress={reopenOpening}
        />
      </Row>
    </Notice>
  );
}
