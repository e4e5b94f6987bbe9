import type { Company, CompanyUpdate } from '@spotlit/common/api';
import { useUpdateCompany } from '@spotlit/common/queries/accounts';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column } from '@/components/ui/Flex';
import { FormDraft } from '@/components/ui/FormDraft';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDraft } from '@/hooks/useDraft';
import { goBack } from '@/navigation/goBack';

import { buildCompanyRules, CompanyFields } from './CompanyFields';

export function CompanyEditor({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const updateCompany = useUpdateCompany();
  const { draft, saveDraft, clearDraft } = useDraft<CompanyUpdate>(`company.${company.id}`);
  const { name, industry, size } = company;
  const isVerified = company.verifiedAt !== null;

  async function saveCompany(body: CompanyUpdate): Promise<void> {
    if (isVerified && body.name.trim() !== name) {
      const isConfirmed = await confirm({
        title: t('company.edit.renameTitle'),
        message: t('company.edit.renameMessage'),
        confirmLabel: t('company.edit.rename'),
        destructive: true,
      });
      if (!isConfirmed) return;
    }
    await updateCompany.mutateAsync({ body });
    clearDraft();
    showToast(t('company.edit.saved'), { tone: 'success' });
    goBack();
  }

  return (
    <Formik
      initialValues={draft ?? { name, industry, size }}
      validationSchema={object(buildCompanyRules(t('common.required')))}
      onSubmit={saveCompany}
    >
      {({ submitForm }) => (
        <Screen
          header={<Header title={t('company.edit.title')} />}
          footer={<Button title={t('common.save')} onPress={submitForm} />}
        >
          <FormDraft onChange={saveDraft} />
          {isVerified && (
            <Notice icon="shield-checkmark" message={t('company.edit.verifiedHint')} />
          )}
          <CompanyFields>
            <Column gap="xs">
              <Text variant="label" color="secondary">
                {t('company.setup.creditCode')}
              </Text>
              <Text selectable>{company.creditCode}</Text>
              <Text variant="caption" color="muted">
                {t('company.edit.creditCodeHint')}
              </Text>
            </Column>
          </CompanyFields>
        </Screen>
      )}
    </Formik>
  );
}
