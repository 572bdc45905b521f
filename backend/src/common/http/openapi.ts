import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorBodySchema } from '@fundbook/shared';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { OPEN, type Api } from './api';

const FILE = z.string().meta({ format: 'binary' });

const toJsonSchemas = createJsonSchemaTransform({
  zodToJsonConfig: {
    override({ zodSchema, jsonSchema }) {
      // This is how the generator knows a reply with no body.
      if (zodSchema instanceof z.ZodUndefined) jsonSchema.type = 'null';
      // A list that is measured before its items are read, as line items are, would have no item type.
      if (
        jsonSchema.type === 'array' &&
        zodSchema instanceof z.ZodPipe &&
        zodSchema.out instanceof z.ZodArray
      ) {
        jsonSchema.items = z.toJSONSchema(zodSchema.out.element, { io: 'input' });
      }
    },
  },
});

/** Files pass through no validator, so their routes only name a media type. This gives them their shape. */
const describeRoute: SwaggerTransform = (route) => {
  const { consumes, produces, response } = route.schema ?? {};
  const schema = {
    ...route.schema,
    ...(consumes?.includes('multipart/form-data') && { body: z.object({ file: FILE }) }),
    ...(produces &&
      !response && {
        response: {
          200: {
            description: 'The file',
            content: Object.fromEntries(produces.map((type) => [type, { schema: FILE }])),
          },
          '4xx': { description: 'Refused', content: { 'application/json': { schema: errorBodySchema } } },
        },
      }),
    ...(route.route.config?.open && { security: [] }),
  };
  return toJsonSchemas({ ...route, schema });
};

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
    transform: describeRoute,
  });
  await api.register(swaggerUi, {
    routePrefix: '/docs',
    indexPrefix: api.prefix,
    theme: { title: 'Fundbook API' },
    uiConfig: { layout: 'BaseLayout' },
  });
  api.get('/openapi.json', { config: OPEN, schema: { hide: true } }, () => api.swagger());
}
