import type { OperatorReward, OperatorRewardInput } from '@spotlit/common/api';
import { useSaveOperatorReward } from '@spotlit/common/queries/operatorAdministration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { bindField } from '@/components/ui/bindField';
import { Checkbox, Select, TextField } from '@/components/ui/fields';

import { FormDialog } from '../components/FormDialog';
import { LocalizedFields } from '../components/LocalizedFields';
import { EMPTY_TEXT, listOptions } from '../components/options';
import { requireInteger, requireLocalizedText } from '../components/rules';
import { useDialogForm } from '../components/useDialogForm';
import { useRecordId } from '../components/useRecordId';

const MAX_AMOUNT = 1_000_000;

const NEW_REWARD: OperatorRewardInput = {
  kind: 'gift',
  audience: 'all',
  icon: 'gift',
  name: EMPTY_TEXT,
  description: EMPTY_TEXT,
  cost: 100,
  stock: 0,
  isListed: true,
};

export function RewardDialog({
  reward,
  onClose,
}: {
  reward?: OperatorReward;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const rewardId = useRecordId(reward);
  const saveReward = useSaveOperatorReward();
  const form = useDialogForm({
    initialValues: reward ? { ...reward, previousStock: reward.stock } : NEW_REWARD,
    rules: {
      name: requireLocalizedText(80),
      description: requireLocalizedText(500),
      cost: requireInteger(1, MAX_AMOUNT),
      stock: requireInteger(0, MAX_AMOUNT),
    },
    save: (body) => saveReward.mutateAsync({ path: { rewardId }, body }),
    onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t(reward ? 'operator.rewards.edit' : 'operator.rewards.add')}
      description={t('operator.rewards.kindHint')}
    >
      <LocalizedFields form={form} name="name" label={t('operator.rewards.name')} />
      <LocalizedFields
        form={form}
        name="description"
        label={t('operator.rewards.description')}
        rows={3}
      />
      <div className="grid grid-cols-3 gap-4">
        <Select
          label={t('operator.type')}
          disabled={reward !== undefined}
          options={listOptions(t('labels.rewardKind', { returnObjects: true }))}
          {...bindField(form, 'kind')}
        />
        <Select
          label={t('operator.rewards.audience')}
          options={listOptions(t('operator.rewards.audiences', { returnObjects: true }))}
          {...bindField(form, 'audience')}
        />
        <Select
          label={t('operator.rewards.icon')}
          options={listOptions(t('operator.rewards.icons', { returnObjects: true }))}
          {...bindField(form, 'icon')}
        />
        <TextField
          type="number"
          label={t('operator.courses.points')}
          {...bindField(form, 'cost')}
        />
        <TextField
          type="number"
          label={t('operator.rewards.stock')}
          {...bindField(form, 'stock')}
        />
      </div>
      <Checkbox
        label={t('operator.rewards.isListed')}
        {...form.getFieldProps({ name: 'isListed', type: 'checkbox' })}
      />
    </FormDialog>
  );
}
