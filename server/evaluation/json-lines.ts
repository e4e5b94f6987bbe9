import { readFileSync } from 'node:fs';
import type { z } from 'zod';

export function readJsonLines<Row>(url: URL, schema: z.ZodType<Row>): Row[] {
  return readFileSync(url, 'utf8')
    .trim()
    .split('\n')
    .map((line) => schema.parse(JSON.parse(line)));
}
