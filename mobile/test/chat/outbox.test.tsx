import { screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError, stubApiPending } from '../support/api';
import { stubThread } from '../support/chat';
import { advanceTime, fillField, pressButton, renderRoute } from '../support/renderRoute';
import { admin } from '../support/users';

const THREAD_HREF = '/threads/thread-id';
const RESEND_NAME = /Not sent\. Tap to resend/;
const DOCUMENT = { location: 'picked', name: '合同.pdf', mimeType: 'application/pdf', size: 2048 };

async function openThread() {
  const server = stubThread();
  const { devices } = await renderRoute(THREAD_HREF);
  await screen.findByLabelText('Message');
  return { ...server, devices };
}

async function sendText(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
}

async function attachDocument(): Promise<void> {
  await pressButton('Attach');
  await pressButton(/Document/);
}

test('shows a message as sending until the server answers', async () => {
  await openThread();
  stubApiPending('sendMessage');

  await sendText('Hello');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('shows a sent message once', async () => {
  await openThread();

  await sendText('Hello');

  expect(await screen.findByText(/· Sent/)).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('sends no request while offline', async () => {
  const { devices } = await openThread();
  await devices.network.setOnline(false);

  await sendText('Hello');

  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  expect(getRequests('sendMessage')).toEqual([]);
});

test('sends stored messages in order after a restart, from any screen', async () => {
  const { devices, messages } = await openThread();
  await devices.network.setOnline(false);
  await sendText('First');
  await sendText('Second');
  screen.unmount();

  await renderRoute('/threads');
  await advanceTime(100);

  expect(messages.map(({ text }) => text)).toEqual(['First', 'Second']);
});

test("does not send another user's messages", async () => {
  const { devices } = await openThread();
  await devices.network.setOnline(false);
  await sendText('Private');
  screen.unmount();

  await renderRoute('/threads', { user: admin });
  await advanceTime(100);

  expect(getRequests('sendMessage')).toEqual([]);
});

test('resends a failed message with the same id on a tap', async () => {
  const { acceptMessage } = await openThread();
  stubApiError('sendMessage', 503, 'unavailable');
  await sendText('Hello');
  stubApi('sendMessage', acceptMessage);

  await pressButton(RESEND_NAME);

  const [firstRequest, secondRequest] = getRequests('sendMessage');
  expect(secondRequest).toEqual(firstRequest);
});

test('retries a transient failure by itself', async () => {
  const { acceptMessage } = await openThread();
  stubApiError('sendMessage', 503, 'unavailable');
  await sendText('Hello');
  stubApi('sendMessage', acceptMessage);

  await advanceTime(15_000);

  expect(await screen.findByText(/· Sent/)).toBeOnTheScreen();
});

test('does not let a new message overtake a failed one', async () => {
  const { acceptMessage, messages } = await openThread();
  stubApiError('sendMessage', 503, 'unavailable');
  await sendText('First');
  stubApi('sendMessage', acceptMessage);

  await sendText('Second');

  expect(messages.map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('gives the reason for a refusal and does not retry it', async () => {
  await openThread();
  stubApiError('sendMessage', 409, 'thread_closed');

  await sendText('Hello');
  await advanceTime(30_000);

  expect(screen.getByText('This conversation has been closed.')).toBeOnTheScreen();
  expect(getRequests('sendMessage')).toHaveLength(1);
});

test('drops a message for a lost thread and says so', async () => {
  await openThread();
  stubApiError('sendMessage', 404, 'not_found');

  await sendText('Hello');

  expect(await screen.findByText(/no longer in that conversation/)).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});

test('deletes a failed message after confirmation', async () => {
  await openThread();
  stubApiError('sendMessage', 409, 'thread_closed');
  await sendText('Hello');

  await pressButton('Delete message');
  await pressButton('Delete');

  expect(screen.queryByText('Hello')).toBeNull();
});

test('shows the progress of an upload', async () => {
  const { devices } = await openThread();
  devices.files.pickDocument.mockResolvedValue(DOCUMENT);
  stubApiPending('sendFileMessage');

  await attachDocument();

  expect(await screen.findByLabelText('Uploading 合同.pdf')).toBeOnTheScreen();
});

test("deletes the phone's copy of a file once it is sent", async () => {
  const { devices } = await openThread();
  devices.files.pickDocument.mockResolvedValue(DOCUMENT);

  await attachDocument();
  await advanceTime(100);

  expect(devices.files.deleteFile).toHaveBeenCalledWith({
    ...DOCUMENT,
    location: 'candidate-id/合同.pdf',
  });
});

test('refuses a file over 20 MB without uploading it', async () => {
  const { devices } = await openThread();
  devices.files.pickDocument.mockResolvedValue({ ...DOCUMENT, size: 20 * 2 ** 20 + 1 });

  await attachDocument();

  expect(await screen.findByText('That’s too large. The limit is 20 MB.')).toBeOnTheScreen();
  expect(getRequests('sendFileMessage')).toEqual([]);
});
