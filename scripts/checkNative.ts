/** Checks the native projects as far as is possible without a platform SDK. It compiles nothing. */
import { findAndroidProblems } from './nativeChecks/android';
import { findIosProblems } from './nativeChecks/ios';
import {
  findAutolinkingProblems,
  findCodegenProblems,
} from './nativeChecks/reactNative';
import { findSyntaxProblems } from './nativeChecks/syntax';

const CHECKS: Record<string, () => string[]> = {
  autolinking: findAutolinkingProblems,
  codegen: findCodegenProblems,
  syntax: findSyntaxProblems,
  ios: findIosProblems,
  android: findAndroidProblems,
};

for (const [checkName, findProblems] of Object.entries(CHECKS)) {
  const problems = findProblems();
  console.log(`${checkName}: ${problems.length === 0 ? 'ok' : 'failed'}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
