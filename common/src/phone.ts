import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

export const DEFAULT_COUNTRY: CountryCode = 'CN';

/** Returns the E.164 form of input, or null if it is not a valid number. */
export function normalizePhone(input: string, country = DEFAULT_COUNTRY): string | null {
  const phoneNumber = parsePhoneNumberFromString(input.normalize('NFKC'), country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
