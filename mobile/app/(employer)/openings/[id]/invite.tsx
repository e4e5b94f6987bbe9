import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationComposer } from '@/components/invitations/InvitationComposer';
import { ClosedOpening } from '@/components/openings/ClosedOpening';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function InviteCandidatesScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('invitations.compose.title');
  return (
    <OpeningLoader title={title}>
      {(opening) =>
        opening.isAccepting ? (
          <InvitationComposer opening={opening} />
        ) : (
          <Screen header={<Header title={title} subtitle={opening.title} />}>
            <ClosedOpening opening={opening} />
          </Screen>
        )
      }
    </OpeningLoader>
  );
}
