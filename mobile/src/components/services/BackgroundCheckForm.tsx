import type { CheckCandidate, CheckType, PriceList } from '@spotlit/common/api';
import { computeCheckTotalFen } from '@spotlit/common/orders';
import { useRequestConsent } from '@spotlit/common/queries/services';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { CheckoutFooter } from '@/components/orders/CheckoutFooter';
import { PositionSelectField } from '@/components/positions/PositionSelectField';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { FormDraft } from '@/components/ui/FormDraft';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';

import { CandidateField } from './CandidateField';
import { toggleSelection } from './toggleSelection';

interface CheckValues {
  candidateId: string;
  candidateName?: string;
  positionId: string;
  checkTypes: CheckType[];
}

interface BackgroundCheckFormProps {
  prices: PriceList;
  initialCandidate?: CheckCandidate;
}

function getCandidateValues({ id, name, positionId }: CheckCandidate) {
  return { candidateId: id, candidateName: name, positionId };
}

export function BackgroundCheckForm({
  prices,
  initialCandidate,
}: BackgroundCheckFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const requestConsent = useRequestConsent();
  const [requestId] = useState(randomUUID);
  const { draft, saveDraft, clearDraft } = useDraft<CheckValues>('backgroundCheck');

  return (
    <Formik<CheckValues>
      initialValues={{
        ...(draft ?? { candidateId: '', positionId: '', checkTypes: ['identity'] }),
        ...(initialCandidate && getCandidateValues(initialCandidate)),
      }}
      validationSchema={object({
        candidateId: string().required(t('services.check.chooseCandidate')),
        positionId: string().required(t('services.choosePosition')),
        checkTypes: array().min(1, t('services.check.chooseChecks')),
      })}
      onSubmit={async ({ candidateId, positionId, checkTypes }) => {
        await requestConsent.mutateAsync({
          body: { requestId, candidateId, positionId, checkTypes },
        });
        clearDraft();
        router.replace(`/consents/${requestId}`);
      }}
    >
      {({ values, errors, submitCount, setValues, setFieldValue, submitForm }) => {
        const visibleErrors = submitCount > 0 ? errors : {};
        return (
          <Screen
            header={<Header title={t('labels.orderType.background_check')} />}
            footer={
              <CheckoutFooter
                amountFen={computeCheckTotalFen(prices, values.checkTypes)}
                title={t('services.check.request')}
                onPress={submitForm}
              />
            }
          >
            <FormDraft onChange={saveDraft} />
            <CandidateField
              name={values.candidateName}
              error={visibleErrors.candidateId}
              onChange={(candidate) =>
                void setValues({ ...values, ...getCandidateValues(candidate) })
              }
            />
            <PositionSelectField
              label={t('orders.facts.position')}
              value={values.positionId}
              error={visibleErrors.positionId}
              onChange={({ id }) => void setFieldValue('positionId', id)}
            />
            <Field label={t('orders.facts.checks')} error={errors.checkTypes?.toString()}>
              <Card variant="secondary">
                {prices.checks.map(({ code, amountFen }) => (
                  <Checkbox
                    key={code}
                    label={t(`labels.checkType.${code}`)}
                    description={t(`services.checkDescriptions.${code}`)}
                    checked={values.checkTypes.includes(code)}
                    onChange={() =>
                      void setFieldValue('checkTypes', toggleSelection(values.checkTypes, code))
                    }
                    trailing={
                      <Text variant="bodyStrong" tabular>
                        {formatMoney(amountFen)}
                      </Text>
                    }
                  />
                ))}
              </Card>
            </Field>
            <Notice
              title={t('services.check.consentTitle')}
              message={t('services.check.consentMessage')}
            />
          </Screen>
        );
      }}
    </Formik>
  );
}
