import type { Report } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError, stubApiPending } from './support/api';
import {
  advanceTime,
  emitChange,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { answerContent, buildAnswer, buildReport, completeScore } from './support/reports';
import { admin } from './support/users';

const opening = {
  id: 'opening-id',
  title: 'Night Nurse',
  company: { id: 'company-id', name: 'Harbor Hospital', isVerified: true },
};

async function renderReport(overrides: Partial<Report> = {}) {
  const report = buildReport(overrides);
  stubApi('getReport', report);
  await renderRoute('/reports/report-id', report.audience === 'candidate' ? {} : { user: admin });
  await screen.findByText('Answer by answer');
}

const getPlayer = () => screen.getByTestId('player');

describe('scores', () => {
  test('gives the radar a text alternative', async () => {
    await renderReport();

    const name = 'Competency scores: Teamwork 80, Planning 46, Integrity 90';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('shows a bar in place of the radar under three competencies', async () => {
    await renderReport({ competencyScores: [{ competency: 'planning', score: 46 }] });

    expect(screen.getByRole('progressbar', { name: 'Planning' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /Competency scores/ })).toBeNull();
  });

  test.each([
    [{ scoredCount: 2 }, 'Scored 2 of 3'],
    [{ typedCount: 1 }, '1 typed answer'],
    [{ flaggedCount: 2 }, '2 flagged'],
    [{ overall: null, scoredCount: 0 }, 'No overall score'],
  ])('labels the score %j', async (score, expected) => {
    await renderReport({ score: { ...completeScore, ...score } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows the change since the last attempt', async () => {
    const previousAttempt = {
      reportId: 'earlier-id',
      createdAt: '2026-02-20T08:00:00.000Z',
      score: { ...completeScore, overall: 60 },
      overallChange: 12,
      competencyChanges: [],
    };
    stubApi('getReportCoaching', { previousAttempt, focus: null });

    await renderReport();

    expect(await screen.findByText('Up 12')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  test.each([
    'Your own step.',
    'The situation is missing.',
    'Give the result as a number.',
    'Set the scene.',
    'words a minute',
  ])('shows "%s" for the first answer', async (text) => {
    await renderReport();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('highlights the quote in the transcript', async () => {
    await renderReport();

    expect(screen.getByText('I wrote a checklist')).toHaveStyle({ color: '#6EE7B7' });
  });

  test('expands another answer', async () => {
    await renderReport();

    await pressButton(/Q2 · Teamwork/);

    expect(screen.getAllByText('What worked')).toHaveLength(2);
  });

  test('explains a flag', async () => {
    await renderReport({ answers: [buildAnswer(0, { score: 0, flag: 'too_short' })] });

    expect(screen.getByText('An answer shorter than 5 seconds scores 0.')).toBeOnTheScreen();
  });
});

describe('audiences', () => {
  test.each([
    ['candidate', 1],
    ['employer', 0],
    ['external', 0],
  ] as const)('shows the %s audience %i next steps', async (audience, expectedCount) => {
    await renderReport({ audience, answers: [buildAnswer(0)] });

    await screen.findByText('Transcript');
    expect(screen.queryAllByText('Next step')).toHaveLength(expectedCount);
  });

  const answers = [buildAnswer(0, { content: { ...answerContent, interruptionCount: 2 } })];

  test('shows interruptions to the employer', async () => {
    await renderReport({ audience: 'employer', answers });

    expect(screen.getByText('2 interruptions while recording')).toBeOnTheScreen();
  });

  test('shows no interruptions to the candidate', async () => {
    await renderReport({ answers });

    expect(screen.queryByText(/interruptions/)).toBeNull();
  });

  test('explains a redacted answer', async () => {
    await renderReport({ audience: 'external', answers: [buildAnswer(0, { content: null })] });

    expect(screen.getByText(/only its competency and score are shown/)).toBeOnTheScreen();
  });

  test('offers Delete only to the candidate', async () => {
    await renderReport({ audience: 'external' });

    expect(screen.queryByRole('button', { name: 'Delete report' })).toBeNull();
  });
});

describe('player', () => {
  test('plays the answer of the selected chip', async () => {
    await renderReport();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Q3' }));

    expect(getPlayer()).toHaveProp('uri', 'http://api.test/video/2');
  });

  test('changes speed', async () => {
    await renderReport();

    await pressButton('Playback speed, 1×');

    expect(getPlayer()).toHaveProp('rate', 1.5);
  });

  test('keeps a playing video when its URL is signed anew', async () => {
    await renderReport();
    fireEvent(getPlayer(), 'playingChange', true);
    const content = { ...answerContent, videoUrl: '/video/renewed' };
    stubApi('getReport', buildReport({ answers: [buildAnswer(0, { content })] }));

    await emitChange('reports');
    await advanceTime(10);

    expect(getPlayer()).toHaveProp('uri', 'http://api.test/video/0');
  });

  test('offers Retry after a playback error', async () => {
    await renderReport();
    fireEvent(getPlayer(), 'error');

    await pressButton('Retry');

    expect(getPlayer()).toBeOnTheScreen();
  });

  test('is released while another screen covers the report', async () => {
    await renderReport();

    await pressButton(/How scoring works/);

    expect(screen.queryByTestId('player', { includeHiddenElements: true })).toBeNull();
  });
});

describe('Delete', () => {
  test('deletes the interview after confirmation, and leaves', async () => {
    stubApi('deleteInterview', () => undefined);
    await renderReport();

    await pressButton('Delete report');
    await pressButton('Delete');

    expect(getRequests('deleteInterview')[0].path).toEqual({ interviewId: 'interview-id' });
    expect(getPathname()).toBe('/home');
  });

  test('deletes nothing on Cancel', async () => {
    await renderReport();

    await pressButton('Delete report');
    await pressButton('Cancel');

    expect(getRequests('deleteInterview')).toEqual([]);
  });

  test('warns that it withdraws an application', async () => {
    await renderReport({ opening });

    await pressButton('Delete report');

    expect(screen.getByText(/withdraws your application to Harbor Hospital/)).toBeOnTheScreen();
  });
});

test('shows a skeleton while the report loads', async () => {
  stubApiPending('getReport');

  await renderRoute('/reports/report-id');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('removes a report whose share is revoked while it is open', async () => {
  await renderReport({ audience: 'external' });
  stubApiError('getReport', 404, 'not_found');

  await emitChange('shares');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
