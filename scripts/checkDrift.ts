// Fails when `npm run generate:api` changes a generated file, which it then leaves up to date.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/openapi.json',
  'src/api/generated.ts',
  'src/api/generatedEvents.ts',
  'src/api/generatedLimits.ts',
];

const previousContents = GENERATED_FILES.map((file) => readFileSync(file, 'utf8'));
execSync('npm run generate:api', { stdio: 'inherit' });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => readFileSync(file, 'utf8') !== previousContents[index],
);

if (staleFiles.length > 0) {
  console.error(`Regenerated stale files; commit them: ${staleFiles.join(', ')}`);
  process.exitCode = 1;
}
