import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { findWeakLines } from '../../src/modules/resumes/suggestion-rules.ts';
import { createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const createEntry = (changes = {}) => ({
  id: randomUUID(),
  title: 'Developer',
  organization: 'Acme',
  startMonth: '2020-01',
  endMonth: '2022-06',
  details: 'Cut checkout time by 40%',
  ...changes,
});

const createSections = (changes = {}) => ({
  summary: 'Backend developer.',
  experience: [createEntry()],
  education: [createEntry({ details: '' })],
  projects: [],
  skills: ['SQL'],
  ...changes,
});

const saveResume = (candidate, sections, baseVersion) =>
  request(candidate).put('/resume').send({ sections, baseVersion });

async function reviewResume(sections, options = {}) {
  const body = { sections, language: 'en', ...options };
  return getBody(
    request(await createCandidate())
      .post('/resume/review')
      .send(body),
  );
}

describe('saving', () => {
  test('a save repeated after a lost response succeeds', async () => {
    const candidate = await createCandidate();
    const sections = createSections();
    await saveResume(candidate, sections, 0);

    expect((await getBody(saveResume(candidate, sections, 0))).version).toBe(1);
  });

  test('an edit of an older version overwrites nothing', async () => {
    const candidate = await createCandidate();
    await saveResume(candidate, createSections({ summary: 'From the first phone' }), 0);

    const { status } = await saveResume(
      candidate,
      createSections({ summary: 'From the second' }),
      0,
    );

    const { sections } = await getBody(request(candidate).get('/resume'));
    expect([status, sections.summary]).toEqual([409, 'From the first phone']);
  });
});

describe('rules', () => {
  test('a complete, specific resume gets no suggestion', async () => {
    expect(await reviewResume(createSections())).toEqual({ source: 'rules', suggestions: [] });
  });

  test.each([
    ['- Responsible for 3 services', ['weak_verb']],
    ['1、主要负责５家门店', ['weak_verb']],
    ['Rebuilt the billing service in 2021', ['no_measurable_result']],
    ['1. 搭建了计费系统', ['no_measurable_result']],
    ['把差错率降低了三成', []],
    ['Halved the build time', []],
  ])('the line "%s" gets %j', async (line, types) => {
    const { suggestions } = await reviewResume(
      createSections({ experience: [createEntry({ details: line })] }),
    );

    expect(suggestions).toMatchObject(types.map((type) => ({ type, line })));
  });

  test.each([
    [
      { startMonth: '2022-01', endMonth: '2021-01' },
      'This ends before it starts. Check both dates.',
    ],
    [{ startMonth: '2999-01', endMonth: null }, 'This starts in the future. Check the start date.'],
    [{ startMonth: '0202-01' }, 'One of these years looks mistyped. Check both dates.'],
  ])('the dates %j are reported', async (dates, message) => {
    const { suggestions } = await reviewResume(
      createSections({ experience: [createEntry(dates)] }),
    );

    expect(suggestions).toMatchObject([{ type: 'impossible_dates', line: 'Developer', message }]);
  });

  test('a future graduation date is accepted', async () => {
    const sections = createSections({ education: [createEntry({ endMonth: '2999-06' })] });

    expect((await reviewResume(sections)).suggestions).toEqual([]);
  });

  test('a missing section is named in the requested language', async () => {
    const { suggestions } = await reviewResume(createSections({ skills: [] }), { language: 'zh' });

    expect(suggestions).toMatchObject([
      { section: 'skills', message: '列出招聘方会搜索的工具、证书和语言能力。' },
    ]);
  });

  test("a target position's term is not suggested once the resume has it", async () => {
    const listMissingTerms = async (skills) => {
      const { suggestions } = await reviewResume(createSections({ skills }), {
        positionId: getPositionId(),
      });
      return suggestions[0].message.split(': ')[1].split(', ');
    };
    const [firstTerm] = await listMissingTerms(['SQL']);

    expect(await listMissingTerms([firstTerm])).not.toContain(firstTerm);
  });

  test('every suggestion quotes a line of the resume', () => {
    const line = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.constant('  负责销售 '),
    );
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const details = ['Helped', ...lines].join('\r\n');
        for (const suggestion of findWeakLines('experience', createEntry({ details }), 'en')) {
          expect(details).toContain(suggestion.line);
        }
      }),
    );
  });
});

describe('with a language model', () => {
  async function startModel(status, reply) {
    const model = createServer((_request, response) => {
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ choices: [{ message: { content: JSON.stringify(reply) } }] }));
    }).listen(0, '127.0.0.1');
    await once(model, 'listening');
    server.dependencies.settings.languageModel = {
      url: `http://127.0.0.1:${model.address().port}/v1`,
    };
    onTestFinished(() => {
      server.dependencies.settings.languageModel = undefined;
      model.close();
    });
  }

  test('keeps only the suggestions about lines that exist', async () => {
    const suggestions = [1, 99].map((lineIndex) => ({ lineIndex, message: 'Say how.' }));
    await startModel(200, { suggestions });

    expect(await reviewResume(createSections())).toMatchObject({
      source: 'model',
      suggestions: [{ line: 'Cut checkout time by 40%', message: 'Say how.' }],
    });
  });

  test('the rules answer when the model fails', async () => {
    await startModel(500, {});

    expect((await reviewResume(createSections())).source).toBe('rules');
  });
});
