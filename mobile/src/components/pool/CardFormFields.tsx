import type { PoolProfile, PoolReportOption } from '@spotlit/common/api';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';

import { CardPreview } from './CardPreview';
import { CityField } from './CityField';
import { ConsentTerms } from './ConsentTerms';
import { ReportField } from './ReportField';
import { SkillsField, type SkillsValues } from './SkillsField';

export interface CardFormValues extends SkillsValues {
  reportId: string | null;
  cityCode: string;
  experienceYears: number;
  headline: string;
  hasConsented: boolean;
}

interface CardFormFieldsProps {
  profile: PoolProfile;
  reports: PoolReportOption[];
  selectedReport: PoolReportOption | null;
}

const MAX_EXPERIENCE_YEARS = 60;
const MAX_HEADLINE_LENGTH = 80;

export function CardFormFields({
  profile,
  reports,
  selectedReport,
}: CardFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, touched, setFieldValue } = useFormikContext<CardFormValues>();

  return (
    <>
      <Section title={t('pool.form.preview')}>
        <CardPreview profile={{ ...profile, ...values, pinnedReport: selectedReport }} />
      </Section>
      {reports.length > 0 ? (
        <ReportField
          reports={reports}
          value={selectedReport}
          onChange={(reportId) => void setFieldValue('reportId', reportId)}
        />
      ) : (
        <Notice
          message={t(
            profile.status === 'hidden' ? 'pool.form.noReportHint' : 'pool.form.firstReportHint',
          )}
        />
      )}
      <CityField
        label={t('pool.form.city')}
        value={values.cityCode}
        error={touched.cityCode ? errors.cityCode : undefined}
        onChange={(cityCode) => void setFieldValue('cityCode', cityCode)}
      />
      <Stepper
        label={t('pool.form.experience')}
        value={values.experienceYears}
        min={0}
        max={MAX_EXPERIENCE_YEARS}
        onChange={(years) => void setFieldValue('experienceYears', years)}
      />
      <FormTextField
        name="headline"
        label={t('pool.form.headline')}
        placeholder={t('pool.form.headlinePlaceholder')}
        hint={t('pool.form.headlineHint')}
        maxLength={MAX_HEADLINE_LENGTH}
      />
      <SkillsField />
      {profile.status === 'out' && (
        <Section title={t('pool.consent.title')}>
          <ConsentTerms />
          <Checkbox
            label={t('pool.consent.agree')}
            checked={values.hasConsented}
            onChange={(isChecked) => void setFieldValue('hasConsented', isChecked)}
          />
          {touched.hasConsented && !!errors.hasConsented && (
            <Text variant="small" color="danger" role="alert">
              {errors.hasConsented}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
