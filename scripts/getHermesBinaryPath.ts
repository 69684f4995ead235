import path from 'node:path';

const PLATFORM_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** React Native ships only the compiler; the shell comes from its own package. */
const PACKAGE_DIRECTORIES = {
  hermesc: 'hermes-compiler/hermesc',
  hermes: 'hermes-engine-cli',
};

export const getHermesBinaryPath = (
  binaryName: keyof typeof PACKAGE_DIRECTORIES,
): string =>
  path.join(
    __dirname,
    '../node_modules',
    PACKAGE_DIRECTORIES[binaryName],
    PLATFORM_DIRECTORIES[process.platform],
    binaryName,
  );
