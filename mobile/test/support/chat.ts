import type { Message, Thread } from '@spotlit/common/api';

import { stubApi, type RecordedRequest } from './api';
import { candidate } from './users';

const TIME = '2026-01-05T08:00:00.000Z';
const PAGE_SIZE = 3;

export const threadExpert = { id: 'expert-id', displayName: 'Grace Chen' };

export const thread: Thread = {
  id: 'thread-id',
  type: 'expert',
  subject: { en: 'How do I negotiate?', zh: 'How do I negotiate?' },
  isPriority: false,
  orderId: null,
  owner: { id: candidate.id, displayName: candidate.displayName },
  companyName: null,
  expert: threadExpert,
  closedAt: null,
  createdAt: TIME,
  lastMessageAt: TIME,
  lastMessage: {
    kind: 'text',
    senderId: threadExpert.id,
    excerpt: 'Name a range',
    systemText: null,
  },
  unreadCount: 0,
};

/** Stubs one thread and its messages. Sent messages join the history, as on the server. */
export function stubThread(overrides: Partial<Thread> = {}) {
  const messages: Message[] = [];

  function addMessage(values: Partial<Message>): Message {
    const sequence = messages.length + 1;
    const content = { text: null, systemText: null, file: null, report: null };
    const message: Message = {
      id: `message-${sequence}`,
      threadId: thread.id,
      sequence,
      kind: 'text',
      sender: threadExpert,
      sentAt: TIME,
      ...content,
      ...values,
    };
    messages.push(message);
    return message;
  }

  function acceptMessage({ path, body }: RecordedRequest): Message {
    const text = body instanceof Blob ? null : ((body as { text?: string }).text ?? null);
    return addMessage({ id: path.messageId, sender: thread.owner, text });
  }

  stubApi('getThread', { ...thread, ...overrides });
  stubApi('getThreadPresence', { isExpertOnline: true });
  stubApi('markThreadRead', undefined);
  stubApi('sendMessage', acceptMessage);
  stubApi('sendFileMessage', acceptMessage);
  stubApi('listMessages', ({ query }) => {
    if (query.after) return { items: messages.slice(Number(query.after)), hasMore: false };
    const items = messages.filter(({ sequence }) => sequence < Number(query.before ?? Infinity));
    return { items: items.slice(-PAGE_SIZE), hasMore: items.length > PAGE_SIZE };
  });
  return { messages, addMessage, acceptMessage };
}
