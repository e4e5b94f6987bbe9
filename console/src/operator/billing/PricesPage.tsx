import type { PriceCode, PriceList } from '@spotlit/common/api';
import { useSetPrice } from '@spotlit/common/queries/operatorAdministration';
import { usePrices } from '@spotlit/common/queries/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { bindField } from '@/components/ui/bindField';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields';
import { Page } from '@/components/ui/Page';
import { QueryState } from '@/components/ui/states';
import { Table, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';

import { createActionsColumn } from '../components/cells';
import { FormDialog } from '../components/FormDialog';
import { useDialogForm } from '../components/useDialogForm';

const FEN_PER_YUAN = 100;
const MAX_YUAN = 100_000;

interface Price {
  type: 'quota' | 'background_check' | 'outsourcing';
  code: PriceCode;
  amountFen: number;
}

function listPrices({ quotaPacks, checks, outsourcingHireFen }: PriceList): Price[] {
  return [
    ...quotaPacks.map((price): Price => ({ ...price, type: 'quota' })),
    ...checks.map((price): Price => ({ ...price, type: 'background_check' })),
    { type: 'outsourcing', code: 'outsourcing_hire', amountFen: outsourcingHireFen },
  ];
}

function isValidPrice(yuan = ''): boolean {
  return /^\d+(\.\d{1,2})?$/.test(yuan.trim()) && Number(yuan) > 0 && Number(yuan) <= MAX_YUAN;
}

function PriceDialog({ price, onClose }: { price: Price; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const setPrice = useSetPrice();
  const form = useDialogForm({
    initialValues: { yuan: String(price.amountFen / FEN_PER_YUAN) },
    rules: {
      yuan: string().test('price', t('operator.prices.invalid'), (yuan) => isValidPrice(yuan)),
    },
    save: ({ yuan }) =>
      setPrice.mutateAsync({
        path: { priceCode: price.code },
        body: { amountFen: Math.round(Number(yuan) * FEN_PER_YUAN) },
      }),
    onClose,
  });
  return (
    <FormDialog
      form={form}
      size="small"
      title={t(`operator.prices.names.${price.code}`)}
      description={t('operator.prices.subtitle')}
    >
      <TextField
        inputMode="decimal"
        label={t('operator.prices.inYuan')}
        {...bindField(form, 'yuan')}
      />
    </FormDialog>
  );
}

export function PricesPage(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const query = usePrices();
  const [editedPrice, setEditedPrice] = useState<Price>();

  const columns: Column<Price>[] = [
    {
      header: t('operator.prices.item'),
      className: 'w-full font-semibold',
      renderCell: ({ code }) => t(`operator.prices.names.${code}`),
    },
    {
      header: t('operator.type'),
      className: 'min-w-64 text-secondary',
      renderCell: ({ type }) => t(`labels.orderType.${type}`),
    },
    {
      header: t('operator.prices.price'),
      className: 'min-w-32 text-right font-semibold',
      renderCell: ({ amountFen }) => formatMoney(amountFen),
    },
    createActionsColumn((price) => (
      <Button size="small" onClick={() => setEditedPrice(price)}>
        {t('common.edit')}
      </Button>
    )),
  ];

  return (
    <Page title={t('operator.nav.prices')} subtitle={t('operator.prices.subtitle')}>
      <QueryState query={query}>
        {(priceList) => (
          <Table
            label={t('operator.nav.prices')}
            columns={columns}
            rows={listPrices(priceList)}
            getRowKey={({ code }) => code}
          />
        )}
      </QueryState>
      {editedPrice && <PriceDialog price={editedPrice} onClose={() => setEditedPrice(undefined)} />}
    </Page>
  );
}
