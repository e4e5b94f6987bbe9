import { screen } from '@testing-library/react-native';

import { stubApi } from './support/api';
import { pressButton, renderRoute } from './support/renderRoute';

function buildTrend(scores: number[], change: number | null) {
  const points = scores.map((score, index) => ({
    reportId: `report-${index}`,
    score,
    createdAt: '2026-03-02T08:00:00.000Z',
  }));
  return { points, recentScore: 55, change };
}

async function renderProgress(trend: ReturnType<typeof buildTrend>) {
  const competencies = [{ competency: 'planning', ...trend }];
  stubApi('getCoachingProgress', { overall: trend, competencies, focus: null });
  await renderRoute('/progress');
}

test('gives each trend a text alternative', async () => {
  await renderProgress(buildTrend([40, 70], 30));

  const name = 'Planning, oldest to newest: 40, 70';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('asks for a second interview before it draws a trend', async () => {
  await renderProgress(buildTrend([55], null));

  expect(await screen.findByText('Take another interview to see a trend.')).toBeOnTheScreen();
});

test('shows an empty state before the first score', async () => {
  stubApi('getCoachingProgress', { overall: null, competencies: [], focus: null });

  await renderRoute('/progress');

  expect(await screen.findByText('Your progress starts here')).toBeOnTheScreen();
});

test('expands a competency to its levels and their score ranges', async () => {
  const text = { en: 'Plans ahead.', zh: '提前规划。' };
  const levels = [0, 80].map((minScore, index) => ({ level: index + 1, minScore, anchor: text }));
  stubApi('listCompetencies', [
    {
      competency: 'planning',
      name: text,
      definition: text,
      levels,
      advice: text,
      outlineStep: text,
    },
  ]);
  await renderRoute('/scoring');

  await pressButton(/Planning/);

  const ranges = screen.getAllByText(/^Level/).map(({ props }) => props.children);
  expect(ranges).toEqual(['Level 1 · 0–79', 'Level 2 · 80–100']);
});
