import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createErrorHandler, MAX_BODY_BYTES } from './http/errorHandler.ts';
import { createHttpError } from './http/errors.ts';
import { createRequestLog } from './http/requestLog.ts';
import { SERVER_MODULES } from './modules/index.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createRequestLog(dependencies));
  // Helmet's other headers protect HTML documents, and members pay for every byte.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(compression());
  app.use(express.json({ limit: MAX_BODY_BYTES }));

  for (const route of SERVER_MODULES.flatMap((module) => module.routes)) {
    app[route.method](route.path, async (request, response) => {
      response.locals.operationId = route.operationId;
      // The phone's HTTP cache is not encrypted.
      response.set('Cache-Control', 'no-store');
      const result = await route.execute(request, dependencies);
      if (route.response) {
        response.json(result);
      } else {
        response.status(204).end();
      }
    });
  }

  app.use((request) => {
    throw createHttpError('not_found', `no ${request.method} route matches this path`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
