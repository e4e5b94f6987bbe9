import type { Opening } from '@spotlit/common/api';
import { getOpeningState } from '@spotlit/common/openings/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { useOpeningStatusActions } from './useOpeningStatusActions';

/** Replaces the content of a screen that invites candidates. */
export function ClosedOpening({ opening }: { opening: Opening }): ReactElement {
  const { t } = useTranslation();
  const { reopenOpening } = useOpeningStatusActions(opening);
  return (
    <EmptyState
      icon="lock-closed"
      title={t(`labels.openingState.${getOpeningState(opening)}`)}
      message={t('openings.closedMessage')}
      action={{ label: t('openings.actions.reopen'), onPress: reopenOpening }}
    />
  );
}
