import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from './api/generated';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ATTACHMENT_MEGABYTES = 20;

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** Only raster images are shown in the thread. Any other file, SVG included, is a download. */
export function isDisplayableImage(contentType: string): boolean {
  return /^image\/(jpeg|png|gif|webp)$/.test(contentType);
}

/** Returns each message once, in the thread's order. */
export function mergeMessages<Item extends Pick<Message, 'sequence'>>(
  first: Item[],
  second: Item[],
): Item[] {
  const messagesBySequence = new Map([...first, ...second].map((item) => [item.sequence, item]));
  return [...messagesBySequence.values()].sort((left, right) => left.sequence - right.sequence);
}

type Groupable = Pick<Message, 'sender' | 'sentAt'>;

export interface MessageRow<Item> {
  message: Item;
  isFirstOfDay: boolean;
  /** A group is a run of messages from one sender, close together in time. */
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

function isSameGroup(earlier: Groupable | undefined, later: Groupable | undefined): boolean {
  if (!earlier?.sender || earlier.sender.id !== later?.sender?.id) return false;
  const gapMs = Date.parse(later.sentAt) - Date.parse(earlier.sentAt);
  return gapMs <= MAX_GROUP_GAP_MS && isSameDay(earlier.sentAt, later.sentAt);
}

export function buildMessageRows<Item extends Groupable>(messages: Item[]): MessageRow<Item>[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      isFirstOfDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
      isFirstOfGroup: !isSameGroup(previous, message),
      isLastOfGroup: !isSameGroup(message, messages[index + 1]),
    };
  });
}
