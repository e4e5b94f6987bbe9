import type { ThreadType } from '@spotlit/common/api';
import type { Tone } from '@spotlit/common/tokens';

import type { IconName } from '@/components/ui/Icon';

export const THREAD_APPEARANCE: Record<ThreadType, { icon: IconName; tone: Tone }> = {
  expert: { icon: 'chatbubble-ellipses', tone: 'brand' },
  coaching: { icon: 'document-text', tone: 'info' },
  order: { icon: 'briefcase', tone: 'success' },
};
