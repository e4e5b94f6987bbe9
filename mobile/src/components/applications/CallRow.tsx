import { formatPhone } from '@spotlit/common/phone';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

interface CallRowProps extends Pick<ComponentProps<typeof ListRow>, 'variant'> {
  phone: string;
  title?: string;
}

export function CallRow({ phone, title, variant }: CallRowProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  return (
    <ListRow
      variant={variant}
      icon="call"
      tone="success"
      title={title ?? t('applications.detail.call')}
      subtitle={formatPhone(phone)}
      onPress={() => void sharing.openLink(`tel:${phone}`).catch(showErrorToast)}
    />
  );
}
