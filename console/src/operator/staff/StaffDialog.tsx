import type { StaffInput } from '@spotlit/common/api';
import { normalizePhone } from '@spotlit/common/phone';
import { useAddStaffMember } from '@spotlit/common/queries/operatorAdministration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { bindField } from '@/components/ui/bindField';
import { Select, TextField } from '@/components/ui/fields';

import { FormDialog } from '../components/FormDialog';
import { requireText } from '../components/rules';
import { useDialogForm } from '../components/useDialogForm';

const ROLES = ['expert', 'operator'] as const;

export function StaffDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const addMember = useAddStaffMember();
  const form = useDialogForm<StaffInput>({
    initialValues: { displayName: '', phone: '', role: 'expert' },
    rules: {
      displayName: requireText(50),
      phone: string().test(
        'phone',
        t('errors.invalid_phone'),
        (phone = '') => normalizePhone(phone) !== null,
      ),
    },
    save: (body) => addMember.mutateAsync({ body }),
    successMessage: t('operator.staff.added'),
    onClose,
  });

  return (
    <FormDialog
      form={form}
      size="small"
      title={t('operator.staff.add')}
      submitLabel={t('common.add')}
    >
      <TextField label={t('operator.staff.name')} {...bindField(form, 'displayName')} />
      <TextField
        type="tel"
        autoComplete="off"
        label={t('auth.phone.label')}
        hint={t('operator.staff.phoneHint')}
        {...bindField(form, 'phone')}
      />
      <Select
        label={t('operator.staff.role')}
        hint={t(`operator.staff.roleHints.${form.values.role}`)}
        options={ROLES.map((value) => ({ value, label: t(`labels.role.${value}`) }))}
        {...bindField(form, 'role')}
      />
    </FormDialog>
  );
}
