import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { ModelEnvironment, parseEnvironment } from '../src/config.ts';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const DevEnvironment = ModelEnvironment.extend({
  DATABASE_URL: z.url().default('postgres://postgres@127.0.0.1:5432/spotlit_dev'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z.url().optional(),
  STORAGE_DIRECTORY: z.string().default(fileURLToPath(new URL('../data', import.meta.url))),
});

/** Reads server/.env if it exists. A variable that is already set wins. */
export function readDevEnvironment(): z.infer<typeof DevEnvironment> {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return parseEnvironment(DevEnvironment, process.env);
}
