import { useExportMyData } from '@spotlit/common/queries/privacy';
import { colors } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export function DownloadDataRow({ subtitle }: { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const exportData = useExportMyData();

  function shareExport(data: object): void {
    const content = JSON.stringify(data, null, 2);
    sharing
      .shareFile({ name: 'spotlit-data.json', mimeType: 'application/json', content })
      .catch(showErrorToast);
  }

  return (
    <ListRow
      variant="plain"
      icon="download"
      tone="neutral"
      title={t('settings.privacy.download')}
      subtitle={subtitle}
      disabled={exportData.isPending}
      trailing={exportData.isPending ? <ActivityIndicator color={colors.text} /> : undefined}
      onPress={() => exportData.mutate(undefined, { onSuccess: shareExport })}
    />
  );
}
