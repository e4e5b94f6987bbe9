import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { ChangeTopic } from '../realtime/changes.ts';
import type { Access, PrincipalByAccess } from './access.ts';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Contract {
  operationId: string;
  summary?: string;
  access: Access;
  /** A `change` event with one of these topics makes clients refetch this operation. */
  topics?: ChangeTopic[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`: the handler reads the request itself, for example with `readBody`. */
  requestContentType?: string;
  /** The result is parsed with this schema, so undeclared fields never leave the server. */
  response?: z.ZodType;
  /** In place of `response`: the handler writes the response itself. With neither, it is a 204. */
  responseContentType?: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<RouteContract extends Contract> {
  dependencies: Dependencies;
  user: PrincipalByAccess[RouteContract['access']];
  params: Parsed<RouteContract['params']>;
  query: Parsed<RouteContract['query']>;
  body: Parsed<RouteContract['body']>;
  request: Request;
  response: Response;
}

type RouteResult<RouteContract extends Contract> = RouteContract['response'] extends z.ZodType
  ? z.input<RouteContract['response']>
  : unknown;

type Handler<RouteContract extends Contract> = (
  input: RouteInput<RouteContract>,
) => Promise<RouteResult<RouteContract>> | RouteResult<RouteContract>;

export interface Route {
  method: Method;
  path: string;
  contract: Contract;
  handler: (input: Record<keyof RouteInput<Contract>, unknown>) => unknown;
}

function createRouteFactory(method: Method) {
  return <const RouteContract extends Contract>(
    path: string,
    contract: RouteContract,
    handler: Handler<NoInfer<RouteContract>>,
  ): Route => ({ method, path, contract, handler: handler as Route['handler'] });
}

/** One declaration gives a route its access check, validation, handler types and OpenAPI entry. */
export const api = {
  get: createRouteFactory('get'),
  post: createRouteFactory('post'),
  put: createRouteFactory('put'),
  patch: createRouteFactory('patch'),
  delete: createRouteFactory('delete'),
};
