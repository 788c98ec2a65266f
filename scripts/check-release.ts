import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Folders whose files must never ship, as source maps name them. */
const NOT_FOR_RELEASE = /(^|\/)(dev|e2e|bench|test|__tests__)\//;

const MOST_IOS_BYTES = 6_600_000;

const IOS_BUILD = 'dist/_expo/static/js/ios';
const BUILDS = [IOS_BUILD, 'dist/_expo/static/js/android', 'server/dist'];

function filesOf(build: string, ending: string): string[] {
  return readdirSync(build)
    .filter((file) => file.endsWith(ending))
    .map((file) => path.join(build, file));
}

function ownSources(build: string): string[] {
  return filesOf(build, '.map')
    .flatMap((file): string[] => JSON.parse(readFileSync(file, 'utf8')).sources)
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

for (const bytecode of filesOf(IOS_BUILD, '.hbc')) {
  const { size } = statSync(bytecode);
  const verdict = `The iOS bytecode has ${size} of the ${MOST_IOS_BYTES} bytes allowed`;
  if (size > MOST_IOS_BYTES) throw new Error(verdict);
  console.log(verdict);
}
