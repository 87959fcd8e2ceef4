import { definePublicRoute } from '../../http/route.ts';
import { listContent } from './listContent.ts';
import { contentPageSchema, contentQuerySchema } from './schemas.ts';

export const listContentRoute = definePublicRoute({
  operationId: 'listContent',
  method: 'get',
  path: '/content',
  summary: 'List the content of a country and language that changed since a cursor',
  query: contentQuerySchema,
  response: contentPageSchema,
  handle: ({ query }, dependencies) => listContent(dependencies, query),
});
