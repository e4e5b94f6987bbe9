import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ExperienceBand, PositionReference } from '@spotlit/common/api';
import { colors, spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PositionSelectField } from '@/components/positions/PositionSelectField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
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
const ANY_SCORE = 0;
const MIN_SCORES = [60, 70, 80, 90];

export function FilterSheet({ visible, onClose, ...form }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('pool.search.filters')} size="full" onClose={onClose}>
      <FilterForm {...form} />
    </Sheet>
  );
}

/** Edits a copy, so that choosing four filters makes one search. */
function FilterForm({ filters, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const [values, setValues] = useState(filters);
  const updateValues = (changes: Filters) => setValues({ ...values, ...changes });
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <BottomSheetScrollView contentContainerStyle={styles.fields}>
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
              { value: undefined, label: t('pool.search.any') },
              ...EXPERIENCE_BANDS.map((value) => ({
                value,
                label: t(`labels.experienceBand.${value}`),
              })),
            ]}
            selected={values.experience}
            onSelect={(experience) => updateValues({ experience })}
          />
        </Field>
        <Field
          label={t('pool.search.minScore')}
          hint={values.minScore ? t('pool.search.minScoreHint') : undefined}
        >
          <SegmentedControl
            label={t('pool.search.minScore')}
            options={[
              { value: ANY_SCORE, label: t('pool.search.any') },
              ...MIN_SCORES.map((value) => ({ value, label: `${value}+` })),
            ]}
            value={values.minScore ?? ANY_SCORE}
            onChange={(score) =>
              updateValues({ minScore: score === ANY_SCORE ? undefined : score })
            }
          />
        </Field>
      </BottomSheetScrollView>
      <Row gap="sm" style={[styles.footer, { marginBottom: bottom }]}>
        <Button title={t('common.reset')} variant="ghost" onPress={() => setValues({})} />
        <Button
          title={t('pool.search.apply')}
          onPress={() => onApply(values)}
          style={styles.applyButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  applyButton: { flex: 1 },
});
