import type { OperatorCompany } from '@spotlit/common/api';
import {
  useRestoreCompany,
  useSuspendCompany,
  useVerifyCompany,
} from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Checkbox } from '@/components/ui/fields';
import { Notice } from '@/components/ui/Notice';

import { NoteDialog } from '../components/NoteDialog';

function SuspensionDialog({
  company,
  onClose,
}: {
  company: OperatorCompany;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const suspendCompany = useSuspendCompany();
  const isSuspended = company.suspendedAt !== null;
  const [isCreditCodeReleased, setIsCreditCodeReleased] = useState(isSuspended);
  return (
    <NoteDialog
      destructive
      text={t(`operator.companies.${isSuspended ? 'release' : 'suspend'}`, {
        returnObjects: true,
        name: company.name,
      })}
      save={(reason) =>
        suspendCompany.mutateAsync({
          path: { companyId: company.id },
          body: { reason, isCreditCodeReleased },
        })
      }
      onClose={onClose}
    >
      {!isSuspended && (
        <Checkbox
          label={t('operator.companies.alsoRelease')}
          checked={isCreditCodeReleased}
          onChange={({ target }) => setIsCreditCodeReleased(target.checked)}
        />
      )}
      {isCreditCodeReleased && (
        <Notice tone="warning">{t('operator.companies.releaseWarning')}</Notice>
      )}
    </NoteDialog>
  );
}

export function CompanyActions({ company }: { company: OperatorCompany }): ReactElement | null {
  const { t } = useTranslation();
  const verifyCompany = useVerifyCompany();
  const restoreCompany = useRestoreCompany();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id: companyId, name, creditCode, verifiedAt, suspendedAt } = company;
  if (creditCode === null) return null;

  async function confirmAction(action: 'verify' | 'restore'): Promise<void> {
    const text = t(`operator.companies.${action}`, { returnObjects: true, name, creditCode });
    if (!(await requestConfirmation(text))) return;
    const path = { companyId };
    if (action === 'verify') verifyCompany.mutate({ path, query: { reviewedName: name } });
    else restoreCompany.mutate({ path });
  }

  return (
    <>
      {!suspendedAt && !verifiedAt && (
        <Button
          size="small"
          loading={verifyCompany.isPending}
          onClick={() => confirmAction('verify')}
        >
          {t('operator.companies.verify.confirmLabel')}
        </Button>
      )}
      {suspendedAt && (
        <Button
          size="small"
          loading={restoreCompany.isPending}
          onClick={() => confirmAction('restore')}
        >
          {t('operator.companies.restore.confirmLabel')}
        </Button>
      )}
      <Button size="small" variant="ghost" onClick={() => setIsDialogOpen(true)}>
        {t(suspendedAt ? 'operator.companies.release.submit' : 'operator.companies.suspend.submit')}
      </Button>
      {isDialogOpen && (
        <SuspensionDialog company={company} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
