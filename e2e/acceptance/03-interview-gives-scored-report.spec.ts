import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { getPracticeHref, takeInterviewThroughUi } from '../support/interview';

test('five recorded answers give a report whose overall score is the competency mean', async ({
  page,
}) => {
  test.slow();
  const candidate = await createCandidate();
  const { client } = candidate;
  await openApp(page, candidate, await getPracticeHref(candidate));

  const { interviewId, reportId, questions } = await takeInterviewThroughUi(page);

  expect(questions).toHaveLength(5);
  const { data: interview } = await api.getInterview({ client, path: { interviewId } });
  expect(interview.status).toBe('done');

  const { data: report } = await api.getReport({ client, path: { reportId } });
  const scores = report.competencyScores.map(({ score }) => score);
  const meanScore = Math.round(scores.reduce((sum, score) => sum + score) / scores.length);
  expect(meanScore).toBeGreaterThan(0);
  await expect(
    page.getByRole('img', { name: `Score ${meanScore} out of 100` }).first(),
  ).toBeVisible();

  await test.step('the recorded video plays in the Report', async () => {
    const video = page.locator('video').filter({ visible: true });
    await video.evaluate((element: HTMLVideoElement) => element.play());
    await expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
      .toBeGreaterThan(1);
    await expect(video).toHaveJSProperty('videoWidth', 640);
  });
});
