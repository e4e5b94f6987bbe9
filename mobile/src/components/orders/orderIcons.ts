import type { OrderDetails } from '@spotlit/common/api';
import type { Tone } from '@spotlit/common/tokens';

import type { IconName } from '@/components/ui/Icon';

export const ORDER_ICONS: Record<OrderDetails['type'], { name: IconName; tone: Tone }> = {
  quota: { name: 'download', tone: 'brand' },
  background_check: { name: 'shield-checkmark', tone: 'success' },
  outsourcing: { name: 'megaphone', tone: 'info' },
};
