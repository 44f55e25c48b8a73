// Writes the limits of the server's input fields, so that forms declare none of their own.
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

const { components } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const limits = mapToNonEmptyObjects(components.schemas, (schema) =>
  mapToNonEmptyObjects(schema.properties ?? {}, getFieldLimits),
);

writeFileSync(
  'src/api/generatedLimits.ts',
  `// Generated from server/openapi.json by \`npm run generate:api\`.
export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;
`,
);
