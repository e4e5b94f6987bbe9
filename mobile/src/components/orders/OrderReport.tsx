import type { Order } from '@spotlit/common/api';
import { resolveApiUrl } from '@spotlit/common/api/client';
import { formatFileSize } from '@spotlit/common/format';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

export function OrderReport({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const isOnline = useIsOnline();
  const { report } = order;

  if (order.status === 'delivered' && order.isConsentRevoked) {
    return (
      <Notice
        tone="warning"
        icon="lock-closed"
        title={t('orders.report.withheldTitle')}
        message={t('orders.report.withheld')}
      />
    );
  }
  if (!report) return null;
  return (
    <Card variant="secondary">
      <ListRow
        variant="plain"
        icon="document-text"
        tone="success"
        title={report.name}
        subtitle={formatFileSize(report.byteCount)}
      />
      <Button
        title={t('orders.report.open')}
        icon="open-outline"
        disabled={!isOnline}
        onPress={() =>
          sharing.shareFile({
            name: report.name,
            mimeType: report.contentType,
            url: resolveApiUrl(report.url),
          })
        }
      />
    </Card>
  );
}
