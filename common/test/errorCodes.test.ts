import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sharedTranslations } from '../src/i18n/sharedTranslations';

const SERVER_SOURCE_URL = new URL('../../server/src/', import.meta.url);
/** Captures the `code` argument of an HttpError or of a subclass. */
const THROWN_CODE =
  /new (?:(?:BadRequest|Forbidden|Conflict|RateLimit)Error\(|(?:Http|NotFound)Error\([^,()]+,)\s*'(\w+)'/g;

/** A client handles these itself, or only a faulty one gets them, so the general message is right. */
const UNTRANSLATED_CODES = [
  'answer_already_recorded',
  'conflict',
  'id_taken',
  'internal_error',
  'invalid_range',
  'invalid_signature',
  'invalid_thumbnail',
  'take_mismatch',
  'upload_checksum_mismatch',
  'upload_offset_mismatch',
  'upload_size_mismatch',
];

function listThrownCodes() {
  const codes = readdirSync(SERVER_SOURCE_URL, { recursive: true })
    .filter((filePath) => filePath.endsWith('.ts'))
    .map((filePath) => readFileSync(new URL(filePath, SERVER_SOURCE_URL), 'utf8'))
    .flatMap((source) => [...source.matchAll(THROWN_CODE)].map(([, code]) => code));
  return [...new Set(codes)].sort();
}

test('every error code that a user can meet has a translation', () => {
  const missingCodes = listThrownCodes().filter((code) => !(code in sharedTranslations.errors.en));

  expect(missingCodes).toEqual(UNTRANSLATED_CODES);
});
