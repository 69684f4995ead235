/**
 * Builds both release bundles with Metro, compiles them with `hermesc`, and
 * fails if either contains a module from `dev/`.
 * Usage: npm run bundle [-- ENTRY_FILE]
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getHermesBinaryPath } from './getHermesBinaryPath';
import { PROJECT_DIRECTORY, runReactNativeCli } from './runReactNativeCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep);

const entryFile = process.argv[2] ?? 'index.js';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // The native builds also leave minification to Hermes.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const modulePaths: string[] = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ).sources;
  const devModulePaths = modulePaths.filter(modulePath =>
    path.resolve(PROJECT_DIRECTORY, modulePath).startsWith(DEV_DIRECTORY),
  );
  if (devModulePaths.length > 0) {
    console.error(
      `The ${platform} bundle contains modules from dev/:\n${devModulePaths.join('\n')}`,
    );
    process.exit(1);
  }

  execFileSync(
    getHermesBinaryPath('hermesc'),
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/; ${statSync(bytecodePath).size} bytes of bytecode`,
  );
}
