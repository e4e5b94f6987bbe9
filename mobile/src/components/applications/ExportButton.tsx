import type { ApplicationOverview } from '@spotlit/common/api';
import type { ApplicationFilter } from '@spotlit/common/applications/filter';
import { fetchApplicationsCsv } from '@spotlit/common/queries/applications';
import { format } from 'date-fns/format';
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
      name: `${opening.title} ${format(new Date(), 'yyyy-MM-dd')}.csv`,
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
