import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildMessageRows, isDisplayableImage, mergeMessages } from '../src/chat';

function createMessage(senderId: string | null, day: number, hour: number, minute: number) {
  const sender = senderId === null ? null : { id: senderId, displayName: senderId };
  return { sender, sentAt: new Date(2026, 5, day, hour, minute).toISOString() };
}

test('merges any two runs into one ascending run without duplicates', () => {
  const run = fc.array(fc.record({ sequence: fc.nat(30) }));
  fc.assert(
    fc.property(run, run, (first, second) => {
      const sequences = new Set([...first, ...second].map((message) => message.sequence));
      expect(mergeMessages(first, second).map((message) => message.sequence)).toEqual(
        [...sequences].sort((left, right) => left - right),
      );
    }),
    { seed: 1 },
  );
});

test('starts a new day at local midnight', () => {
  const rows = buildMessageRows([
    createMessage('lin', 1, 23, 58),
    createMessage('lin', 1, 23, 59),
    createMessage('lin', 2, 0, 0),
  ]);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test.each([
  ['the same sender within five minutes', createMessage('lin', 1, 9, 5), false],
  ['the same sender after six minutes', createMessage('lin', 1, 9, 6), true],
  ['another sender', createMessage('grace', 1, 9, 0), true],
  ['a system message', createMessage(null, 1, 9, 0), true],
])('decides whether %s starts a group', (_name, message, expected) => {
  expect(buildMessageRows([createMessage('lin', 1, 9, 0), message])[1]?.isFirstOfGroup).toBe(
    expected,
  );
});

test.each([
  ['image/png', true],
  ['image/svg+xml', false],
  ['text/html', false],
])('decides whether %s is shown inline', (contentType, expected) => {
  expect(isDisplayableImage(contentType)).toBe(expected);
});
