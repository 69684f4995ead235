import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Returns the command's standard output, and throws when it fails. */
export const runReactNativeCli = (cliArguments: string[]): string =>
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
      ...cliArguments,
    ],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
