import * as z from 'zod';
import {
  endpoints,
  errorBodySchema,
  mediaItemSchema,
  noContent,
  postSchema,
  socialAccountSchema,
  successStatus,
  takesBody,
  userSchema,
  workspaceSchema,
  type Endpoint,
} from '@ninefold/core';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const records = new Map<unknown, string>([
  [userSchema, 'User'],
  [workspaceSchema, 'Workspace'],
  [socialAccountSchema, 'SocialAccount'],
  [mediaItemSchema, 'MediaItem'],
  [postSchema, 'Post'],
  [errorBodySchema, 'Error'],
]);

const callers = {
  public: 'Needs no sign-in.',
  user: 'For any signed-in user.',
  member: "For the workspace's members.",
  owner: "For the workspace's Owner.",
};

function describe(
  schema: z.ZodType,
  io: 'input' | 'output',
  isDefinition = false,
): JsonSchema {
  const described = z.toJSONSchema(schema, {
    io,
    override({zodSchema, jsonSchema}) {
      const record = records.get(zodSchema);
      if (record && !(isDefinition && zodSchema === (schema as unknown))) {
        Object.keys(jsonSchema).forEach(key => delete jsonSchema[key]);
        jsonSchema.$ref = `#/components/schemas/${record}`;
      } else if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
      // Later releases may add fields.
      if (jsonSchema.additionalProperties === false) {
        delete jsonSchema.additionalProperties;
      }
    },
  });
  return {...described, $schema: undefined};
}

function without(names: string[], schema: JsonSchema): JsonSchema {
  if (schema.oneOf) {
    return {oneOf: schema.oneOf.map(each => without(names, each))};
  }
  const isKept = (name: string): boolean => !names.includes(name);
  return {
    ...schema,
    properties: Object.fromEntries(
      Object.entries(schema.properties ?? {}).filter(([name]) => isKept(name)),
    ),
    required: schema.required?.filter(isKept),
  };
}

function requestBody(endpoint: Endpoint, schema: JsonSchema): object {
  const binary = {type: 'string', contentMediaType: 'application/octet-stream'};
  const withFiles = {
    ...schema,
    properties: {...schema.properties, poster: binary, file: binary},
    required: [...(schema.required ?? []), 'file'],
  };
  return endpoint === endpoints.uploadMedia
    ? {content: {'multipart/form-data': {schema: withFiles}}}
    : {content: {'application/json': {schema}}};
}

function response(description: string, schema: z.ZodType): object {
  return schema === noContent
    ? {description}
    : {
        description,
        content: {'application/json': {schema: describe(schema, 'output')}},
      };
}

function operation(operationId: string, endpoint: Endpoint): object {
  const inPath = endpoint.path.match(/(?<=:)\w+/g) ?? [];
  const input = without(inPath, describe(endpoint.input, 'input'));
  const inQuery = takesBody(endpoint)
    ? []
    : Object.entries(input.properties ?? {});
  const takesKey = endpoint.method !== 'GET' && endpoint.access !== 'public';
  return {
    operationId,
    summary: endpoint.summary,
    description: callers[endpoint.access],
    security: endpoint.access === 'public' ? [] : undefined,
    parameters: [
      ...inPath.map(name => ({
        name,
        in: 'path',
        required: true,
        schema: {type: 'string', format: 'uuid'},
      })),
      ...inQuery.map(([name, schema]) => ({name, in: 'query', schema})),
      ...(takesKey ? [{$ref: '#/components/parameters/IdempotencyKey'}] : []),
    ],
    requestBody: takesBody(endpoint) ? requestBody(endpoint, input) : undefined,
    responses: {
      [successStatus(endpoint)]: response('Done', endpoint.output),
      default: response('Refused', errorBodySchema),
    },
  };
}

/** The OpenAPI document for core's table of endpoints. */
export function openApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: operation(name, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Ninefold', version: '1.0.0'},
    security: [{session: []}],
    paths,
    components: {
      securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          schema: {type: 'string'},
        },
      },
      schemas: Object.fromEntries(
        [...records].map(([schema, name]) => [
          name,
          describe(schema as z.ZodType, 'output', true),
        ]),
      ),
    },
  };
}
