import type { Opening } from '@spotlit/common/api';
import type { ApplicationFilter } from '@spotlit/common/applications/filter';
import { getExportFileName } from '@spotlit/common/applications/names';
import { fetchApplicationsCsv } from '@spotlit/common/queries/applications';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { saveFile } from '@/saveFile';

export function ExportButton({
  opening,
  filter,
}: {
  opening: Opening;
  filter: ApplicationFilter;
}): ReactElement {
  const { t } = useTranslation();
  const exportTable = useMutation({
    mutationFn: () => fetchApplicationsCsv(opening.id, filter),
    onSuccess: (csv) =>
      saveFile(getExportFileName(opening.title), new Blob([csv], { type: 'text/csv' })),
  });
  return (
    <Button
      icon={IoDownloadOutline}
      className="ml-auto"
      loading={exportTable.isPending}
      onClick={() => exportTable.mutate()}
    >
      {t('applications.table.export')}
    </Button>
  );
}
