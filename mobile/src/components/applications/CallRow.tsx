import { formatPhone } from '@spotlit/common/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export function CallRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  return (
    <ListRow
      icon="call"
      tone="success"
      title={t('applications.detail.call')}
      subtitle={formatPhone(phone)}
      onPress={() => void sharing.openLink(`tel:${phone}`).catch(showErrorToast)}
    />
  );
}
