import fc from 'fast-check';

/** Sends a request to a route of the route table. Resolves to `{status, text}`. */
export async function callRoute(
  server,
  route,
  {member, params = {}, query, body, contentType = 'application/json'},
) {
  const response = await server.app.inject({
    method: route.method,
    url: route.url.replace(/:(\w+)/g, (match, name) =>
      encodeURIComponent(String(params[name]).toWellFormed()),
    ),
    query,
    headers: {
      ...(member && {authorization: `Bearer ${member.token}`}),
      ...(body !== undefined && {'content-type': contentType}),
    },
    payload: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return {status: response.statusCode, text: response.body};
}

export function describeRoute({method, url}) {
  return `${method} ${url}`;
}

const FORMAT_PATTERNS = {
  uuid: '^[\\da-f-]{36}$',
  date: '^\\d{4}-\\d\\d-\\d\\d$',
  'date-time': '^\\d{4}-.*T',
};

function createLeafArbitrary(schema, values) {
  const pattern = new RegExp(
    schema.pattern ?? FORMAT_PATTERNS[schema.format] ?? '',
    'u',
  );
  const type = schema.type === 'integer' ? 'number' : schema.type;
  const matches = values.filter(
    value => typeof value === type && pattern.test(value),
  );
  return fc.constantFrom(
    ...(schema.enum ?? (matches.length > 0 ? matches : values)),
  );
}

/** Generates values in the shape of a JSON schema, with leaves taken from `values`. */
function createSchemaArbitrary(schema, values) {
  const createChild = child => createSchemaArbitrary(child, values);
  if (!schema || 'const' in schema) {
    return fc.constant(schema?.const);
  }
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map(createChild));
  }
  if (schema.items) {
    return fc.array(createChild(schema.items), {
      minLength: schema.minItems,
      maxLength: (schema.minItems ?? 0) + 2,
    });
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(([name, child]) => [
      name,
      createChild(child),
    ]);
    return fc.record(Object.fromEntries(entries), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }
  return createLeafArbitrary(schema, values);
}

export function createRequestArbitrary({schema}, values) {
  return fc.record({
    params: createSchemaArbitrary(schema.params, values),
    query: createSchemaArbitrary(schema.querystring, values),
    body: createSchemaArbitrary(schema.body, values),
  });
}
