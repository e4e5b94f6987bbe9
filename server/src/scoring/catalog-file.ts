import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';

export const TextPair = z.tuple([z.string(), z.string()]).transform(([en, zh]) => ({ en, zh }));

/** Parses the YAML file at `relativePath` in the catalog directory. */
export function readCatalogFile(relativePath: string): unknown {
  return parse(readFileSync(new URL(`../../catalog/${relativePath}`, import.meta.url), 'utf8'));
}
