import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CITIES, findCityCode } from '../../src/domain/city.ts';
import { extractDocumentTerms, extractQueryTerms } from '../../src/modules/pool/keywords.ts';

function isMatch(text, keyword) {
  const documentTerms = extractDocumentTerms(text);
  return extractQueryTerms(keyword).every((term) => documentTerms.includes(term));
}

test('matches every substring of a Chinese text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'数据分析师支付系统𠮷') });

  fc.assert(
    fc.property(text, text, text, (prefix, keyword, suffix) =>
      isMatch(prefix + keyword + suffix, keyword),
    ),
  );
});

test('matches any text with itself', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (text) => isMatch(text, text)));
});

test('splits a word from the Chinese beside it', () => {
  expect(extractQueryTerms('Java开发')).toEqual(['java', '开发']);
});

test('does not match Java with JavaScript', () => {
  expect(isMatch('JavaScript', 'Java')).toBe(false);
});

test('resolves every name of every city to its own code', () => {
  for (const { code, name } of CITIES) {
    expect([code, name.en, name.zh].map(findCityCode)).toEqual([code, code, code]);
  }
});
