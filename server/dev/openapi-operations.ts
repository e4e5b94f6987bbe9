import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Access } from '../src/http/access.ts';
import type { Method } from '../src/http/route.ts';

interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  minimum?: number;
  minItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
}

interface OperationObject {
  operationId: string;
  'x-access': Access;
  parameters?: { name: string; in: 'path' | 'query'; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Operation extends OperationObject {
  method: Method;
  path: string;
}

/** Values for the parameters and fields with these names, such as the ids of existing records. */
export type KnownValues = Record<string, unknown>;

export interface ExampleRequest {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

const document = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8')) as {
  paths: Record<string, Record<Method, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
};

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method: method as Method,
    path,
  })),
);

const STRING_EXAMPLES = ['example', '0'.repeat(64), '2020-01', 'text/plain', '1'];

function buildString({ format, pattern }: JsonSchema): string {
  if (format === 'uuid') return randomUUID();
  if (format === 'date-time') return '2099-01-01T00:00:00.000Z';
  return STRING_EXAMPLES.find((text) => new RegExp(pattern ?? '').test(text)) ?? 'example';
}

function buildValue(schema: JsonSchema, name: string, knownValues: KnownValues): unknown {
  if (name in knownValues) return knownValues[name];
  const nested = schema.$ref
    ? document.components.schemas[schema.$ref.replace('#/components/schemas/', '')]
    : (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0];
  if (nested) return buildValue(nested, name, knownValues);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum?.[0];

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, field]) => [
          key,
          buildValue(field, key, knownValues),
        ]),
      );
    case 'array':
      return Array.from({ length: Math.max(1, schema.minItems ?? 0) }, () =>
        buildValue(schema.items ?? {}, '', knownValues),
      );
    case 'integer':
    case 'number':
      return Math.max(0, schema.minimum ?? 0);
    case 'boolean':
      return true;
    default:
      return buildString(schema);
  }
}

/** Builds a request that matches the operation's schemas. It has no optional query parameter. */
export function buildExampleRequest(
  operation: Operation,
  knownValues: KnownValues,
): ExampleRequest {
  const buildParameters = (location: string): Record<string, unknown> =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter((parameter) => parameter.in === location && parameter.required)
        .map(({ name, schema }) => [name, buildValue(schema, name, knownValues)]),
    );
  const { requestBody } = operation;
  const jsonSchema = requestBody?.content['application/json']?.schema;
  return {
    params: buildParameters('path'),
    query: buildParameters('query'),
    body: jsonSchema
      ? buildValue(jsonSchema, '', knownValues)
      : requestBody && Buffer.from('example'),
  };
}

export function buildRequestPath({ path }: Operation, { params, query }: ExampleRequest): string {
  const pathname = path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, String(value)]),
  );
  return search.size > 0 ? `${pathname}?${search}` : pathname;
}
