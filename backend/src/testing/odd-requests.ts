// Makes requests from the OpenAPI document, so that a new route is tried without anyone listing it.
import { randomUUID } from 'node:crypto';

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** JSON as text, because no JavaScript value stands for some of these. */
const ODD_JSON = [
  ...[
    '',
    ' ',
    '\uffff',
    '\ufdfa'.repeat(60),
    '%_\\\'";--',
    '__proto__',
    '0000-00-00',
    '9'.repeat(400),
    'x'.repeat(70_000),
  ].map((text) => JSON.stringify(text)),
  ...[
    'null',
    'true',
    '-1',
    '0.5',
    '2147483648',
    '9007199254740991',
    '1e30',
    '1e999',
    '[]',
    '[null]',
    '{"toString":1}',
  ],
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
];
const UNSTORABLE_JSON = ['"a\\u0000b"', '"a\\ud800"', '"\\udc00a"'];

/** Already escaped for a URL. */
const ODD_TEXT = [
  '%20',
  '%ED%A0%80',
  '%FF',
  '%',
  "%25_%5C'%22",
  '%EF%B7%BA'.repeat(60),
  '__proto__',
  'constructor',
  '-1',
  '0.5',
  '2147483648',
  '9007199254740991',
  '1e999',
  'NaN',
  '1900-01-01',
  '2100-12-31',
  '9999-99-99',
  'x'.repeat(3000),
];
const CURSOR_PARTS = ['a', '\0', '\ud800', 2 ** 31, 1e30, 0.5, null];
const ODD_CURSORS = CURSOR_PARTS.flatMap((part) => [
  part,
  [part],
  ['a', part],
  [part, 'a'],
  [part, 1],
  [1, part, 'a'],
]).map(cursorOf);
const BROKEN_BODIES = ['{', '{"a":1,}', '\0', '{"__proto__":{"role":"owner"}}', '{"a":'.repeat(20_000)];

const shapeOf = (schema) => schema.anyOf?.[0] ?? schema;

/** A value that the schema accepts. `known` has those that must name something real, by field. */
function sample(given, name, known, everyField = false) {
  const schema = shapeOf(given);
  if (name in known) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'date') return '2027-01-05';
  if (schema.format === 'uuid') return randomUUID();
  if (schema.type === 'array') return [sample(schema.items, '', known)];
  if (schema.type === 'object') {
    const names = everyField ? Object.keys(schema.properties) : (schema.required ?? []);
    return Object.fromEntries(names.map((field) => [field, sample(schema.properties[field], field, known)]));
  }
  if (schema.type === 'string') return randomUUID().slice(0, schema.maxLength).padEnd(schema.minLength, 'x');
  return schema.type === 'boolean' ? true : 1;
}

const HOLE = 'the odd value goes here';

/** Copies of a value, each with one part at any depth replaced by the hole. */
function withHoles(value, path = 'body') {
  const parts = typeof value === 'object' ? Object.entries(value) : [];
  const inside = parts.flatMap(([key, part]) =>
    withHoles(part, `${path}.${key}`).map(([where, holed]) => [
      where,
      Object.assign(structuredClone(value), { [key]: holed }),
    ]),
  );
  return [[path, HOLE], ...inside];
}

export function operationsIn(document) {
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      parameters: [],
      ...operation,
    })),
  );
}

/**
 * Every way to spoil one part of a good request. `world.ids` has a real id for each kind of thing, by the path
 * segment before it. The list has the same order for any world. `mustFail` marks input that no route may accept.
 */
export function oddRequests({ path, parameters, requestBody }, { ids, known }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const body = bodySchema && sample(bodySchema, '', known, true);
  const query = parameters.filter((parameter) => parameter.in === 'query');

  function urlWith(oddName, oddText) {
    const filled = path.replace(
      /([^/]+)\/\{(\w+)\}/g,
      (_, kind, name) => `${kind}/${name === oddName ? oddText : (ids[kind] ?? randomUUID())}`,
    );
    const pairs = query
      .filter(({ name, required }) => required || name === oddName)
      .map(({ name, schema }) => `${name}=${name === oddName ? oddText : sample(schema, name, known)}`);
    return `${filled}?${pairs.join('&')}`;
  }
  const good = { what: 'nothing', url: urlWith(), body: JSON.stringify(body) };

  const inParameters = parameters.flatMap(({ name, in: place }) => {
    if (place === 'header') {
      return ['', 'é\xff', 'x'.repeat(3000)].map((text) => ({ what: name, headers: { [name]: text } }));
    }
    const texts = [
      ...ODD_TEXT,
      ...(place === 'query' ? ['', `1&${name}=2`] : []),
      ...(name === 'cursor' ? ODD_CURSORS : []),
    ];
    return [
      ...texts.map((text) => ({ what: `${name}=${text}`, url: urlWith(name, text) })),
      { what: `${name} with NUL`, url: urlWith(name, 'a%00b'), mustFail: true },
    ];
  });
  const inFields = (body ? withHoles(body) : []).flatMap(([where, holed]) => {
    const template = JSON.stringify(holed);
    return [...ODD_JSON, ...UNSTORABLE_JSON].map((json) => ({
      what: `${where}=${json}`,
      body: template.replace(`"${HOLE}"`, () => json),
      mustFail: UNSTORABLE_JSON.includes(json),
    }));
  });
  const inBody = (requestBody ? BROKEN_BODIES : []).flatMap((text) =>
    ['application/json', 'text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x'].map(
      (type) => ({
        what: `${type} ${text}`,
        body: text,
        headers: { 'content-type': type },
        mustFail: true,
      }),
    ),
  );
  return [good, ...inParameters, ...inFields, ...inBody].map((odd) => ({ ...good, ...odd }));
}
