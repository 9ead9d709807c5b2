import { z } from 'zod';

// Providers refuse bounds and lengths in a strict schema. Zod checks those on the reply.
const PORTABLE_KEYWORDS = [
  'type',
  'properties',
  'required',
  'additionalProperties',
  'items',
  'enum',
  'anyOf',
];

const converted = new WeakMap();

function keepPortableKeywords({ jsonSchema }) {
  for (const keyword of Object.keys(jsonSchema)) {
    if (!PORTABLE_KEYWORDS.includes(keyword)) delete jsonSchema[keyword];
  }
}

/** A zod schema as the subset of JSON Schema that every provider's strict mode accepts. */
export function strictJsonSchema(schema) {
  if (!converted.has(schema)) {
    const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { override: keepPortableKeywords });
    converted.set(schema, jsonSchema);
  }
  return converted.get(schema);
}
