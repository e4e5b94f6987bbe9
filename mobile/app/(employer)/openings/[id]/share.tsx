import type { Opening } from '@spotlit/common/api';
import { useMyCompany } from '@spotlit/common/queries/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedOpening } from '@/components/openings/ClosedOpening';
import { InviteCodeCard } from '@/components/openings/InviteCodeCard';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { OpeningMenu } from '@/components/openings/OpeningMenu';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export default function ShareOpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const { isNew } = useLocalSearchParams<{ isNew?: string }>();
  const { sharing } = useDeviceAdapters();
  const { data: company } = useMyCompany();

  function shareInvite({ title, inviteCode, inviteUrl, language }: Opening): Promise<void> {
    const values = { company: company?.name, title, code: inviteCode, url: inviteUrl };
    return sharing.shareText(t('openings.share.message', { ...values, lng: language }));
  }

  return (
    <OpeningLoader title={t('openings.share.title')}>
      {(opening) =>
        opening.isAccepting ? (
          <Screen
            glow
            header={
              <Header
                title={t('openings.share.title')}
                actions={<OpeningMenu opening={opening} />}
              />
            }
            footer={
              <Button
                title={t('openings.share.action')}
                icon="share-outline"
                disabled={!company}
                onPress={() => shareInvite(opening)}
              />
            }
          >
            {!!isNew && (
              <Notice
                tone="success"
                icon="checkmark-circle"
                message={t('openings.share.created')}
              />
            )}
            <InviteCodeCard opening={opening} />
            <ListRow
              icon="chatbox-ellipses"
              title={t('openings.share.bySms')}
              onPress={() => router.push(`/openings/${opening.id}/invite`)}
            />
          </Screen>
        ) : (
          <Screen header={<Header title={t('openings.share.title')} subtitle={opening.title} />}>
            <ClosedOpening opening={opening} />
          </Screen>
        )
      }
    </OpeningLoader>
  );
}
