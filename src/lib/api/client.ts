import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/Services';
import type { paths } from '@/types/api';
import type { Schemas } from '@/types/models';

import { hasErrorCode, RequestError } from './RequestError';

export const REQUEST_TIMEOUT_MS = 10_000;
const IDEMPOTENT_METHODS = ['GET', 'PUT'];

/** Every call resolves with a 2xx response or rejects with a RequestError. */
export type ApiClient = Client<paths>;

export interface ApiClientOptions extends Pick<Services, 'apiUrl' | 'fetch'> {
  token?: string | null;
  onReachabilityChange?(isReachable: boolean): void;
  onUnauthorized?(error: RequestError): void;
}

interface ServerResponse {
  status: number;
  text: string;
}

/** A SyntaxError's message can quote the response body. */
function describeNetworkFailure(error: unknown): string {
  return error instanceof SyntaxError ? 'response body is not complete JSON' : String(error);
}

/** Sends one request. The timeout covers the response body too. */
async function sendRequest(
  fetch: Services['fetch'],
  url: string,
  init: RequestInit,
): Promise<ServerResponse> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const contentType = response.headers.get('Content-Type');
    // A captive portal or a proxy without a backend answers with HTML.
    if (response.status !== 204 && !contentType?.startsWith('application/json')) {
      throw new TypeError(`response has Content-Type "${contentType}", expected application/json`);
    }
    const text = await response.text();
    if (response.status !== 204) {
      // On Android, expo/fetch resolves with a truncated body when the connection drops.
      JSON.parse(text);
    }
    return { status: response.status, text };
  } catch (error) {
    throw controller.signal.aborted
      ? new RequestError('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`)
      : new RequestError('offline', describeNetworkFailure(error));
  } finally {
    clearTimeout(timeout);
  }
}

/** Repeats an idempotent request once after a dropped connection. After a timeout, the user retries. */
async function sendWithRetry(fetch: Services['fetch'], request: Request): Promise<ServerResponse> {
  const { url, method, headers } = request;
  const init = { method, headers, body: (await request.text()) || undefined };
  try {
    return await sendRequest(fetch, url, init);
  } catch (error) {
    if (hasErrorCode(error, 'offline') && IDEMPOTENT_METHODS.includes(method)) {
      return sendRequest(fetch, url, init);
    }
    throw error;
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function fetchOrThrow(request: Request): Promise<Response> {
    const { status, text } = await sendWithRetry(options.fetch, request).catch((error: unknown) => {
      options.onReachabilityChange?.(false);
      throw error;
    });
    options.onReachabilityChange?.(true);
    if (status < 400) {
      return new Response(text || null, { status });
    }

    const body: Schemas['ErrorResponse'] = JSON.parse(text);
    const error = new RequestError(
      body.error.code,
      body.error.message,
      body.error.retryAfterSeconds,
    );
    if (status === 401) {
      options.onUnauthorized?.(error);
    }
    throw error;
  }

  return createClient<paths>({
    baseUrl: options.apiUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: fetchOrThrow,
  });
}

/** Returns the response body of an API call: `await readData(api.GET('/me'))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new RequestError('internal_error', 'response has no body, expected JSON');
  }
  return data;
}
