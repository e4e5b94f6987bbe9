import fc from 'fast-check';

import { joinResults } from '@/devices/native/recording/joinResults';

const createInterim = (text: string) => ({ text, isFinal: false });
const createFinal = (text: string) => ({ text, isFinal: true });

test('replaces interim results with their final result', () => {
  const results = [createInterim('I lead'), createFinal('I led a team.'), createFinal(' We won.')];

  expect(joinResults(results, 'en')).toBe('I led a team. We won.');
});

test('keeps the last interim result when no final one follows', () => {
  expect(joinResults([createFinal('First.'), createInterim('Then I')], 'en')).toBe('First. Then I');
});

test('keeps the last interim result when the final one is empty', () => {
  expect(joinResults([createInterim('Then I asked'), createFinal('')], 'en')).toBe('Then I asked');
});

test('keeps the text from before a restart', () => {
  const results = ['我先检查了三周的记录', '然后', '然后汇报'].map(createInterim);

  expect(joinResults(results, 'zh')).toBe('我先检查了三周的记录 然后汇报');
});

test('gives each sentence once, for any sentences that are recognized word by word', () => {
  const sentence = fc.array(fc.stringMatching(/^[a-z]{1,10}$/), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(sentence), (sentences) => {
      const results = sentences.flatMap((words) => [
        ...words.map((_word, index) => createInterim(words.slice(0, index + 1).join(' '))),
        createFinal(words.join(' ')),
      ]);

      expect(joinResults(results, 'en')).toBe(sentences.flat().join(' '));
    }),
    { seed: 1 },
  );
});
