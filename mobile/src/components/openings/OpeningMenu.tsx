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

const LINKS = [
  { name: 'edit', icon: 'create' },
  { name: 'analytics', icon: 'stats-chart' },
  { name: 'duplicate', icon: 'copy' },
] as const;

interface OpeningMenuProps {
  opening: Pick<Opening, 'id' | 'title' | 'status' | 'isAccepting'>;
  /** The link that the screen is, or already shows. */
  hiddenLink?: (typeof LINKS)[number]['name'];
}

/** The "more" button of an opening, with its sheet of actions. */
export function OpeningMenu({ opening, hiddenLink }: OpeningMenuProps): ReactElement {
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
          {LINKS.filter(({ name }) => name !== hiddenLink).map(({ name, icon }) => (
            <ListRow
              key={name}
              variant="plain"
              icon={icon}
              title={t(`openings.actions.${name}`)}
              onPress={() => navigate(`/openings/${id}/${name}`)}
            />
          ))}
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
