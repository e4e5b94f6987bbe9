import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { BadRequestError } from '../../http/errors.ts';

export const DEFAULT_REGION = 'CN';

/** Returns the E.164 form of a typed or pasted number, or undefined if it is not valid. */
export function normalizePhone(input: string): string | undefined {
  // Contacts apps add directional marks (category Cf) and non-breaking spaces and hyphens.
  const text = input.normalize('NFKC').replace(/[\p{Cf}\s]/gu, '');
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

export function parsePhone(input: string): string {
  const phone = normalizePhone(input);
  if (phone === undefined) throw new BadRequestError('invalid_phone', 'phone is not valid');
  return phone;
}

/** `phone` is in E.164 format. */
export function isInDefaultRegion(phone: string): boolean {
  return phone.startsWith(`+${getCountryCallingCode(DEFAULT_REGION)}`);
}
