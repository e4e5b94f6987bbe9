import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeCheckCharacter, parseCreditCode } from '../../src/modules/accounts/credit-code.ts';
import { normalizePhone } from '../../src/modules/accounts/phone.ts';

const codeCharacter = fc.constantFrom(...'0123456789ABCDEFGHJKLMNPQRTUWXY');
const creditCode = fc
  .string({ unit: codeCharacter, minLength: 17, maxLength: 17 })
  .map((body) => body + computeCheckCharacter(body));

test('separators and a country prefix never change a phone number', () => {
  const digits = fc.stringMatching(/^13[89]\d{8}$/);
  const prefix = fc.constantFrom('', '+86', '0086', '86', '(+86)', '＋８６');
  const separator = fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u3000', '\u200e');
  fc.assert(
    fc.property(digits, prefix, separator, (number, start, gap) => {
      const typed = [start, number.slice(0, 3), number.slice(3, 7), number.slice(7)].join(gap);
      expect(normalizePhone(typed)).toBe(`+86${number}`);
    }),
  );
});

test('a credit code is accepted in lower case', () => {
  fc.assert(
    fc.property(creditCode, (code) => {
      expect(parseCreditCode(code.toLowerCase())).toBe(code);
    }),
  );
});

test('one wrong character in a credit code is always refused', () => {
  fc.assert(
    fc.property(creditCode, fc.nat(17), codeCharacter, (code, index, character) => {
      fc.pre(code[index] !== character);
      const mistyped = [...code].with(index, character).join('');
      expect(() => parseCreditCode(mistyped)).toThrow('wrong check character');
    }),
  );
});
