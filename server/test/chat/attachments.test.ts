import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { waitForJobs, waitUntil } from '../../dev/jobs.ts';
import { storedFiles } from '../../src/modules/files/tables.ts';
import { createCandidate } from '../support/accounts.ts';
import {
  createConversation,
  getLastMessage,
  getMessagePage,
  sendContent,
  sendFile,
} from '../support/chat.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { createPracticeReport } from '../support/interviews.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const countStoredFiles = (owner) =>
  server.dependencies.db.$count(storedFiles, eq(storedFiles.ownerId, owner.id));

async function uploadAndDownload(options) {
  const { owner, expert, thread } = await createConversation();
  await getBody(sendFile(owner, thread, options));
  const { file } = await getLastMessage(expert, thread);
  return { file, response: await request().get(file.url).responseType('blob') };
}

describe('a file', () => {
  test('reaches the other member unchanged', async () => {
    const { response } = await uploadAndDownload({ bytes: Buffer.from([0, 255, 7]) });

    expect([...response.body]).toEqual([0, 255, 7]);
  });

  test.each([
    ['page.html', 'text/html'],
    ['logo.svg', 'image/svg+xml'],
  ])('named %s downloads and never renders', async (name, contentType) => {
    const { response } = await uploadAndDownload({
      name,
      contentType,
      bytes: Buffer.from('<svg></svg>'),
    });

    expect(response.headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'x-content-type-options': 'nosniff',
    });
  });

  test('keeps a Chinese name', async () => {
    const { file, response } = await uploadAndDownload({ name: '劳动合同（终稿）.pdf' });

    expect(file.name).toBe('劳动合同（终稿）.pdf');
    expect(decodeURIComponent(response.headers['content-disposition'])).toContain(
      "UTF-8''劳动合同（终稿）.pdf",
    );
  });

  test('over 20 MB is refused with the limit, and nothing is stored', async () => {
    const { owner, thread } = await createConversation();

    const response = await sendFile(owner, thread, { bytes: Buffer.alloc(20 * 2 ** 20 + 1) });

    expect(response.body).toMatchObject({ code: 'too_large', details: { maxMegabytes: 20 } });
    expect(await countStoredFiles(owner)).toBe(0);
  });

  test('is stored once when resends are concurrent', async () => {
    const { owner, thread } = await createConversation();
    const messageId = randomUUID();

    await Promise.all([1, 2, 3].map(() => getBody(sendFile(owner, thread, { messageId }))));

    expect(await countStoredFiles(owner)).toBe(1);
  });
});

describe('a report', () => {
  async function attachReport() {
    const conversation = await createConversation();
    const report = await createPracticeReport(conversation.owner);
    await getBody(
      sendContent(conversation.owner, conversation.thread, { kind: 'report', reportId: report.id }),
    );
    return { ...conversation, report };
  }

  test("opens for the thread's expert", async () => {
    const { expert, report } = await attachReport();

    expect((await request(expert).get(`/reports/${report.id}`)).status).toBe(200);
  });

  test('closes to an expert who has handed the thread over', async () => {
    const { expert, thread, report } = await attachReport();

    await getBody(request(expert).post(`/threads/${thread.id}/handover`).send({ expertId: null }));

    expect((await request(expert).get(`/reports/${report.id}`)).status).toBe(404);
  });

  const waitForReportChange = (changes) =>
    waitUntil('a reports change', () => changes.some(({ topic }) => topic === 'reports'), 10_000);

  test('makes the expert refetch it after a handover', async () => {
    const { expert, thread } = await attachReport();
    const { changes } = await connectSocket(expert);

    await getBody(request(expert).post(`/threads/${thread.id}/handover`).send({ expertId: null }));

    await waitForReportChange(changes);
  });

  test('makes the expert refetch it once deleted', async () => {
    const { owner, expert, report } = await attachReport();
    const { changes } = await connectSocket(expert);

    await getBody(request(owner).delete(`/interviews/${report.interviewId}`));

    await waitForReportChange(changes);
  });

  test('leaves its message empty once deleted', async () => {
    const { owner, expert, thread, report } = await attachReport();

    await getBody(request(owner).delete(`/interviews/${report.interviewId}`));
    await waitForJobs(server.dependencies);

    expect(await getLastMessage(expert, thread)).toMatchObject({ kind: 'report', report: null });
  });

  test('of another candidate cannot be attached', async () => {
    const { owner, thread } = await createConversation();
    const report = await createPracticeReport(await createCandidate());

    expect((await sendContent(owner, thread, { kind: 'report', reportId: report.id })).status).toBe(
      404,
    );
  });
});

describe('resume coaching', () => {
  function saveSummary(candidate, summary, baseVersion) {
    const sections = { summary, experience: [], education: [], projects: [], skills: [] };
    return getBody(request(candidate).put('/resume').send({ sections, baseVersion }));
  }
  const requestCoaching = (candidate, threadId = randomUUID()) =>
    request(candidate).post('/resume/coaching-requests').send({ threadId });

  test('keeps the version of the resume at the time of the request', async () => {
    const candidate = await createCandidate();
    await saveSummary(candidate, 'First draft', 0);
    const thread = await getBody(requestCoaching(candidate));

    await saveSummary(candidate, 'Second draft', 1);

    const { id } = await getLastMessage(candidate, thread);
    const sections = await getBody(
      request(candidate).get(`/threads/${thread.id}/messages/${id}/resume`),
    );
    expect(sections.summary).toBe('First draft');
  });

  test('attaches the resume once for a repeated request', async () => {
    const candidate = await createCandidate();
    await saveSummary(candidate, 'First draft', 0);
    const thread = await getBody(requestCoaching(candidate));

    await getBody(requestCoaching(candidate, thread.id));

    expect((await getMessagePage(candidate, thread)).items).toHaveLength(1);
  });

  test('is refused without a resume', async () => {
    expect((await requestCoaching(await createCandidate())).body.code).toBe('resume_empty');
  });
});
