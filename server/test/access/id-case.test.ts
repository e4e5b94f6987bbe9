import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseInput } from '../../src/http/validation.ts';

const ID = 'ABCDEF12-3456-4789-8ABC-DEF123456789';

test.each([
  ['an optional field', z.object({ id: z.uuid().optional() }), (id) => ({ id })],
  ['an array', z.object({ ids: z.array(z.uuid()).max(5) }), (id) => ({ ids: [id] })],
  ['a union', z.union([z.null(), z.object({ id: z.uuid() })]), (id) => ({ id })],
])('an id in %s is parsed to lower case', (_name, schema, buildInput) => {
  expect(parseInput(schema, buildInput(ID), 'body')).toEqual(buildInput(ID.toLowerCase()));
});

test('text that looks like a UUID keeps its case', () => {
  const input = { externalId: ID };

  expect(parseInput(z.object({ externalId: z.string() }), input, 'body')).toEqual(input);
});
