import type { Opening } from '@spotlit/common/api';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast } from '@/components/ui/toast';

import { useOpeningStatusActions } from './useOpeningStatusActions';

interface OpeningMenuProps {
  opening: Pick<Opening, 'id' | 'title' | 'status' | 'isAccepting'>;
  /** For the editor, which need not link to itself. */
  hidesEdit?: boolean;
}

/** The "more" button of an opening, with its sheet of actions. */
export function OpeningMenu({ opening, hidesEdit }: OpeningMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { closeOpening, reopenOpening } = useOpeningStatusActions(opening);
  const { id, title } = opening;

  function navigate(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  function changeStatus(action: () => Promise<void>): void {
    setIsOpen(false);
    action().catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="secondary"
        label={t('openings.actions.more', { title })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Column gap="none">
          {!hidesEdit && (
            <ListRow
              variant="plain"
              icon="create"
              title={t('openings.actions.edit')}
              onPress={() => navigate(`/openings/${id}/edit`)}
            />
          )}
          <ListRow
            variant="plain"
            icon="stats-chart"
            title={t('openings.actions.analytics')}
            onPress={() => navigate(`/openings/${id}/analytics`)}
          />
          <ListRow
            variant="plain"
            icon="copy"
            title={t('openings.actions.duplicate')}
            onPress={() => navigate(`/openings/${id}/duplicate`)}
          />
          {!opening.isAccepting && (
            <ListRow
              variant="plain"
              icon="lock-open"
              tone="success"
              title={t('openings.actions.reopen')}
              trailing={null}
              onPress={() => changeStatus(reopenOpening)}
            />
          )}
          {opening.status === 'open' && (
            <ListRow
              variant="plain"
              icon="lock-closed"
              tone="danger"
              title={t('openings.actions.close')}
              trailing={null}
              onPress={() => changeStatus(closeOpening)}
            />
          )}
        </Column>
      </Sheet>
    </>
  );
}
