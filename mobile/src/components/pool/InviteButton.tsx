import type { Invitee } from '@spotlit/common/api';
import { useInviteCandidates } from '@spotlit/common/queries/invitations';
import { useOpenings } from '@spotlit/common/queries/openings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useLanguage } from '@/i18n/language';

export function InviteButton({ invitee }: { invitee: Invitee }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button title={t('pool.invite.title')} icon="paper-plane" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('pool.invite.title')} onClose={closeSheet}>
        <InviteForm invitee={invitee} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

function InviteForm({ invitee, onDone }: { invitee: Invitee; onDone: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useOpenings({ status: 'open' });
  const inviteCandidates = useInviteCandidates();
  const [selectedId, setSelectedId] = useState<string>();
  const openings =
    query.data?.pages.flatMap((page) => page.items).filter(({ isAccepting }) => isAccepting) ?? [];
  const selectedOpening = openings.find(({ id }) => id === selectedId) ?? openings[0];

  async function sendInvitation(openingId: string): Promise<void> {
    const { sentCount } = await inviteCandidates.mutateAsync({
      path: { openingId },
      body: { invitees: [invitee] },
    });
    onDone();
    showToast(t(sentCount > 0 ? 'pool.invite.sent' : 'pool.invite.alreadyInvited'));
  }

  function createOpening(): void {
    onDone();
    router.push('/openings/new');
  }

  return (
    <QueryState query={query} compact>
      {() => (
        <>
          {selectedOpening && (
            <Text variant="small" color="muted">
              {t('pool.invite.hint')}
            </Text>
          )}
          {openings.map(({ id, title, city }) => (
            <Checkbox
              key={id}
              role="radio"
              label={title}
              description={city.name[language]}
              checked={id === selectedOpening?.id}
              onChange={() => setSelectedId(id)}
            />
          ))}
          <ShowMoreButton query={query} />
          {selectedOpening ? (
            <Button
              title={t('pool.invite.send')}
              onPress={() => sendInvitation(selectedOpening.id)}
            />
          ) : (
            <EmptyState
              compact
              icon="briefcase-outline"
              title={t('pool.invite.emptyTitle')}
              message={t('pool.invite.emptyMessage')}
              action={{ label: t('pool.search.createPosition'), onPress: createOpening }}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
