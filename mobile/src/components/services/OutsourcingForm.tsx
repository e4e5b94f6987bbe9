import type { PriceList, RecruitingChannel } from '@spotlit/common/api';
import { usePlaceOutsourcing } from '@spotlit/common/queries/orders';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { CheckoutFooter } from '@/components/orders/CheckoutFooter';
import { PositionSelectField } from '@/components/positions/PositionSelectField';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormDraft } from '@/components/ui/FormDraft';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';

import { toggleSelection } from './toggleSelection';

const MAX_HEADCOUNT = 50;
const CHANNELS: RecruitingChannel[] = [
  'boss_zhipin',
  'zhaopin',
  '51job',
  'liepin',
  'lagou',
  'campus',
  'headhunting',
];

interface OutsourcingValues {
  positionId: string;
  headcount: number;
  channels: RecruitingChannel[];
  requirements: string;
}

export function OutsourcingForm({ prices }: { prices: PriceList }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const placeOrder = usePlaceOutsourcing();
  const [orderId] = useState(randomUUID);
  const { draft, saveDraft, clearDraft } = useDraft<OutsourcingValues>('outsourcing');
  const hireFen = prices.outsourcingHireFen;

  return (
    <Formik<OutsourcingValues>
      initialValues={draft ?? { positionId: '', headcount: 1, channels: [], requirements: '' }}
      validationSchema={object({
        positionId: string().required(t('services.choosePosition')),
        channels: array().min(1, t('services.recruiting.chooseChannels')),
      })}
      onSubmit={async (values) => {
        await placeOrder.mutateAsync({
          body: { ...values, orderId, amountFen: values.headcount * hireFen },
        });
        clearDraft();
        router.replace(`/orders/${orderId}/payment`);
      }}
    >
      {({ values, errors, submitCount, setFieldValue, submitForm }) => {
        const visibleErrors = submitCount > 0 ? errors : {};
        return (
          <Screen
            header={<Header title={t('labels.orderType.outsourcing')} />}
            footer={
              <CheckoutFooter
                amountFen={values.headcount * hireFen}
                title={t('orders.continueToPayment')}
                onPress={submitForm}
              />
            }
          >
            <FormDraft onChange={saveDraft} />
            <PositionSelectField
              label={t('orders.facts.position')}
              value={values.positionId}
              error={visibleErrors.positionId}
              onChange={({ id }) => void setFieldValue('positionId', id)}
            />
            <Stepper
              label={t('orders.facts.headcount')}
              hint={t('services.outsourcing.price', { amount: formatMoney(hireFen) })}
              value={values.headcount}
              min={1}
              max={MAX_HEADCOUNT}
              onChange={(headcount) => void setFieldValue('headcount', headcount)}
            />
            <Field
              label={t('services.recruiting.channels')}
              error={visibleErrors.channels?.toString()}
            >
              <ChipGroup
                options={CHANNELS.map((value) => ({
                  value,
                  label: t(`labels.recruitingChannel.${value}`),
                }))}
                selected={values.channels}
                onSelect={(channel) =>
                  void setFieldValue('channels', toggleSelection(values.channels, channel))
                }
              />
            </Field>
            <FormTextField
              name="requirements"
              label={t('services.recruiting.requirements')}
              placeholder={t('services.recruiting.placeholder')}
              multiline
              maxLength={2000}
            />
            <Notice
              title={t('services.recruiting.nextTitle')}
              message={t('services.recruiting.nextMessage')}
            />
          </Screen>
        );
      }}
    </Formik>
  );
}
