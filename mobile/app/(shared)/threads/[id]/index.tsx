import { isApiError } from '@spotlit/common/api/errors';
import { useThread } from '@spotlit/common/queries/chat';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageSkeleton } from '@/components/chat/MessageSkeleton';
import { ThreadView } from '@/components/chat/ThreadView';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id);

  if (thread.data && !isApiError(thread.error, 'not_found'))
    return <ThreadView key={id} thread={thread.data} />;
  return (
    <Screen scroll={false} header={<Header />}>
      <QueryState query={thread} skeleton={<MessageSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
