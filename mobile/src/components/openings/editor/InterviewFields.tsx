import type { Language } from '@spotlit/common/api';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';

import type { OpeningValues } from './openingValues';

const LANGUAGES: Language[] = ['zh', 'en'];

export function InterviewFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<OpeningValues>();
  const customCount = Math.min(values.customQuestions.length, values.questionCount);
  return (
    <Section title={t('openings.editor.interview')}>
      <Card variant="secondary">
        <Stepper
          label={t('openings.editor.questionCount')}
          value={values.questionCount}
          min={3}
          max={15}
          onChange={(count) => void setFieldValue('questionCount', count)}
        />
        <Text variant="small" color="muted">
          {t('openings.editor.mix', {
            customCount,
            bankCount: values.questionCount - customCount,
          })}
        </Text>
        <Divider />
        <Field label={t('openings.editor.language')}>
          <SegmentedControl
            label={t('openings.editor.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`labels.language.${value}`) }))}
            value={values.language}
            onChange={(language) => void setFieldValue('language', language)}
          />
        </Field>
      </Card>
    </Section>
  );
}
