import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Parses the YAML file at `relativePath` in the catalog directory. */
export function readCatalogFile(relativePath: string): unknown {
  return parse(readFileSync(new URL(`../../catalog/${relativePath}`, import.meta.url), 'utf8'));
}
