import type { ReactElement } from 'react';

import { ReceivedConsentList, SentConsentList } from '@/components/services/ConsentLists';
import { useCurrentUser } from '@/stores/session';

export default function ConsentsScreen(): ReactElement {
  return useCurrentUser().role === 'candidate' ? <ReceivedConsentList /> : <SentConsentList />;
}
