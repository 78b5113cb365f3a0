import {readdir} from 'node:fs/promises';
import path from 'node:path';

import {format, resolveConfig} from 'prettier';

import {listRoutes} from '../server/routeTable.js';

export const API_REFERENCE_PATH = path.join(
  import.meta.dirname,
  '../../docs/api.md',
);
const FEATURES_URL = new URL('../../server/features/', import.meta.url);

const INTRODUCTION = `# API

\`npm run docs:api\` generates this page from the route schemas.

- A request carries \`Authorization: Bearer <token>\`, with the token from \`POST /v1/auth/session\`.
- A list is \`{items, nextCursor}\`. Pass \`nextCursor\` as \`?cursor=\` until it is null.
- An error is \`{code, message}\`, and a member can be shown the message. A Pro gate is 403 \`pro_required\`.
- Access is \`public\`, \`session\` (signed in), \`profile\` (Profile setup complete), \`pro\` or \`moderator\`.
- [Running in production](production.md#limits) lists the size and rate limits.
`;

/** Maps the `properties` of each schema that a schemas.js exports to its name. */
async function loadSchemaNames() {
  const names = new Map();
  for (const file of (await readdir(FEATURES_URL, {recursive: true})).sort()) {
    const schemas =
      path.basename(file) === 'schemas.js'
        ? await import(new URL(file, FEATURES_URL))
        : {};
    for (const [name, {properties}] of Object.entries(schemas)) {
      names.set(properties, name);
    }
  }
  return names;
}

function createTypeRenderer(schemaNames) {
  const definitions = new Map();

  function renderFields({properties, required = []}) {
    return Object.entries(properties).map(
      ([name, schema]) =>
        `${name}${required.includes(name) ? '' : '?'}: ${renderType(schema)}`,
    );
  }

  function renderObject(schema) {
    const name = schemaNames.get(schema.properties);
    if (!name) {
      return `{${renderFields(schema).join(', ')}}`;
    }
    definitions.set(name, renderFields(schema));
    return name;
  }

  function renderType(schema) {
    if (schema.nullable) {
      return `${renderType({...schema, nullable: false})} | null`;
    }
    if (schema.anyOf) {
      return schema.anyOf.map(renderType).join(' | ');
    }
    if (schema.enum) {
      return schema.enum.map(value => JSON.stringify(value)).join(' | ');
    }
    if (schema.items) {
      return `[${renderType(schema.items)}]`;
    }
    return schema.properties
      ? renderObject(schema)
      : (schema.format ?? schema.type);
  }

  return {definitions, renderType};
}

function renderRoute({method, url, access, schema}, renderType) {
  const renderLine = (label, part) =>
    part && `- ${label}: \`${renderType(part)}\``;
  const lines = [
    renderLine('Query', schema.querystring),
    renderLine('Body', schema.body),
    ...Object.entries(schema.response ?? {}).map(([status, body]) =>
      status === '204' ? '- 204' : renderLine(status, body),
    ),
  ];
  return `### \`${method} ${url}\`\n\n${schema.summary}. Access: ${access}.\n\n${lines.filter(Boolean).join('\n')}`;
}

export async function renderApiReference() {
  const {definitions, renderType} = createTypeRenderer(await loadSchemaNames());
  const routes = (await listRoutes()).sort((a, b) =>
    a.url.localeCompare(b.url, 'en'),
  );
  const renderRoutes = isApi =>
    routes
      .filter(({url}) => url.startsWith('/v1/') === isApi)
      .map(route => renderRoute(route, renderType));

  const sections = [
    INTRODUCTION,
    '## Routes',
    ...renderRoutes(true),
    '## Pages and files',
    ...renderRoutes(false),
    '## Objects',
  ];
  for (const name of [...definitions.keys()].sort()) {
    sections.push(
      `### ${name}\n\n\`\`\`\n${definitions.get(name).join('\n')}\n\`\`\``,
    );
  }
  return format(sections.join('\n\n'), {
    ...(await resolveConfig(API_REFERENCE_PATH)),
    parser: 'markdown',
  });
}
