import { errorReplySchema } from '@stockbook/protocol/api-error';
import { ROWS_CONTENT_TYPE } from '@stockbook/protocol/format';
import { type Route, route } from '@stockbook/protocol/route';
import { type Type, type } from 'arktype';
import type { Serve } from './serve';

const openApi = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description of the API',
  access: 'public',
  reply: type('object'),
});

interface JsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

/** A rule that JSON Schema cannot state is left out of the description, and still enforced. */
export function jsonSchemaOf(schema: object): JsonSchema {
  return (schema as Type).in.toJsonSchema({
    dialect: null,
    fallback: ({ base }) => base,
  }) as object;
}

function contentOf(schema: object | 'bytes', contentType = 'application/json'): object {
  return schema === 'bytes' ? { '*/*': {} } : { [contentType]: { schema: jsonSchemaOf(schema) } };
}

function parametersOf(schema: object | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchemaOf(schema) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operationOf({
  summary,
  access,
  needsSubscription,
  needsFormat,
  params,
  query,
  body,
  reply,
}: Route): object {
  return {
    summary: needsSubscription ? `${summary} (needs a subscription)` : summary,
    security: access === 'public' ? [] : [{ bearer: [] }, { cookie: [] }],
    parameters: [...parametersOf(params, 'path'), ...parametersOf(query, 'query')],
    requestBody: body && {
      required: true,
      content: contentOf(body, needsFormat ? ROWS_CONTENT_TYPE : undefined),
    },
    responses: {
      [reply ? 200 : 204]: { description: 'Done', content: reply && contentOf(reply) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function describeApi(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const each of routes) {
    const operations = (paths[each.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[each.method.toLowerCase()] = operationOf(each);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Stock Book', version: '1' },
    paths,
    components: {
      responses: { Refusal: { description: 'Refused', content: contentOf(errorReplySchema) } },
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        cookie: { type: 'apiKey', in: 'cookie', name: '__Host-session' },
      },
    },
  };
}

export function serveOpenApi(serve: Serve, routes: readonly Route[]): void {
  let text: string | undefined;
  serve(openApi, () => (text ??= JSON.stringify(describeApi(routes))));
}
