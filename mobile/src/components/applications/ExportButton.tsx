import type { ApplicationOverview } from '@spotlit/common/api';
import type { ApplicationFilter } from '@spotlit/common/applications/filter';
import { getExportFileName } from '@spotlit/common/applications/names';
import { fetchApplicationsCsv } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

interface ExportButtonProps {
  opening: ApplicationOverview['opening'];
  filter: ApplicationFilter;
}

export function ExportButton({ opening, filter }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();

  async function exportTable(): Promise<void> {
    await sharing.shareFile({
      name: getExportFileName(opening.title),
      mimeType: 'text/csv',
      content: await fetchApplicationsCsv(opening.id, filter),
    });
  }

  return (
    <IconButton
      icon="download-outline"
      variant="glass"
      label={t('applications.table.export')}
      onPress={exportTable}
    />
  );
}
