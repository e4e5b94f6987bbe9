import { screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from '../support/api';
import { stubThread } from '../support/chat';
import {
  advanceTime,
  emitChange,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from '../support/renderRoute';
import { buildInterviewSummary, completeScore } from '../support/reports';
import { admin, expert } from '../support/users';

const THREAD_HREF = '/threads/thread-id';

test.each([
  [true, 'Online now'],
  [false, 'Away · will reply here'],
])("shows the expert's presence when isExpertOnline is %s", async (isExpertOnline, expected) => {
  stubThread();
  stubApi('getThreadPresence', { isExpertOnline });

  await renderRoute(THREAD_HREF);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('says that no expert has claimed the thread', async () => {
  stubThread({ expert: null });

  await renderRoute(THREAD_HREF);

  expect(await screen.findByText('Waiting for an expert')).toBeOnTheScreen();
});

test('fetches only the new message after an event', async () => {
  const { addMessage } = stubThread();
  addMessage({ text: 'Hello' });
  await renderRoute(THREAD_HREF);
  await screen.findByText('Hello');

  addMessage({ text: 'Name a range' });
  await emitChange('messages');

  expect(await screen.findByText('Name a range')).toBeOnTheScreen();
  expect(getRequests('listMessages').at(-1)?.query.after).toBe('1');
});

test('loads older messages when the start of the list is reached', async () => {
  const { addMessage } = stubThread();
  for (const text of ['First', 'Second', 'Third', 'Fourth']) addMessage({ text });

  await renderRoute(THREAD_HREF);

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('marks the messages on screen as read', async () => {
  stubThread().addMessage({ text: 'Hello' });

  await renderRoute(THREAD_HREF);
  await screen.findByText('Hello');
  await advanceTime(0);

  expect(getRequests('markThreadRead').map(({ body }) => body)).toEqual([{ sequence: 1 }]);
});

test('keeps a draft across a restart', async () => {
  stubThread();
  await renderRoute(THREAD_HREF);
  await fillField('Message', 'Half a thought');
  screen.unmount();

  await renderRoute(THREAD_HREF);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('offers an SVG attachment as a download', async () => {
  const file = { name: 'logo.svg', contentType: 'image/svg+xml', byteCount: 900, url: '/file' };
  stubThread().addMessage({ kind: 'file', file });
  const { devices } = await renderRoute(THREAD_HREF);

  await pressButton('logo.svg, 1 KB');

  expect(devices.sharing.shareFile).toHaveBeenCalledWith({
    name: 'logo.svg',
    mimeType: 'image/svg+xml',
    url: 'http://api.test/file',
  });
});

test('opens the attached version of a resume', async () => {
  stubThread().addMessage({ kind: 'resume' });
  stubApi('getAttachedResume', {
    summary: 'Backend developer',
    experience: [],
    education: [],
    projects: [],
    skills: [],
  });
  await renderRoute(THREAD_HREF);

  await pressButton(/^Resume, Version of/);

  expect(await screen.findByText('Backend developer')).toBeOnTheScreen();
});

test('replaces the composer in a closed thread', async () => {
  stubThread({ closedAt: '2026-01-06T08:00:00.000Z' });

  await renderRoute(THREAD_HREF);

  expect(await screen.findByRole('button', { name: 'Ask another question' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('hides the history once access is lost', async () => {
  stubThread().addMessage({ text: 'Hello' });
  await renderRoute(THREAD_HREF);
  await screen.findByText('Hello');

  stubApiError('getThread', 404, 'not_found');
  await emitChange('threads');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});

test.each([
  ['an employer', admin, '/orders/order-id'],
  ['an expert', expert, '/expert-orders/order-id'],
])("links %s from an order's thread to the order", async (_name, user, expected) => {
  stubThread({
    type: 'order',
    orderId: 'order-id',
    subject: { en: 'Background check', zh: '背景调查' },
  });
  await renderRoute(THREAD_HREF, { user });

  await pressButton(/Background check/);

  expect(getPathname()).toBe(expected);
});

test('labels a partial score among the reports to attach', async () => {
  stubThread();
  const score = { ...completeScore, scoredCount: 1 };
  stubApi('listInterviews', { items: [buildInterviewSummary({ score })], nextCursor: null });
  await renderRoute(THREAD_HREF);

  await pressButton('Attach');
  await pressButton(/Interview report/);

  expect(await screen.findByText(/Scored 1 of/i)).toBeOnTheScreen();
});
