import type { Opening, PositionSummary } from '@spotlit/common/api';
import { endOfDay } from 'date-fns/endOfDay';
import { randomUUID } from 'expo-crypto';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CityField } from '@/components/pool/CityField';
import { PositionSelectField } from '@/components/positions/PositionSelectField';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useLanguage } from '@/i18n/language';

import type { OpeningValues } from './openingValues';

export function DetailFields({
  fixedPosition,
}: {
  fixedPosition?: Opening['position'];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { values, errors, touched, setValues, setFieldValue } = useFormikContext<OpeningValues>();
  const [suggestedTitle, setSuggestedTitle] = useState('');
  const [today] = useState(() => new Date());

  function selectPosition(position: PositionSummary): void {
    const hasOwnTitle = values.title !== '' && values.title !== suggestedTitle;
    const title = hasOwnTitle ? values.title : position.title[language];
    setSuggestedTitle(position.title[language]);
    // A saved opening keeps its position, so another position needs another id.
    void setValues({ ...values, id: randomUUID(), positionId: position.id, title });
  }

  return (
    <Column gap="lg">
      {fixedPosition ? (
        <Field label={t('openings.editor.position')} hint={t('openings.editor.positionFixed')}>
          <Text variant="bodyStrong">{fixedPosition.title[language]}</Text>
        </Field>
      ) : (
        <PositionSelectField
          label={t('openings.editor.position')}
          hint={t('openings.editor.positionHint')}
          value={values.positionId}
          error={touched.positionId ? errors.positionId : undefined}
          onChange={selectPosition}
        />
      )}
      <FormTextField
        name="title"
        label={t('openings.editor.title')}
        placeholder={t('openings.editor.titlePlaceholder')}
        autoCapitalize="words"
        maxLength={100}
      />
      <CityField
        label={t('openings.editor.city')}
        value={values.cityCode}
        error={touched.cityCode ? errors.cityCode : undefined}
        onChange={(cityCode) => void setFieldValue('cityCode', cityCode)}
      />
      <DateField
        label={t('openings.editor.deadline')}
        placeholder={t('openings.editor.noDeadline')}
        value={values.deadline ? new Date(values.deadline) : null}
        error={errors.deadline}
        minimumDate={today}
        onChange={(date) => void setFieldValue('deadline', endOfDay(date).toISOString())}
        onClear={() => void setFieldValue('deadline', null)}
      />
      <FormTextField
        multiline
        name="description"
        label={t('openings.editor.description')}
        placeholder={t('openings.editor.descriptionPlaceholder')}
        maxLength={4000}
      />
    </Column>
  );
}
