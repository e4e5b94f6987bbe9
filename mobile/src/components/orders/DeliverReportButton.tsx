import type { Order } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useDeliverOrderReport } from '@spotlit/common/queries/services';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

const MAX_REPORT_MEGABYTES = 20;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function DeliverReportButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deliverReport = useDeliverOrderReport();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function pickAndDeliver(): Promise<void> {
    const file = await files.pickDocument();
    if (!file) return;
    if (file.size > MAX_REPORT_MEGABYTES * 2 ** 20) {
      showToast(t('errors.too_large', { maxMegabytes: MAX_REPORT_MEGABYTES }), { tone: 'danger' });
      return;
    }
    const isConfirmed = await confirm({
      title: t('orders.expert.deliverTitle', { name: file.name }),
      message: t('orders.expert.deliverMessage'),
      confirmLabel: t('orders.expert.deliverConfirm'),
    });
    if (!isConfirmed) return;

    setUploadProgress(0);
    await deliverReport.mutateAsync({
      path: { orderId: order.id },
      query: { name: file.name, contentType: file.mimeType },
      body: await files.readBlob(file),
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
    });
    showToast(t('orders.expert.delivered'), { tone: 'success' });
  }

  return (
    <>
      {deliverReport.isPending && (
        <ProgressBar progress={uploadProgress} label={t('orders.expert.uploading')} />
      )}
      <Button title={t('orders.expert.deliver')} disabled={!isOnline} onPress={pickAndDeliver} />
    </>
  );
}
