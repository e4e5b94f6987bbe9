import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { highlightQuotes } from '../src/reports/highlights';
import { chooseNextAction } from '../src/reports/nextAction';
import { buildRadarGeometry } from '../src/reports/radar';
import { findExtremes, listScoreNotes } from '../src/reports/summary';
import { layOutTrend } from '../src/reports/trendLine';

describe('highlightQuotes', () => {
  test('merges overlapping quotes', () => {
    expect(highlightQuotes('I led the fix today', ['led the', 'the fix'])).toEqual([
      { text: 'I ', isHighlighted: false },
      { text: 'led the fix', isHighlighted: true },
      { text: ' today', isHighlighted: false },
    ]);
  });

  test('ignores a quote that the transcript lacks', () => {
    expect(highlightQuotes('我先查日志', ['重启'])).toEqual([
      { text: '我先查日志', isHighlighted: false },
    ]);
  });

  test('never changes the transcript', () => {
    const text = fc.string({ unit: fc.constantFrom('a', ' ', '好', '𠮷') });
    const property = fc.property(text, fc.array(text), (transcript, quotes) => {
      const segments = highlightQuotes(transcript, quotes);
      expect(segments.map((segment) => segment.text).join('')).toBe(transcript);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('chart geometry', () => {
  const entries = [100, 50, 0, 25].map((score) => ({ score }));

  test('places radar scores clockwise from the top', () => {
    const { polygon } = buildRadarGeometry(entries, { x: 100, y: 100 }, 100);

    expect(polygon).toBe('100.0,0.0 150.0,100.0 100.0,100.0 75.0,100.0');
  });

  test('puts each radar label on the outer side of its axis', () => {
    const { axes } = buildRadarGeometry(entries, { x: 0, y: 0 }, 10);

    expect(axes.map(({ labelSide }) => labelSide)).toEqual(['top', 'right', 'bottom', 'left']);
  });

  test('draws a trend on a fixed scale', () => {
    expect(layOutTrend([0, 50], { left: 10, top: 0, width: 80, height: 40 })).toEqual([
      { x: 10, y: 40 },
      { x: 90, y: 20 },
    ]);
  });
});

describe('score summary', () => {
  const score = { overall: 70, answerCount: 5, scoredCount: 5, typedCount: 0, flaggedCount: 0 };

  test('has no note for a complete, spoken interview', () => {
    expect(listScoreNotes(score)).toEqual([]);
  });

  test('notes a partial score', () => {
    expect(listScoreNotes({ ...score, scoredCount: 4 })).toEqual([
      { kind: 'partial', values: { count: 4, total: 5 } },
    ]);
  });

  test('names no strongest competency when all are equal', () => {
    const scores = [
      { competency: 'teamwork', score: 60 },
      { competency: 'planning', score: 60 },
    ];

    expect(findExtremes(scores)).toBeNull();
  });
});

describe('chooseNextAction', () => {
  const state = { unfinishedInterviews: [], invites: [{}], focus: {}, hasReport: true };
  const opening = { id: 'opening-id' };

  test.each([
    [{ status: 'in_progress' }, 'resume'],
    [{ status: 'uploading' }, 'processing'],
    [{ status: 'failed', failureReason: 'scoring', opening: null }, 'retry'],
    [{ status: 'failed', failureReason: 'expired', opening }, 'retry'],
    [{ status: 'failed', failureReason: 'expired', opening: null }, 'invite'],
  ])('for the interview %j chooses %s', (interview, expected) => {
    expect(chooseNextAction({ ...state, unfinishedInterviews: [interview] }).kind).toBe(expected);
  });

  test('chooses the weakest competency when nothing is waiting', () => {
    expect(chooseNextAction({ ...state, invites: [] }).kind).toBe('focus');
  });
});
