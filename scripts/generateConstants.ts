// Writes what the client generator omits: the limits of fields and operations, and the socket events.
import { readFileSync, writeFileSync } from 'node:fs';

type JsonSchema = {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  minimum?: number;
  maximum?: number;
  multipleOf?: number;
  maxLength?: number;
  maxItems?: number;
};

type Operation = { operationId: string; 'x-limits'?: Record<string, number> };
type OpenApiDocument = {
  components: { schemas: Record<string, JsonSchema> };
  paths: Record<string, Record<string, Operation>>;
  /** The payload keys of each event. */
  'x-socket-events': Record<string, string[]>;
};

const LIMIT_KEYWORDS = ['minimum', 'maximum', 'multipleOf', 'maxLength', 'maxItems'];

function mapToNonEmptyObjects(
  schemas: Record<string, JsonSchema>,
  transform: (schema: JsonSchema) => object,
): object {
  const entries = Object.entries(schemas).map(
    ([name, schema]) => [name, transform(schema)] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getFieldLimits(field: JsonSchema): object {
  const keywords = (field.anyOf ?? [field]).flatMap((variant) => Object.entries(variant));
  return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

function convertToCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

function writeModule(path: string, source: string): void {
  const header = '// Generated from server/openapi.json by `npm run generate:api`.';
  writeFileSync(path, `${header}\n${source}\n`);
}

const document: OpenApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const { components, paths, 'x-socket-events': events } = document;
const fieldLimits = mapToNonEmptyObjects(components.schemas, (schema) =>
  mapToNonEmptyObjects(schema.properties ?? {}, getFieldLimits),
);
const operationLimits = Object.values(paths)
  .flatMap((operationsByMethod) => Object.values(operationsByMethod))
  .filter((operation) => 'x-limits' in operation)
  .map((operation) => [convertToCamelCase(operation.operationId), operation['x-limits']]);
const limits = { ...fieldLimits, ...Object.fromEntries(operationLimits) };

writeModule(
  'src/api/generatedLimits.ts',
  `export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;`,
);

const eventMembers = Object.entries(events).map(
  ([name, keys]) => `  '${name}': {${keys.map((key) => ` ${key}: string;`).join('')} };\n`,
);
writeModule(
  'src/api/generatedEvents.ts',
  `export type EventPayloads = {\n${eventMembers.join('')}};`.replaceAll('{ }', 'object'),
);
