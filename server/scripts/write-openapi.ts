import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/routes.ts';

const document = buildOpenApiDocument(routes);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
