import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Fails when a bundle that `expo export --source-maps` wrote contains a module from dev/ or test/. */

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;
const TEST_LOGIN_PATH = '/dev/id-tokens';

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bundle.`);
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };

  // This also proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  if (!sources.includes('/src/main.tsx')) throw new Error(`The ${platform} bundle lacks /src/main.tsx.`);
  const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (leakedSources.length > 0) throw new Error(`The ${platform} bundle contains ${leakedSources.join(', ')}.`);
  if (readFileSync(bundlePath).includes(TEST_LOGIN_PATH))
    throw new Error(`The ${platform} bundle contains the test login.`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB, none from dev/ or test/`);
}

['ios', 'android'].forEach(checkBundle);
