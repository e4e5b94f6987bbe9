// Fails if a release bundle is missing, or holds a module from dev/ or test/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(import.meta.dirname, '../dist/_expo/static/js');

const isStandIn = (source) => !source.includes('node_modules') && /(^|\/)(dev|test)\//.test(source);

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`${directory} holds no source map`);

  const { sources } = JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8'));
  const standIns = sources.filter(isStandIn);
  if (standIns.length > 0) throw new Error(`the ${platform} bundle holds ${standIns.join(', ')}`);
  const { size } = statSync(path.join(directory, path.basename(sourceMapName, '.map')));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/ or test/`);
}
