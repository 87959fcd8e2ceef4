import { createServer, type Server } from 'node:http';

import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'operation' | 'status'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'HTTP request duration by OpenAPI operation and status code',
    labelNames: ['operation', 'status'],
    registers: [registry],
  });
  return { registry, requestDuration };
}

/** Prometheus metrics have a listener of their own, so the public proxy cannot expose them. */
export function createMetricsServer({ registry }: Metrics): Server {
  collectDefaultMetrics({ register: registry });
  return createServer(async (_request, response) => {
    response.setHeader('Content-Type', registry.contentType);
    response.end(await registry.metrics());
  });
}
