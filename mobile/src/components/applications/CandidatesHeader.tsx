import type { ApplicationOverview, ApplicationSummary } from '@spotlit/common/api';
import type { ApplicationFilter } from '@spotlit/common/applications/filter';
import { fetchApplicationsCsv } from '@spotlit/common/queries/applications';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

import type { Selection } from './useSelection';

interface CandidatesHeaderProps {
  overview: ApplicationOverview | undefined;
  filter: ApplicationFilter;
  loadedRows: ApplicationSummary[];
  selection: Selection;
}

export function CandidatesHeader({
  overview,
  filter,
  loadedRows,
  selection,
}: CandidatesHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  if (!overview) return <Header title={t('applications.table.title')} />;

  if (selection.rows) {
    return (
      <Header
        title={t('applications.table.selected', { count: selection.rows.length })}
        onBack={selection.exit}
        actions={
          <Button
            title={t('applications.table.selectAll')}
            variant="ghost"
            size="small"
            onPress={() => selection.select(loadedRows)}
          />
        }
      />
    );
  }

  const { opening, totalCount } = overview;

  async function exportTable(): Promise<void> {
    await sharing.shareFile({
      name: `${opening.title} ${format(new Date(), 'yyyy-MM-dd')}.csv`,
      mimeType: 'text/csv',
      content: await fetchApplicationsCsv(opening.id, filter),
    });
  }

  return (
    <Header
      title={opening.title}
      subtitle={t(`applications.table.${opening.isAcceptingCandidates ? 'open' : 'closed'}`, {
        count: totalCount,
      })}
      actions={
        loadedRows.length > 0 && (
          <>
            <IconButton
              icon="download-outline"
              label={t('applications.table.export')}
              onPress={exportTable}
            />
            <IconButton
              icon="checkmark-circle-outline"
              label={t('applications.table.select')}
              onPress={() => selection.select([])}
            />
          </>
        )
      }
    />
  );
}
