import type { ExperienceBand, PositionReference } from '@spotlit/common/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionSelectField } from '@/components/positions/PositionSelectField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';

import { CityField } from './CityField';

export interface Filters {
  position?: PositionReference;
  cityCode?: string;
  experience?: ExperienceBand;
  minScore?: number;
}

interface FilterFormProps {
  filters: Filters;
  onApply: (filters: Filters) => void;
}

interface FilterSheetProps extends FilterFormProps {
  visible: boolean;
  onClose: () => void;
}

const EXPERIENCE_BANDS: ExperienceBand[] = ['0', '1-2', '3-5', '6-9', '10+'];
const MIN_SCORES = [60, 70, 80, 90];

export function FilterSheet({ visible, onClose, ...form }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('pool.search.filters')} onClose={onClose}>
      <FilterForm {...form} />
    </Sheet>
  );
}

/** Edits a copy, so that choosing four filters makes one search. */
function FilterForm({ filters, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const [values, setValues] = useState(filters);
  const updateValues = (changes: Filters) => setValues({ ...values, ...changes });
  const anyOption = { value: undefined, label: t('pool.search.any') };

  return (
    <>
      <PositionSelectField
        label={t('pool.search.position')}
        placeholder={t('pool.search.anyPosition')}
        value={values.position?.id}
        onChange={(position) => updateValues({ position })}
        onClear={() => updateValues({ position: undefined })}
      />
      <CityField
        label={t('pool.form.city')}
        anyLabel={t('pool.search.anyCity')}
        value={values.cityCode ?? ''}
        onChange={(cityCode) => updateValues({ cityCode: cityCode || undefined })}
      />
      <Field label={t('pool.search.experience')}>
        <ChipGroup
          options={[
            anyOption,
            ...EXPERIENCE_BANDS.map((value) => ({
              value,
              label: t(`labels.experienceBand.${value}`),
            })),
          ]}
          selected={values.experience}
          onSelect={(experience) => updateValues({ experience })}
        />
      </Field>
      <Field label={t('pool.search.minScore')} hint={t('pool.search.minScoreHint')}>
        <ChipGroup
          options={[anyOption, ...MIN_SCORES.map((value) => ({ value, label: `${value}+` }))]}
          selected={values.minScore}
          onSelect={(minScore) => updateValues({ minScore })}
        />
      </Field>
      <Column gap="xs">
        <Button title={t('pool.search.apply')} onPress={() => onApply(values)} />
        <Button
          title={t('common.reset')}
          variant="ghost"
          size="small"
          onPress={() => setValues({})}
        />
      </Column>
    </>
  );
}
