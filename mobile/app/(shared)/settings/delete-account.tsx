import { useDeleteMe } from '@spotlit/common/queries/privacy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadDataRow } from '@/components/settings/DownloadDataRow';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Intro } from '@/components/ui/Intro';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { deleteUserStores } from '@/stores/createUserStore';
import { endSession, useCurrentUser } from '@/stores/session';

const CONSEQUENCE_ICONS = {
  signOut: 'log-out',
  content: 'trash',
  personal: 'trash',
  hiring: 'briefcase',
  snapshots: 'copy',
  company: 'business',
} as const;

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const user = useCurrentUser();
  const deleteMe = useDeleteMe();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function listConsequences(): (keyof typeof CONSEQUENCE_ICONS)[] {
    if (user.role === 'candidate') return ['signOut', 'content', 'hiring', 'snapshots'];
    return user.companyId ? ['signOut', 'personal', 'company'] : ['signOut', 'personal'];
  }

  async function deleteAccount(): Promise<void> {
    await deleteMe.mutateAsync({});
    await endSession();
    await Promise.all([deleteUserStores(user.id), files.deleteUserFiles(user.id)]);
    showToast(t('settings.deletion.done'));
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <>
          <Checkbox
            label={t('settings.deletion.acknowledge')}
            checked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            variant="destructive"
            title={t('settings.privacy.delete')}
            disabled={!isAcknowledged}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <Intro
        title={t('settings.deletion.title')}
        description={t('settings.deletion.description')}
      />
      <Column gap="lg">
        {listConsequences().map((name) => (
          <ExplainerRow
            key={name}
            icon={CONSEQUENCE_ICONS[name]}
            tone="danger"
            message={t(`settings.deletion.${name}`)}
          />
        ))}
      </Column>
      <RowGroup>
        <DownloadDataRow subtitle={t('settings.deletion.keepCopy')} />
      </RowGroup>
    </Screen>
  );
}
