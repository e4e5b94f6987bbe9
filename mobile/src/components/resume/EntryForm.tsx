import type { ResumeEntry } from '@spotlit/common/api';
import { RESUME_LIMITS, type EntrySection } from '@spotlit/common/resume';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/TextField';

import { MonthField } from './MonthField';

const MAX_YEARS_TO_GRADUATION = 5;

interface EntryFormProps {
  section: EntrySection;
  entry: ResumeEntry;
  onChange: (entry: ResumeEntry) => void;
}

export function EntryForm({ section, entry, onChange }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { startMonth, endMonth } = entry;
  const endsBeforeStart = startMonth !== null && endMonth !== null && endMonth < startMonth;

  return (
    <Column gap="lg">
      {(['title', 'organization'] as const).map((field) => (
        <TextField
          key={field}
          label={t(`resume.entry.${field}.${section}`)}
          autoCapitalize="words"
          maxLength={RESUME_LIMITS.fieldLength}
          value={entry[field]}
          onChangeText={(text) => onChange({ ...entry, [field]: text })}
        />
      ))}
      <Row gap="lg" align="flex-start" wrap>
        <Column style={styles.month}>
          <MonthField
            label={t('resume.entry.start')}
            value={startMonth}
            onChange={(month) => onChange({ ...entry, startMonth: month })}
          />
        </Column>
        <Column style={styles.month}>
          <MonthField
            label={t('resume.entry.end')}
            value={endMonth}
            nullLabel={t('labels.resumePeriod.present')}
            futureYearCount={section === 'education' ? MAX_YEARS_TO_GRADUATION : 0}
            error={endsBeforeStart ? t('resume.entry.endsBeforeStart') : undefined}
            onChange={(month) => onChange({ ...entry, endMonth: month })}
          />
        </Column>
      </Row>
      <TextField
        multiline
        label={t('resume.entry.details')}
        hint={t('resume.entry.detailsHint')}
        maxLength={RESUME_LIMITS.detailsLength}
        value={entry.details}
        onChangeText={(details) => onChange({ ...entry, details })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The two months stack where a date would be truncated beside the other.
  month: { flexGrow: 1, flexBasis: 150 },
});
