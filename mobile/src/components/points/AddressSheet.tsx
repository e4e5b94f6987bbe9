import type { DeliveryAddress } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { FormDraft } from '@/components/ui/FormDraft';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { useCurrentUser } from '@/stores/session';

interface AddressSheetProps {
  visible: boolean;
  onClose: () => void;
  onSubmit: (address: DeliveryAddress) => Promise<void>;
}

/** The draft is kept after a redemption, so the next gift starts with the same address. */
export function AddressSheet({ visible, onClose, onSubmit }: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, phone } = useCurrentUser();
  const { draft, saveDraft } = useDraft<DeliveryAddress>('deliveryAddress');
  const requiredText = string().trim().required(t('common.required'));

  return (
    <Sheet visible={visible} title={t('points.address.title')} onClose={onClose}>
      <Formik
        initialValues={
          draft ?? { recipient: displayName ?? '', phone: formatPhone(phone ?? ''), address: '' }
        }
        validationSchema={object({
          recipient: requiredText,
          phone: requiredText,
          address: requiredText,
        })}
        onSubmit={onSubmit}
      >
        {({ submitForm }) => (
          <>
            <FormDraft onChange={saveDraft} />
            <FormTextField
              name="recipient"
              label={t('points.address.recipient')}
              autoComplete="name"
              maxLength={50}
            />
            <FormTextField
              name="phone"
              label={t('points.address.phone')}
              autoComplete="tel"
              inputMode="tel"
              maxLength={30}
            />
            <FormTextField
              multiline
              name="address"
              label={t('points.address.address')}
              autoComplete="street-address"
              maxLength={300}
            />
            <Button title={t('common.continue')} onPress={submitForm} />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
