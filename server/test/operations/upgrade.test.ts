import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { connectClient } from '../../src/db/database.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
const ID = '00000000-0000-4000-8000-000000000001';
const ACTIVE_CONSENT_ID = '00000000-0000-4000-8000-000000000002';

/** Rows in the first released schema. The records of different tables share `ID`. */
const RELEASED_DATA = `
  insert into companies (id, name, industry, size) values ('${ID}', 'Harbor', 'internet', '1-19');
  insert into users (id, account_type, role, language) values ('${ID}', 'candidate', 'candidate', 'en');
  insert into positions (id, code, industry, title, aliases, competencies, key_terms)
    values ('${ID}', 'nurse', 'healthcare', '{}', '[]', '[]', '{}');
  insert into openings (id, company_id, position_id, title, city_code, language, question_count, invite_code)
    values ('${ID}', '${ID}', '${ID}', 'Nurse', 'beijing', 'en', 3, 'ABCDEFGH');
  insert into applications (opening_id, company_id, progress, started_at, completed_at, decision, updated_at)
    values ('${ID}', '${ID}', 'invited', null, null, null, now()),
      ('${ID}', '${ID}', 'started', now(), null, null, now()),
      ('${ID}', '${ID}', 'completed', now(), now(), 'rejected', now()),
      ('${ID}', '${ID}', 'completed', now(), now(), 'shortlisted', now());
  insert into interviews (id, candidate_id, position_id, language, question_count, status, started_at, expires_at)
    values ('${ID}', '${ID}', '${ID}', 'en', 3, 'done', now(), now());
  insert into reports (id, interview_id, candidate_id, position_id, competency_scores, answer_count,
      scored_count, typed_count, flagged_count, scorer_name, scorer_version)
    values ('${ID}', '${ID}', '${ID}', '${ID}', '[]', 3, 3, 0, 0, 'rubric', '1');
  insert into pool_consents (id, candidate_id, granted_at, revoked_at)
    values ('${ID}', '${ID}', now(), now()), ('${ACTIVE_CONSENT_ID}', '${ID}', now(), null);
  insert into downloads (company_id, candidate_id, report_id, snapshot)
    values ('${ID}', '${ID}', '${ID}', '{}');
  insert into courses (category, title, summary, cover, points, is_published, lesson_count,
      duration_seconds, search_terms)
    select 'resumes', '{}', '{}', '{}', 20, is_published, 4, '{}', '{}'
    from unnest(array[true, true, false]) as is_published;`;

let databaseUrl, client;
const selectRows = async (query) => (await client.query(query)).rows;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  client = await connectClient(databaseUrl);
  const [initial, ...later] = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8'));
  for (const script of [initial, RELEASED_DATA, ...later]) await client.query(script);
});

afterAll(async () => {
  await client.end();
  await dropDatabase(databaseUrl);
});

test('counts the applications that an opening already has', async () => {
  expect(await selectRows('select * from funnel_counts')).toMatchObject([
    { opening_id: ID, invited: 4, started: 3, completed: 2, shortlisted: 1 },
  ]);
});

test('counts the courses that are already published', async () => {
  expect(await selectRows('select * from course_counts')).toMatchObject([
    { category: 'resumes', course_count: 2, lesson_count: 8 },
  ]);
});

test('links a download that has video access to the active consent', async () => {
  expect(await selectRows('select report_id, consent_id from downloads')).toEqual([
    { report_id: ID, consent_id: ACTIVE_CONSENT_ID },
  ]);
});
