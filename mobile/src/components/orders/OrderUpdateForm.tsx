import type {
  NewOrderUpdate,
  Order,
  OrderUpdateKind,
  RecruitingChannel,
} from '@spotlit/common/api';
import { usePostOrderUpdate } from '@spotlit/common/queries/services';
import { randomUUID } from 'expo-crypto';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';

const UPDATE_KINDS: OrderUpdateKind[] = ['note', 'posting', 'candidate'];

interface UpdateValues {
  kind: OrderUpdateKind;
  text: string;
  channel: RecruitingChannel | undefined;
  url: string;
  candidateName: string;
}

function buildUpdate({ kind, text, channel, url, candidateName }: UpdateValues): NewOrderUpdate {
  if (kind === 'posting' && channel) return { kind, text, channel, url: url.trim() || undefined };
  return kind === 'candidate' ? { kind, text, candidateName } : { kind: 'note', text };
}

export function OrderUpdateForm({
  order,
  onPosted,
}: {
  order: Order;
  onPosted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const postUpdate = usePostOrderUpdate();
  const [updateId] = useState(randomUUID);
  const { draft, saveDraft, clearDraft } = useDraft<UpdateValues>(`orderUpdate.${order.id}`);
  const channels = order.details.type === 'outsourcing' ? order.details.channels : [];
  const unpostedChannel = channels.find((channel) =>
    order.updates.every((update) => update.channel !== channel),
  );
  const requiredText = string().trim().required(t('common.required'));

  return (
    <Formik<UpdateValues>
      initialValues={
        draft ?? {
          kind: 'note',
          text: '',
          channel: unpostedChannel ?? channels[0],
          url: '',
          candidateName: '',
        }
      }
      validationSchema={object({
        text: string().when('kind', { is: 'note', then: () => requiredText }),
        candidateName: string().when('kind', { is: 'candidate', then: () => requiredText }),
        url: string().when('kind', {
          is: 'posting',
          then: (schema) =>
            schema.trim().matches(/^https?:\/\/\S+$/, t('orders.expert.invalidUrl')),
        }),
      })}
      onSubmit={async (values) => {
        await postUpdate.mutateAsync({
          path: { orderId: order.id, updateId },
          body: buildUpdate(values),
        });
        clearDraft();
        onPosted();
      }}
    >
      {({ values: { kind }, setFieldValue, submitForm }) => (
        <>
          <FormDraft onChange={saveDraft} />
          {channels.length > 0 && (
            <SegmentedControl
              label={t('orders.expert.kind')}
              options={UPDATE_KINDS.map((value) => ({
                value,
                label: t(`orders.expert.kinds.${value}`),
              }))}
              value={kind}
              onChange={(value) => void setFieldValue('kind', value)}
            />
          )}
          {kind === 'posting' && (
            <>
              <FormSelectField
                name="channel"
                label={t('orders.expert.channel')}
                options={channels.map((value) => ({
                  value,
                  label: t(`labels.recruitingChannel.${value}`),
                }))}
              />
              <FormTextField
                name="url"
                label={t('orders.expert.url')}
                placeholder="https://"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={1000}
              />
            </>
          )}
          {kind === 'candidate' && (
            <FormTextField
              name="candidateName"
              label={t('orders.expert.candidateName')}
              autoCapitalize="words"
              maxLength={50}
            />
          )}
          <FormTextField
            name="text"
            label={t(`orders.expert.text.${kind}`)}
            multiline
            maxLength={1000}
          />
          <Button title={t('orders.expert.submit')} onPress={submitForm} />
        </>
      )}
    </Formik>
  );
}
