import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { parseInput } from './parse-input.ts';

/** Who may call a route, and how a request becomes the context of its operation. */
export interface Access<Context> {
  /** The name of an OpenAPI security scheme; absent for a public route. */
  securityScheme?: string;
  roles?: readonly string[];
  authorize: (request: Request, dependencies: Dependencies) => Context | Promise<Context>;
  /** Run after authorization, before the response is sent. */
  onSuccess?(context: Context): Promise<void>;
  onFailure?(context: Context, request: Request, error: unknown): Promise<void>;
}

export interface Exchange {
  request: Request;
  response: Response;
  dependencies: Dependencies;
}

export interface BodyFormat {
  contentType: string;
  readBody: (exchange: Exchange) => Promise<unknown>;
}

/** What a route declares about itself, for validation and for the OpenAPI document alike. */
interface RouteContract<Context, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: Access<Context>;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  body?: z.ZodType<Body>;
  /** JSON unless given. */
  bodyFormat?: BodyFormat;
  /** The JSON result. Fields that it does not name are removed before sending. */
  response?: z.ZodType<Result>;
  /** Given instead of `response` by a route whose handler sends a file or a stream itself. */
  responseContentType?: string;
  /** 200 unless given. */
  status?: 201 | 202 | 204;
}

interface RouteDefinition<Context, Params, Query, Body, Result> extends RouteContract<
  Context,
  Params,
  Query,
  Body,
  Result
> {
  handle: (
    input: Exchange & { context: Context; params: Params; query: Query; body: Body },
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

export interface Route extends RouteContract<unknown, unknown, unknown, unknown, unknown> {
  serve: (exchange: Exchange) => Promise<void>;
}

// A body with another Content-Type is parsed too. Ignoring it would drop its optional fields silently.
const parseJsonBody = promisify<Request, Response>(
  express.json({ limit: '1mb', type: () => true }),
);

const jsonFormat: BodyFormat = {
  contentType: 'application/json',
  readBody: async ({ request, response }) => {
    await parseJsonBody(request, response);
    return (request.body as unknown) ?? {};
  },
};

export function defineRoute<Context, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Context, Params, Query, Body, Result>,
): Route {
  const { handle, bodyFormat = jsonFormat, ...contract } = definition;

  async function serve(exchange: Exchange): Promise<void> {
    // Authorization comes first, so that the body of a rejected request is never read.
    const context = await contract.access.authorize(exchange.request, exchange.dependencies);
    try {
      await serveAuthorized(exchange, context);
    } catch (error) {
      await contract.access.onFailure?.(context, exchange.request, error);
      throw error;
    }
  }

  async function serveAuthorized(exchange: Exchange, context: Context): Promise<void> {
    const { request, response } = exchange;
    const params = parseDeclaredInput(contract.params, request.params, 'params');
    const query = parseDeclaredInput(contract.query, request.query, 'query');
    const rawBody = contract.body && (await bodyFormat.readBody(exchange));
    const body = parseDeclaredInput(contract.body, rawBody, 'body');

    response.status(contract.status ?? 200).set('Cache-Control', 'no-store');
    const result = await handle({ ...exchange, context, params, query, body });
    await contract.access.onSuccess?.(context);
    if (contract.response) response.json(contract.response.parse(result));
    else if (!contract.responseContentType) response.end();
  }

  return { ...contract, bodyFormat, serve };
}

const undeclaredInputSchema = z.any();

function parseDeclaredInput<Output>(
  schema: z.ZodType<Output> | undefined,
  value: unknown,
  inputName: string,
): Output {
  // Without a schema `Output` is inferred as unknown, so a handler cannot use the value.
  return parseInput<Output>(schema ?? undeclaredInputSchema, value, inputName);
}
