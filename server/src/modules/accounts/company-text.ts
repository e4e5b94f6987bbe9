import type { LocalizedText } from '../../domain/language.ts';

export interface NamedCompany {
  name: string;
  isVerified: boolean;
}

const PHONE_NUMBER = /\p{Nd}(?:[\s().-]*\p{Nd}){6,}/gu;
const HOST_NAME_DOT = /(?<=[\p{L}\p{N}])[.．](?=[\p{L}\p{N}])/gu;

/** Anyone can register a company, so its text carries no link or number into an SMS until verified. */
export function formatCompanyText({ isVerified }: NamedCompany, text: string): string {
  if (isVerified) return text;
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(PHONE_NUMBER, '…')
    .replace(HOST_NAME_DOT, ' ')
    .replace(/\s+/g, ' ');
}

export function formatCompanyName(company: NamedCompany): LocalizedText {
  const name = formatCompanyText(company, company.name);
  return company.isVerified
    ? { en: name, zh: name }
    : { en: `${name} (unverified company)`, zh: `${name}（未认证企业）` };
}
