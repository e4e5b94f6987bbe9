import type { ApplicationOverview, ApplicationSummary } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningMenu } from '@/components/openings/OpeningMenu';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';

import type { Selection } from './useSelection';

interface CandidatesHeaderProps {
  overview: ApplicationOverview | undefined;
  loadedRows: ApplicationSummary[];
  selection: Selection;
}

export function CandidatesHeader({
  overview,
  loadedRows,
  selection,
}: CandidatesHeaderProps): ReactElement {
  const { t } = useTranslation();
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

  return (
    <Header
      title={opening.title}
      subtitle={t(`applications.table.${opening.isAccepting ? 'open' : 'closed'}`, {
        count: totalCount,
      })}
      actions={
        <Row gap="none">
          {loadedRows.length > 0 && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('applications.table.select')}
              onPress={() => selection.select([])}
            />
          )}
          <OpeningMenu opening={opening} hiddenLink="analytics" />
        </Row>
      }
    />
  );
}
