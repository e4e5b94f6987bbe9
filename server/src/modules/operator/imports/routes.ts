import { z } from 'zod';
import { Language } from '../../../domain/language.ts';
import { readBody } from '../../../http/request-body.ts';
import { api, type Route } from '../../../http/route.ts';
import { MAX_IMPORT_BYTES } from '../../../imports/read-table.ts';
import { UploadQuery } from '../../files/schemas.ts';
import { ImportKind, ImportSummary } from './schemas.ts';
import { buildTemplate, previewImport, runImport } from './service.ts';

const ImportParams = z.object({ kind: ImportKind });

export const importRoutes: Route[] = [
  api.get(
    '/operator/imports/:kind/template',
    {
      operationId: 'getImportTemplate',
      access: 'operator',
      params: ImportParams,
      query: z.object({ language: Language }),
      responseContentType: 'text/csv',
    },
    ({ params, query, response }) => {
      response.attachment(`${params.kind}.csv`).send(buildTemplate(params.kind, query.language));
    },
  ),
  api.post(
    '/operator/imports/:kind/preview',
    {
      operationId: 'previewImport',
      summary: 'Checks a CSV or xlsx file and stores nothing',
      access: 'operator',
      params: ImportParams,
      requestContentType: 'application/octet-stream',
      response: ImportSummary,
    },
    async ({ dependencies, params, request }) =>
      previewImport(dependencies, params.kind, await readBody(request, MAX_IMPORT_BYTES)),
  ),
  api.post(
    '/operator/imports/:kind',
    {
      operationId: 'runImport',
      summary: 'Stores every row of a CSV or xlsx file, or none',
      access: 'operator',
      params: ImportParams,
      query: UploadQuery.pick({ name: true }),
      requestContentType: 'application/octet-stream',
      response: ImportSummary,
    },
    async ({ dependencies, user, params, query, request }) => {
      const bytes = await readBody(request, MAX_IMPORT_BYTES);
      return runImport(dependencies, user.id, params.kind, { name: query.name, bytes });
    },
  ),
];
