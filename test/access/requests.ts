import { schemaProblems } from '@stockbook/domain/values/refusal';
import type { Route } from '@stockbook/protocol/route';
import { jsonSchemaOf } from '@stockbook/server/http/openapi';

const PARTS = ['params', 'query', 'body'] as const;

function fieldsOf(route: Route, values: Record<string, unknown>) {
  return PARTS.filter((part) => route[part] && route[part] !== 'bytes').flatMap((part) => {
    const { properties, required = [] } = jsonSchemaOf(route[part]);
    if (!properties) throw new Error(`The ${part} of ${route.path} has no fields to fill in.`);
    return Object.entries(properties).map(([name, schema]) => {
      const own = schema.enum ?? (schema.type === 'boolean' ? [true, false] : []);
      const fits = (value) =>
        !schemaProblems(route[part], { [name]: value }).some(({ field }) => field === name);
      const choices = name in values ? [values[name]].flat().filter(fits) : own;
      const needed = required.includes(name);
      if (choices.length === 0 && (needed || /(^i|I)ds?$/.test(name))) {
        throw new Error(`Give the route walk a value for "${name}" of ${route.path}.`);
      }
      return { part, name, needed, choices };
    });
  });
}

/**
 * Requests made from a route's own schemas and values given by field name: the least that it takes,
 * then one for each other value of each field. All are valid, so that each reaches the handler.
 */
export function requestsFor(route: Route, values: Record<string, unknown>) {
  const fields = fieldsOf(route, values);
  const set = (request, { part, name }, value) => ({
    ...request,
    [part]: { ...request[part], [name]: value },
  });
  const empty = { params: {}, query: {}, body: route.body === 'bytes' ? values.bytes : {} };
  const least = fields
    .filter(({ needed }) => needed)
    .reduce((request, field) => set(request, field, field.choices[0]), empty);
  const others = fields.flatMap((field) =>
    field.choices.slice(field.needed ? 1 : 0).map((value) => set(least, field, value)),
  );

  const requests = [least, ...others];
  for (const request of requests) {
    for (const part of new Set(fields.map((field) => field.part))) {
      const [problem] = schemaProblems(route[part], request[part]);
      if (problem)
        throw new Error(`The route walk's "${problem.field}" is no good for ${route.path}.`);
    }
  }
  return requests;
}
