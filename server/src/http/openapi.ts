import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { Change } from '../realtime/changes.ts';
import type { Access } from './access.ts';
import { ErrorResponse } from './errors.ts';
import type { Contract, Route } from './route.ts';
import { SignedQuery } from './signed-path.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

function describeSecurity(access: Access): RouteConfig['security'] {
  if (access === 'public' || access === 'signed') return [];
  return access === 'partner' ? [{ partnerCredential: [] }] : [{ sessionToken: [] }];
}

function describeRequest(contract: Contract): RouteConfig['request'] {
  const { params, body, requestContentType } = contract;
  const query =
    contract.access === 'signed' ? SignedQuery.extend(contract.query?.shape ?? {}) : contract.query;
  const content = body
    ? { 'application/json': { schema: body } }
    : requestContentType && { [requestContentType]: { schema: BINARY_SCHEMA } };
  return { params, query, body: content ? { required: true, content } : undefined };
}

function describeSuccess({ response, responseContentType }: Contract): RouteConfig['responses'] {
  const content = response
    ? { 'application/json': { schema: response } }
    : responseContentType && { [responseContentType]: { schema: BINARY_SCHEMA } };
  return content ? { 200: { description: 'Success', content } } : { 204: { description: 'Done' } };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'partnerCredential', {
    type: 'http',
    scheme: 'basic',
  });
  for (const { method, path, contract } of routes) {
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      operationId: contract.operationId,
      summary: contract.summary,
      tags: contract.topics,
      'x-access': contract.access,
      security: describeSecurity(contract.access),
      request: describeRequest(contract),
      responses: {
        ...describeSuccess(contract),
        default: {
          description: 'Error',
          content: { 'application/json': { schema: ErrorResponse } },
        },
      },
    });
  }
  const generator = new OpenApiGeneratorV31([
    ...registry.definitions,
    { type: 'schema', schema: Change },
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Spotlit API', version: '1.1.0' },
  });
}
