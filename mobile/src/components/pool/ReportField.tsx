import type { PoolReportOption } from '@spotlit/common/api';
import { usePoolReportOptions } from '@spotlit/common/queries/pool';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Checkbox } from '@/components/ui/Checkbox';
import { PickerField } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

interface ReportFieldProps {
  reports: PoolReportOption[];
  value: PoolReportOption | null;
  onChange: (reportId: string) => void;
}

export function ReportField({ reports, value, onChange }: ReportFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatDateTime } = useFormatter();
  const query = usePoolReportOptions();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('pool.form.report')}
        valueText={
          value ? `${value.position.title[language]} · ${formatDate(value.createdAt)}` : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('pool.member.chooseReport')}
        onClose={() => setIsOpen(false)}
      >
        {reports.map(({ id, position, score, createdAt }) => (
          <Column key={id} gap="xs">
            <Checkbox
              role="radio"
              label={position.title[language]}
              description={formatDateTime(createdAt)}
              checked={id === value?.id}
              trailing={<ScoreRing score={score.overall ?? null} />}
              onChange={() => {
                setIsOpen(false);
                onChange(id);
              }}
            />
            <ScoreSummaryLabel score={score} />
          </Column>
        ))}
        <ShowMoreButton query={query} />
      </Sheet>
    </>
  );
}
