import type * as sdk from '@spotlit/common/api';
import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import openApi from '../../../server/openapi.json';

type OperationId = keyof typeof sdk;
type ResponseBody<Id extends OperationId> =
  Extract<Awaited<ReturnType<(typeof sdk)[Id]>>, { status: number }> extends { data: infer Data }
    ? Exclude<Data, undefined>
    : never;

export interface RecordedRequest {
  path: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

type Responder<Body> = (request: RecordedRequest) => Body | Promise<Body>;

/** Throw from a responder to answer with an error. */
export class StubError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details?: object,
  ) {
    super(code);
  }
}

const responders = new Map<string, Responder<unknown>>();
const requestLog: { operationId: string; request: RecordedRequest }[] = [];

const paths: Record<string, Record<string, { operationId: string }>> = openApi.paths;
const operations = Object.entries(paths)
  .flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({
      operationId,
      method,
      parameterCount: template.split('{').length,
      pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  )
  .sort((first, second) => first.parameterCount - second.parameterCount);

/** Answers an operation from now on. An operation without a stub answers 404. */
export function stubApi<Id extends OperationId>(
  operationId: Id,
  response: ResponseBody<Id> | Responder<ResponseBody<Id>>,
): void {
  const responder = typeof response === 'function' ? response : () => response;
  responders.set(operationId, responder as Responder<unknown>);
}

export function stubApiError(
  operationId: OperationId,
  status: number,
  code: string,
  details?: object,
): void {
  responders.set(operationId, () => {
    throw new StubError(status, code, details);
  });
}

/** Leaves an operation's requests unanswered. */
export function stubApiPending(operationId: OperationId): void {
  responders.set(operationId, () => new Promise(() => undefined));
}

export function hasStub(operationId: OperationId): boolean {
  return responders.has(operationId);
}

export function getRequests(operationId: OperationId): RecordedRequest[] {
  return requestLog
    .filter((entry) => entry.operationId === operationId)
    .map((entry) => entry.request);
}

async function getResponseBody(config: InternalAxiosRequestConfig): Promise<unknown> {
  const url = new URL(config.url ?? '', 'http://api.test');
  const operation = operations.find(
    ({ method, pattern }) => method === config.method && pattern.test(url.pathname),
  );
  if (!operation) throw new Error(`openapi.json has no ${config.method} ${url.pathname}`);

  const request = {
    path: { ...operation.pattern.exec(url.pathname)?.groups },
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  requestLog.push({ operationId: operation.operationId, request });

  const responder = responders.get(operation.operationId);
  if (!responder) throw new StubError(404, 'not_found');
  return responder(request);
}

axios.defaults.adapter = async (config) => {
  let cancelRequest: () => void = () => undefined;
  const cancellation = new Promise((_resolve, reject) => {
    cancelRequest = () => reject(new CanceledError());
  });
  config.signal?.addEventListener?.('abort', cancelRequest);
  const response = { status: 200, statusText: '', headers: {}, config };
  try {
    return { ...response, data: await Promise.race([getResponseBody(config), cancellation]) };
  } catch (error) {
    if (!(error instanceof StubError)) throw error;
    const { status, code, details } = error;
    const data = { code, message: code, details };
    throw new AxiosError(code, undefined, config, undefined, { ...response, status, data });
  } finally {
    config.signal?.removeEventListener?.('abort', cancelRequest);
  }
};

afterEach(() => {
  responders.clear();
  requestLog.length = 0;
});
