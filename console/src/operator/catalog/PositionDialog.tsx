import type { OperatorPosition } from '@spotlit/common/api';
import {
  useCreateOperatorPosition,
  useEditOperatorPosition,
} from '@spotlit/common/queries/operatorContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { array, string } from 'yup';

import { bindField } from '@/components/ui/bindField';
import { Checkbox, Select, TextField } from '@/components/ui/fields';

import { FormDialog } from '../components/FormDialog';
import { LocalizedFields } from '../components/LocalizedFields';
import { EMPTY_TEXT, listOptions } from '../components/options';
import { requireLocalizedText } from '../components/rules';
import { useDialogForm } from '../components/useDialogForm';

const CODE_PATTERN = /^[a-z0-9]+([-_][a-z0-9]+)*$/;

function splitAliases(text: string): string[] {
  return text
    .split(/[,，、]/)
    .map((alias) => alias.trim())
    .filter((alias) => alias !== '');
}

export function PositionDialog({
  position,
  onClose,
}: {
  position?: OperatorPosition;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const createPosition = useCreateOperatorPosition();
  const editPosition = useEditOperatorPosition();
  const codeHint = t('operator.catalog.codeHint');
  const competenciesHint = t('operator.catalog.competenciesHint');

  const form = useDialogForm({
    initialValues: {
      code: position?.code ?? '',
      title: position?.title ?? EMPTY_TEXT,
      industry: position?.industry ?? 'internet',
      aliases: position?.aliases.join(', ') ?? '',
      competencies: position?.competencies ?? [],
    },
    rules: {
      code: string()
        .required(t('common.required'))
        .max(80, codeHint)
        .matches(CODE_PATTERN, codeHint),
      title: requireLocalizedText(100),
      competencies: array().min(5, competenciesHint).max(6, competenciesHint),
    },
    async save({ code, ...values }) {
      const body = { ...values, aliases: splitAliases(values.aliases) };
      if (position) return editPosition.mutateAsync({ path: { positionId: position.id }, body });
      const { id } = await createPosition.mutateAsync({ body: { ...body, code } });
      return navigate(`/operator/positions/${id}`);
    },
    onClose,
  });
  const hasCompetencyError = form.submitCount > 0 && form.errors.competencies !== undefined;

  return (
    <FormDialog
      form={form}
      title={t(position ? 'operator.catalog.editPosition' : 'operator.catalog.addPosition')}
    >
      <LocalizedFields form={form} name="title" label={t('operator.form.title')} />
      <div className="grid grid-cols-2 gap-4">
        <TextField
          label={t('operator.catalog.code')}
          hint={position ? undefined : codeHint}
          disabled={position !== undefined}
          {...bindField(form, 'code')}
        />
        <Select
          label={t('operator.catalog.industry')}
          options={listOptions(t('labels.industry', { returnObjects: true }))}
          {...bindField(form, 'industry')}
        />
      </div>
      <TextField
        label={t('operator.catalog.aliases')}
        hint={t('operator.catalog.aliasesHint')}
        {...bindField(form, 'aliases')}
      />
      <fieldset data-tone="danger">
        <legend className="font-semibold text-secondary">
          {t('operator.catalog.competencies')}
        </legend>
        <div className="my-2 grid grid-cols-3 gap-2">
          {listOptions(t('labels.competency', { returnObjects: true })).map(({ value, label }) => (
            <Checkbox
              key={value}
              label={label}
              {...form.getFieldProps({ name: 'competencies', type: 'checkbox', value })}
            />
          ))}
        </div>
        <p
          role={hasCompetencyError ? 'alert' : undefined}
          className={hasCompetencyError ? 'text-tone-text' : 'text-caption text-muted'}
        >
          {competenciesHint}
        </p>
      </fieldset>
    </FormDialog>
  );
}
