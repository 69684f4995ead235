import { rmSync } from 'node:fs';
import path from 'node:path';

import {
  ANDROID_SOURCE_DIRECTORY,
  APPLICATION_ID,
  IOS_SOURCE_DIRECTORY,
  listCaptures,
  listDifferences,
  listMissingItems,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';
import { PROJECT_DIRECTORY, runReactNativeCli } from '../runReactNativeCli';

const CODEGEN_DIRECTORY = 'build/codegen';

type CliConfig = {
  project: { android: { applicationId: string } };
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
};

export const findAutolinkingProblems = (): string[] => {
  const { project, dependencies }: CliConfig = JSON.parse(
    runReactNativeCli(['config']),
  );
  return [
    ...listDifferences(
      'applicationId',
      [project.android.applicationId],
      [APPLICATION_ID],
    ),
    ...Object.entries(dependencies).flatMap(([packageName, { platforms }]) =>
      ['android', 'ios']
        .filter(platform => !platforms[platform])
        .map(platform => `${packageName} does not link on ${platform}`),
    ),
  ];
};

const readMatchingFile = (directory: string, pattern: RegExp): string => {
  const [filePath] = listProjectFiles(directory, pattern);
  if (!filePath) {
    throw new Error(`No file in ${directory} matches ${pattern}`);
  }
  return readProjectFile(filePath);
};

/** Objective-C method signatures, with whitespace collapsed. */
const listObjcSignatures = (source: string): string[] =>
  listCaptures(
    source,
    /^- \(void\)([^;{]+RCTPromiseRejectBlock\)reject)/gm,
  ).map(signature => signature.replace(/\s+/g, ' '));

/** Generates the billing specification and compares both implementations with it. */
export const findCodegenProblems = (): string[] => {
  const outputPath = path.join(PROJECT_DIRECTORY, CODEGEN_DIRECTORY);
  rmSync(outputPath, { recursive: true, force: true });
  runReactNativeCli(['codegen', `--outputPath=${outputPath}`]);

  const objcModule = readMatchingFile(IOS_SOURCE_DIRECTORY, /Module\.mm$/);
  return [
    ...listMissingItems(
      'BillingModule.kt',
      listCaptures(
        readMatchingFile(ANDROID_SOURCE_DIRECTORY, /BillingModule\.kt$/),
        /override fun (\w+)/g,
      ),
      listCaptures(
        readMatchingFile(CODEGEN_DIRECTORY, /NativeBillingSpec\.java$/),
        /abstract void (\w+)/g,
      ),
    ),
    ...listDifferences(
      'TrivalveBillingModule.mm',
      listObjcSignatures(objcModule),
      listObjcSignatures(
        readMatchingFile(CODEGEN_DIRECTORY, /TrivalveSpecs\/TrivalveSpecs\.h$/),
      ),
    ),
    ...listMissingItems(
      'RCTModuleProviders.mm',
      listCaptures(
        readMatchingFile(CODEGEN_DIRECTORY, /RCTModuleProviders\.mm$/),
        /: @"(\w+)"/g,
      ),
      listCaptures(objcModule, /@implementation (\w+)/g),
    ),
  ];
};
