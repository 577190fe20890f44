import fc from 'fast-check';

/** The operations of an OpenAPI document, each with one schema for all of its input. */
export function operationsOf(document) {
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody, security = [] }]) => {
      const part = (place) => {
        const fields = parameters.filter((parameter) => parameter.in === place);
        return {
          type: 'object',
          properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
          required: fields.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      const body = requestBody?.content['application/json']?.schema;
      const properties = {
        params: part('path'),
        query: part('query'),
        headers: part('header'),
        ...(body && { body }),
      };
      return {
        name: `${method} ${path}`,
        method,
        path,
        access: Object.keys(security[0] ?? {})[0],
        optional: security.length > 1,
        takesInput: parameters.length > 0 || Boolean(body),
        schema: { type: 'object', properties, required: Object.keys(properties) },
      };
    })
  );
}

const HOSTILE = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; drop table users; --",
    '%',
    '\\',
    '((',
    '__proto__',
    'constructor',
    '🧸'.repeat(300),
    'я'.repeat(3000),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
    '1e999',
    'NaN',
    '9'.repeat(30),
  ],
  ...[-1, 0, 0.001, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[null, undefined, true, [], {}, [[]], [null], { toString: null }],
];

/** Values that fit a JSON schema, at its edges too. `known` holds the shop's real ids and words. */
function valuesOf(schema, known) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices?.length) return fc.oneof(...choices.map((choice) => valuesOf(choice, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...known.ids);
  if (schema.format === 'date') return fc.constantFrom('2020-02-29', '2027-03-01');
  if (schema.format === 'date-time')
    return fc.constantFrom('2027-02-01T00:00:00Z', '2027-04-01T00:00:00Z');
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        name === 'phone' || name === 'qr'
          ? fc.constantFrom(...known.words)
          : valuesOf(field, known),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(valuesOf(schema.items ?? {}, known), { minLength: 1, maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.constantFrom(
        schema.minimum ?? 1,
        Math.min(1, schema.maximum ?? 1),
        schema.maximum ?? 2 ** 40
      );
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.oneof(fc.constantFrom(...known.words), fc.stringMatching(/^[a-z]{1,12}$/));
  }
}

export const wellFormed = (operation, known) => valuesOf(operation.schema, known);

function* placesIn(value, path = []) {
  if (path.length > 1 || path[0] === 'body') yield path;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value)) yield* placesIn(inner, [...path, key]);
}

/** Well-formed requests, most with one value replaced, so that they get past all other checks. */
export const requestsFor = (operation, known) =>
  fc
    .tuple(
      wellFormed(operation, known),
      fc.nat(),
      fc.option(fc.constantFrom(...HOSTILE), { freq: 4, nil: 'keep' })
    )
    .map(([good, n, hostile]) => {
      const request = structuredClone(good);
      const places = [...placesIn(request)];
      const path = places[n % places.length];
      if (path && hostile !== 'keep')
        path.slice(0, -1).reduce((value, key) => value[key], request)[path.at(-1)] = hostile;
      return request;
    });

const encoded = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed()
  );

export function send(client, { method, path }, { params, query, headers, body }) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${encoded(one)}`)
  );
  const address = `${path.replace(/\{(\w+)\}/g, (_, name) => encoded(params[name]))}?${pairs.join('&')}`;
  return client[method](
    address,
    body,
    Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, encoded(value)]))
  );
}
