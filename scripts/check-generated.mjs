// Regenerates the OpenAPI file and the client, and fails if that changed them.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readGeneratedFiles() {
  const clientPaths = readdirSync('common/src/api/generated', { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => path.join('common/src/api/generated', name));
  return ['server/openapi.json', ...clientPaths.sort()]
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
}

const contentBefore = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
if (readGeneratedFiles() !== contentBefore) {
  console.error('server/openapi.json or the generated client was stale. Commit the new files.');
  process.exitCode = 1;
}
