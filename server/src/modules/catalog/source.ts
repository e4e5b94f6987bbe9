import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { LocalizedText } from '../../domain/language.ts';
import { FamilyFile } from './family-file.ts';

const CATALOG_DIRECTORY = new URL('../../../catalog/', import.meta.url);

export const TOPIC_KINDS = ['task', 'problem', 'tool'] as const;

const PatternText = z.string().includes('{topic}');
const PatternsFile = z.record(
  z.enum(TOPIC_KINDS),
  z.array(z.strictObject({ competency: Competency, en: PatternText, zh: PatternText })),
);
const BehaviouralFile = z.record(Competency, z.array(LocalizedText));

export interface CatalogSource {
  families: FamilyFile[];
  patterns: z.infer<typeof PatternsFile>;
  behaviouralQuestions: z.infer<typeof BehaviouralFile>;
}

function readText(relativePath: string): string {
  return readFileSync(new URL(relativePath, CATALOG_DIRECTORY), 'utf8');
}

/** Reads a YAML file under catalog/. An error names the file and the field. */
export function readCatalogFile<Schema extends z.ZodType>(
  relativePath: string,
  schema: Schema,
): z.output<Schema> {
  try {
    return schema.parse(parse(readText(relativePath)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`catalog/${relativePath}: ${reason}`, { cause: error });
  }
}

/** Returns paths relative to catalog/, sorted. */
export function listCatalogFiles(directoryName: string): string[] {
  return readdirSync(new URL(directoryName, CATALOG_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .map((fileName) => `${directoryName}/${fileName}`);
}

export function hashCatalogFiles(relativePaths: string[]): string {
  return hash('sha256', relativePaths.map(readText).join('\n'));
}

export function readCatalogSource(familyPaths = listCatalogFiles('families')): CatalogSource {
  return {
    families: familyPaths.map((familyPath) => readCatalogFile(familyPath, FamilyFile)),
    patterns: readCatalogFile('patterns.yaml', PatternsFile),
    behaviouralQuestions: readCatalogFile('behavioural.yaml', BehaviouralFile),
  };
}
