import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { OPEN, type Api } from './api';

/** Describes every route registered after it, from the schemas that validate them. */
export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fundbook API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
      servers: [{ url: api.prefix }],
    },
    transform(route) {
      const described = jsonSchemaTransform(route);
      if (route.route.config?.open) described.schema = { ...described.schema, security: [] };
      return described;
    },
  });
  await api.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Fundbook API' } });
  api.get('/openapi.json', { config: OPEN, schema: { hide: true } }, () => api.swagger());
}
