import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { DEFAULT_REGION, normalizePhone } from '../accounts/phone.ts';
import type { NameListProblem } from './schemas.ts';

export type PhoneReading = { phone: string } | Pick<NameListProblem, 'cause' | 'value'>;

interface PhoneCell {
  readings: PhoneReading[];
  /** The text that is left without the numbers. */
  remainder: string;
}

// 1.38E+10: the spreadsheet has rounded the number, and its last digits are lost.
const SCIENTIFIC_NUMBER = /\b\d(?:[.,]\d+)?E\+?\d+\b/gi;
// 1.3800138000E+10, 13800138000.0 and 13,800,138,000: number formats that lose no digit.
const EXACT_SCIENTIFIC_NUMBER = /\b(\d)[.,](\d{10})0*E\+?10\b/gi;
const ZERO_FRACTION = /(?<=\d{11})[.,]0+\b/g;
const GROUPED_NUMBER = /\b\d{1,3}([,.'])(?:\d{3}\1){2,}\d{3}(?:[.,]0+)?\b/g;
const DIGIT_SEQUENCE = /\+?\d[\d ()-]{3,}\d/g;

function removeNumberFormat(text: string): string {
  return text
    .replace(EXACT_SCIENTIFIC_NUMBER, '$1$2')
    .replace(GROUPED_NUMBER, (number) => number.replace(/[.,]0{1,2}$/, '').replace(/\D/g, ''))
    .replace(ZERO_FRACTION, '');
}

function readValidNumber(phone: string, value: string): PhoneReading {
  const type = parsePhoneNumberFromString(phone)?.getType();
  const canReceiveSms = type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
  return canReceiveSms ? { phone } : { cause: 'not_mobile', value };
}

/** Finds every phone number in `cell`, and every digit sequence that fails to be one. */
export function readPhoneCell(cell: string): PhoneCell {
  const readings: PhoneReading[] = [];
  const normalizedCell = cell.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const text = removeNumberFormat(normalizedCell).replace(SCIENTIFIC_NUMBER, (value) => {
    readings.push({ cause: 'damaged_number', value });
    return ' ';
  });

  let remainder = text;
  for (const { number, startsAt, endsAt } of findPhoneNumbersInText(text, DEFAULT_REGION)) {
    const value = text.slice(startsAt, endsAt);
    readings.push(readValidNumber(number.number, value));
    remainder = remainder.replace(value, '\t');
  }
  // The search above skips a number that touches a Latin letter, as in "Bob13800138000".
  remainder = remainder.replace(DIGIT_SEQUENCE, (value) => {
    const phone = normalizePhone(value);
    readings.push(phone ? readValidNumber(phone, value) : { cause: 'invalid_phone', value });
    return '\t';
  });
  return { readings, remainder };
}
