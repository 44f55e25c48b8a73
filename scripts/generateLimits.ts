// Writes the limits of the server's input fields and operations, so that the app declares none.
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

const { components, paths }: OpenApiDocument = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
);
const fieldLimits = mapToNonEmptyObjects(components.schemas, (schema) =>
  mapToNonEmptyObjects(schema.properties ?? {}, getFieldLimits),
);
const operationLimits = Object.values(paths)
  .flatMap((operationsByMethod) => Object.values(operationsByMethod))
  .filter((operation) => 'x-limits' in operation)
  .map((operation) => [convertToCamelCase(operation.operationId), operation['x-limits']]);
const limits = { ...fieldLimits, ...Object.fromEntries(operationLimits) };

writeFileSync(
  'src/api/generatedLimits.ts',
  `// Generated from server/openapi.json by \`npm run generate:api\`.
export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;
`,
);
