import * as api from '@spotlit/common/api';
import { createClient, type Client } from '@spotlit/common/api/generated/client/index';
import { randomInt } from 'node:crypto';

import { API_URL } from './environment';

export interface Account {
  phone: string;
  token: string;
  user: api.User;
  /** Pass to a generated operation to call it as this account: `api.getMe({ client })`. */
  client: Client;
}

interface AccountOptions {
  phone?: string;
  /** null leaves Profile unfinished. */
  displayName?: string | null;
  language?: api.Language;
}

const CREDIT_CODE_ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const CREDIT_CODE_WEIGHTS = [1, 3, 9, 27, 19, 26, 16, 17, 20, 29, 25, 13, 8, 24, 10, 30, 28];

const createApiClient = (token?: string) =>
  createClient({ baseURL: API_URL, auth: token, throwOnError: true });

export function createPhoneNumber(): string {
  return `+86139${randomInt(10_000_000, 100_000_000)}`;
}

export function createCreditCode(): string {
  const digits = `91310000${randomInt(100_000_000, 1_000_000_000)}`;
  const sum = CREDIT_CODE_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return digits + CREDIT_CODE_ALPHABET[(31 - (sum % 31)) % 31];
}

/** Calls a route under /dev of the test server: POST with a body, and otherwise GET. */
export async function callDevRoute<Result = unknown>(path: string, body?: object): Promise<Result> {
  const response = await fetch(`${API_URL}/dev${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`/dev${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export function listSmsMessages(phone: string): Promise<{ text: string }[]> {
  return callDevRoute(`/sms-messages?phone=${encodeURIComponent(phone)}`);
}

export async function getSignInCode(phone: string): Promise<string> {
  const [message] = await listSmsMessages(phone);
  const code = message?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`the latest message to ${phone} holds no code`);
  return code;
}

/** Loads the account of a token, such as one that a fixture route returned. */
export async function loadAccount(token: string): Promise<Account> {
  const client = createApiClient(token);
  const { data: user } = await api.getMe({ client });
  return { phone: user.phone ?? '', token, user, client };
}

export async function signInThroughApi(
  role: api.AccountType,
  { phone = createPhoneNumber(), displayName, language = 'en' }: AccountOptions = {},
): Promise<Account> {
  const client = createApiClient();
  await api.requestCode({ client, body: { phone, language } });
  const code = await getSignInCode(phone);
  const { data } = await api.verifyCode({ client, body: { phone, code, role, language } });
  if (displayName)
    await api.updateMe({ client: createApiClient(data.token), body: { displayName } });
  return loadAccount(data.token);
}

export function createCandidate(options: AccountOptions = {}): Promise<Account> {
  const displayName = options.language === 'zh' ? '林悦' : 'Lin Yue';
  return signInThroughApi('candidate', { displayName, ...options });
}

/** Creates a company and returns its admin. */
export async function createEmployer(
  options: AccountOptions & { companyName?: string } = {},
): Promise<Account> {
  const isChinese = options.language === 'zh';
  const displayName = isChinese ? '陈伟' : 'Chen Wei';
  const { client, token } = await signInThroughApi('employer', { displayName, ...options });
  await api.createCompany({
    client,
    body: {
      name: options.companyName ?? (isChinese ? '远帆科技' : 'Farsail Technology'),
      industry: 'internet',
      size: '100-499',
      creditCode: createCreditCode(),
    },
  });
  return loadAccount(token);
}
