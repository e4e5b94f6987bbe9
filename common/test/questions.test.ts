import { expect, test } from 'vitest';

import { findQuestionIndex } from '../src/openings/questions';

test.each([
  ['case', 'WHY US?'],
  ['spacing', ' Why  us ? '],
  ['character width', 'Why us？'],
  ['a pasted invisible mark', 'Why\u200b us?'],
])('finds a question that differs only in %s', (_name, text) => {
  expect(findQuestionIndex([{ text: 'Why us?', competency: 'communication' }], text)).toBe(0);
});
