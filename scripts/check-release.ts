import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Folders whose files must never ship, as source maps name them. */
const NOT_FOR_RELEASE = /(^|\/)(dev|e2e|bench|test|__tests__)\//;

const BUILDS = [
  'dist/_expo/static/js/ios',
  'dist/_expo/static/js/android',
  'server/dist',
];

function ownSources(build: string): string[] {
  return readdirSync(build)
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file): string[] =>
        JSON.parse(readFileSync(path.join(build, file), 'utf8')).sources
    )
    .map((source) => source.replace(process.cwd(), ''))
    .filter((source) => !source.includes('node_modules/'));
}

for (const build of BUILDS) {
  const sources = ownSources(build);
  if (sources.length === 0)
    throw new Error(`${build} has no source map. Run npm run build.`);

  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) throw new Error(`${build} holds ${strays.join(', ')}`);
  console.log(
    `${build}: ${sources.length} of our files, none from dev/ or the tests`
  );
}
