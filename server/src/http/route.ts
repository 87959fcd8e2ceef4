import type { Request } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { authenticateToken, type Caller } from '../modules/auth/sessions.ts';
import type { Role } from '../shared/profile.ts';
import { createHttpError } from './errors.ts';

/** One declaration validates, types and documents a route. */
interface RouteSpec<Params, Query, Body, Result> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/bookings/:id`. */
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Omitted when the route answers 204. */
  response?: z.ZodType<Result>;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

export interface Route extends RouteSpec<unknown, unknown, unknown, unknown> {
  isPublic: boolean;
  execute(request: Request, dependencies: Dependencies): Promise<unknown>;
}

type Handler<Input, Result> = (
  input: Input,
  dependencies: Dependencies,
) => Promise<NoInfer<Result>>;

const UNCHECKED_SCHEMA = z.any();

function parseRequestPart<T>(value: unknown, schema: z.ZodType<T> = UNCHECKED_SCHEMA): T {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw createHttpError('invalid_request', `${field}: ${issue?.message}`, { field });
}

function parseInput<Params, Query, Body>(
  request: Request,
  spec: RouteSpec<Params, Query, Body, unknown>,
): RouteInput<Params, Query, Body> {
  return {
    params: parseRequestPart(request.params, spec.params),
    query: parseRequestPart(request.query, spec.query),
    body: parseRequestPart(request.body, spec.body),
  };
}

/** Defines a route that needs a bearer token and, when `role` is given, that role. */
export function defineRoute<Params, Query, Body, Result = void>(
  spec: RouteSpec<Params, Query, Body, Result> & {
    role?: Role;
    handle: Handler<RouteInput<Params, Query, Body> & { caller: Caller }, Result>;
  },
): Route {
  return {
    ...spec,
    isPublic: false,
    async execute(request, dependencies) {
      const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      if (!token) {
        throw createHttpError('unauthorized', 'Authorization header has no bearer token');
      }
      const caller = await authenticateToken(dependencies, token);
      if (spec.role && caller.role !== spec.role) {
        throw createHttpError(
          'forbidden',
          `caller has role "${caller.role}", expected "${spec.role}"`,
        );
      }
      return spec.handle({ ...parseInput(request, spec), caller }, dependencies);
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  spec: RouteSpec<Params, Query, Body, Result> & {
    handle: Handler<RouteInput<Params, Query, Body> & { ipAddress: string }, Result>;
  },
): Route {
  return {
    ...spec,
    isPublic: true,
    execute: async (request, dependencies) =>
      spec.handle({ ...parseInput(request, spec), ipAddress: request.ip ?? '' }, dependencies),
  };
}
