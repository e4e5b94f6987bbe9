import { promisify } from 'node:util';
import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { ACCESS_RULES } from './access.ts';
import type { Route } from './route.ts';
import { parseInput } from './validation.ts';

const MAX_JSON_BYTES = 2 ** 20;

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

function createHandler(dependencies: Dependencies, { contract, handler }: Route): RequestHandler {
  const responseSchema = contract.response && z.compile(contract.response);
  return async (request, response) => {
    response.locals.operationId = contract.operationId;
    const user = await ACCESS_RULES[contract.access](dependencies, request);
    if (contract.body) await readJsonBody(request, response);

    const result = await handler({
      dependencies,
      user,
      params: contract.params && parseInput(contract.params, request.params, 'params'),
      query: contract.query && parseInput(contract.query, request.query, 'query'),
      body: contract.body && parseInput(contract.body, request.body, 'body'),
      request,
      response,
    });

    if (responseSchema) response.json(responseSchema.parse(result));
    else if (!contract.responseContentType) response.status(204).end();
  };
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) router[route.method](route.path, createHandler(dependencies, route));
  return router;
}
