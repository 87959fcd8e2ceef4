import type { Services } from '@/services/Services';
import type { paths } from '@/types/api';
import type { Schemas } from '@/types/models';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Body> = { content: { 'application/json': Body } };
type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;
type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

export interface FakeRequest<Body> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string;
}

/** Thrown by a handler to answer with the API's error format. */
export class FakeHttpError extends Error {
  readonly status: number;
  readonly code: Schemas['ErrorCode'];
  readonly retryAfterSeconds?: number;

  constructor(status: number, code: Schemas['ErrorCode'], retryAfterSeconds?: number) {
    super(code);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export interface FakeRouter extends Pick<Services, 'apiUrl' | 'fetch'> {
  requests: FakeRequest<unknown>[];
  /** Sets or replaces the handler of one route of the OpenAPI file. */
  setHandler<Path extends keyof paths, RouteMethod extends Method>(
    method: RouteMethod,
    path: Path,
    handleRequest: (
      request: FakeRequest<RequestBody<paths[Path][RouteMethod]>>,
    ) => ResponseBody<paths[Path][RouteMethod]> | Promise<ResponseBody<paths[Path][RouteMethod]>>,
  ): void;
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createFakeRouter(): FakeRouter {
  const routes: {
    method: Method;
    pattern: RegExp;
    handleRequest(request: FakeRequest<unknown>): unknown;
  }[] = [];
  const requests: FakeRequest<unknown>[] = [];

  async function dispatchRequest(url: URL, init: RequestInit): Promise<unknown> {
    const method = init.method?.toLowerCase() ?? 'get';
    const route = routes.findLast(
      (candidate) => candidate.method === method && candidate.pattern.test(url.pathname),
    );
    const request = {
      method,
      path: url.pathname,
      params: { ...route?.pattern.exec(url.pathname)?.groups },
      query: Object.fromEntries(url.searchParams),
      body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
      token: new Headers(init.headers).get('Authorization')?.replace('Bearer ', '') ?? '',
    };
    requests.push(request);
    if (!route) {
      throw new FakeHttpError(404, 'not_found');
    }
    return route.handleRequest(request);
  }

  return {
    apiUrl: 'https://api.karite.test',
    requests,
    setHandler(method, path, handleRequest) {
      routes.push({
        method,
        pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
        handleRequest,
      });
    },
    async fetch(url, init) {
      try {
        const body = await dispatchRequest(new URL(url), init);
        return body === undefined
          ? new Response(null, { status: 204 })
          : createJsonResponse(200, body);
      } catch (error) {
        if (!(error instanceof FakeHttpError)) {
          throw error;
        }
        const { status, code, message, retryAfterSeconds } = error;
        return createJsonResponse(status, { error: { code, message, retryAfterSeconds } });
      }
    },
  };
}
