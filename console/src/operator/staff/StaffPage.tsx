import type { StaffMember } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useRemoveStaffMember, useStaff } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Page } from '@/components/ui/Page';
import { StatusChip } from '@/components/ui/StatusChip';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useCurrentUser } from '@/session';

import { createActionsColumn, FLEXIBLE_COLUMN, TimeCell } from '../components/cells';
import { StaffDialog } from './StaffDialog';

export function StaffPage(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useStaff();
  const removeMember = useRemoveStaffMember();
  const [isAdding, setIsAdding] = useState(false);

  async function confirmRemoval({ id, displayName, role }: StaffMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('operator.staff.removeTitle', { name: displayName }),
      message: t(
        role === 'expert' ? 'operator.staff.removeExpert' : 'operator.staff.removeOperator',
      ),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removeMember.mutate({ path: { staffId: id } });
  }

  const columns: Column<StaffMember>[] = [
    {
      header: t('operator.staff.name'),
      className: `${FLEXIBLE_COLUMN} truncate font-semibold`,
      renderCell: ({ id, displayName }) =>
        id === user.id ? t('operator.staff.you', { name: displayName }) : displayName,
    },
    {
      header: t('operator.staff.role'),
      className: 'min-w-36',
      renderCell: ({ role }) => (
        <StatusChip
          tone={role === 'operator' ? 'brand' : 'info'}
          label={t(`labels.role.${role}`)}
        />
      ),
    },
    {
      header: t('auth.phone.label'),
      className: 'min-w-48 text-secondary',
      renderCell: ({ phone }) => formatPhone(phone ?? ''),
    },
    {
      header: t('operator.staff.addedAt'),
      renderCell: ({ createdAt }) => <TimeCell time={createdAt} />,
    },
    createActionsColumn((member) => (
      <Button size="small" variant="ghost" onClick={() => confirmRemoval(member)}>
        {t('common.remove')}
      </Button>
    )),
  ];

  return (
    <Page
      title={t('operator.nav.staff')}
      subtitle={t('operator.staff.subtitle')}
      actions={
        <Button variant="primary" icon={IoAdd} onClick={() => setIsAdding(true)}>
          {t('operator.staff.add')}
        </Button>
      }
    >
      <PagedTable
        label={t('operator.nav.staff')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={null}
      />
      {isAdding && <StaffDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
