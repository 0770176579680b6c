import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorBodySchema } from '@kilopost/domain';
import fastify from 'fastify';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../backend/package.json';
import { createBackendDatabase } from '../../backend/src/database/connection';
import { registerEndpoints } from '../../backend/src/routes';
import { FileStorage } from '../../backend/src/services/files/FileStorage';
import { OPERATIONS } from './operations';

const convertSchemas = createJsonSchemaTransform({
  zodToJsonConfig: {
    override({ jsonSchema }) {
      // Responses can have more fields than the app reads.
      delete jsonSchema.additionalProperties;
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
    },
  },
});

const describeRoute: SwaggerTransform = options => {
  const endpoint = `${String(options.route.method)} ${options.url}`;
  const operation = OPERATIONS[endpoint];
  if (!operation) {
    throw new Error(`OPERATIONS has no entry for ${endpoint}`);
  }
  const { result, ...fields } = operation;
  const response = {
    [result instanceof z.ZodNull ? 204 : 200]: result,
    default: errorBodySchema.describe('An error. See docs/api.md.'),
  };
  return convertSchemas({
    ...options,
    schema: { ...options.schema, ...fields, response },
  });
};

/** Registers the backend's endpoints without serving them, so no database or directory is opened. */
export async function buildOpenApiDocument(): Promise<object> {
  const app = fastify();
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kilopost', version },
      security: [{ sessionToken: [] }],
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          apiKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: describeRoute,
  });
  const database = createBackendDatabase({
    databaseUrl: '',
    onConnectionError: console.error,
  });
  await registerEndpoints(app, database, new FileStorage(''));
  await app.ready();
  return app.swagger();
}
