import { z } from 'zod';
import type { Endpoint } from './endpoint';

type JsonObject = Record<string, unknown>;

const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

const BINARY_CONTENT = { 'application/octet-stream': {} };

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return jsonSchema;
}

function describeJsonContent(schema: z.ZodType, io: 'input' | 'output'): JsonObject {
  return { 'application/json': { schema: convertSchema(schema, io) } };
}

function describeParameters(schema: z.ZodType | undefined, location: string): JsonObject[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody(endpoint: Endpoint): JsonObject | undefined {
  if (endpoint.binary === 'request') return { content: BINARY_CONTENT };
  return endpoint.body && { content: describeJsonContent(endpoint.body, 'input') };
}

function describeOperation(operationId: string, endpoint: Endpoint): JsonObject {
  const responseContent =
    endpoint.binary === 'response'
      ? BINARY_CONTENT
      : describeJsonContent(endpoint.response, 'output');
  return {
    operationId,
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    parameters: [
      ...describeParameters(endpoint.params, 'path'),
      ...describeParameters(endpoint.query, 'query'),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: {
      200: { description: 'Success', content: responseContent },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function buildOpenApiDocument(endpoints: Record<string, Endpoint>): JsonObject {
  const paths: Record<string, JsonObject> = {};
  for (const [operationId, endpoint] of Object.entries(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(operationId, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sumbi API', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'Refusal', content: describeJsonContent(errorBodySchema, 'input') },
      },
    },
  };
}
