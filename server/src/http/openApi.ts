import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import type { ServerModule } from '../modules/serverModule.ts';
import { COMMON_ERROR_STATUSES } from './errors.ts';
import type { Route } from './route.ts';

function createErrorSchema(modules: ServerModule[]): z.ZodType {
  const statuses = [
    COMMON_ERROR_STATUSES,
    ...modules.map((module) => module.errorStatuses ?? {}),
  ].flatMap((statusByCode) => Object.entries(statusByCode));
  const codeSchema = z.enum(statuses.map(([code]) => code)).meta({
    id: 'ErrorCode',
    description: statuses.map(([code, status]) => `- ${code}: HTTP ${status}`).join('\n'),
  });
  return z
    .object({
      error: z.object({
        code: codeSchema,
        message: z.string(),
        field: z.string().optional(),
        retryAfterSeconds: z.number().optional(),
      }),
    })
    .meta({ id: 'ErrorResponse' });
}

function describeOperation(route: Route, errorSchema: z.ZodType): ZodOpenApiOperationObject {
  const { operationId, summary, params, query, body, response } = route;
  return {
    operationId,
    summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(params instanceof z.ZodObject && { path: params }),
      ...(query instanceof z.ZodObject && { query }),
    },
    requestBody: body && { required: true, content: { 'application/json': { schema: body } } },
    responses: {
      [response ? 200 : 204]: {
        description: 'Success',
        content: response && { 'application/json': { schema: response } },
      },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(modules: ServerModule[]): ReturnType<typeof createDocument> {
  const errorSchema = createErrorSchema(modules);
  const paths: ZodOpenApiPathsObject = {};
  for (const route of modules.flatMap((module) => module.routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route, errorSchema) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Karité API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        modules.flatMap((module) => Object.entries(module.componentSchemas ?? {})),
      ),
    },
  });
}
